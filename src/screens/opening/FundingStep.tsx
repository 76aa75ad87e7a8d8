import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import type { BankLink } from "../../../contract/banks";
import type { Fund } from "../../../contract/funds";
import { checkDollars } from "../../../rules/typedAmounts";
import { useIraStanding } from "../../api/queries";
import AmountField from "../../components/fields/AmountField";
import { enterSubmits } from "../../components/fields/enterKey";
import { useField } from "../../components/fields/useField";
import ContributionField from "../../components/ira/ContributionField";
import QueryState from "../../components/status/QueryState";
import CutoffNotice from "../trade/CutoffNotice";
import { estimateDollars, estimateWords } from "../trade/estimate";
import { minimumWords } from "../trade/ticket";
import type { TypedStepProps } from "./application";
import FundingBank from "./FundingBank";

interface FundingStepProps extends TypedStepProps {
    fund: Fund | undefined;
    banks: readonly BankLink[];
}

export default function FundingStep({
    control,
    fund,
    banks,
    onSubmit,
}: FundingStepProps): ReactElement {
    const isIra = useWatch({ control, name: "registration" }) === "ira";
    const standing = useIraStanding(isIra);
    const amount = useField(control, "amount", checkDollars);
    const contribution = useField(control, "contribution");
    const estimate = estimateDollars(amount.value, fund?.nav);

    return (
        <>
            <AmountField
                label="Amount"
                hint={estimate ? estimateWords(estimate, "dollars") : fund?.name}
                aside={fund && minimumWords(fund)}
                autoFocus
                {...enterSubmits(onSubmit)}
                {...amount}
            />
            {isIra && (
                <QueryState query={standing}>
                    {(loaded) => (
                        <ContributionField
                            standing={loaded}
                            adding={estimate?.amount}
                            {...contribution}
                        />
                    )}
                </QueryState>
            )}
            <FundingBank control={control} banks={banks} />
            <CutoffNotice />
        </>
    );
}
