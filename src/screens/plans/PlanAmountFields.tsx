import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import { formatDollars, formatRoundDollars } from "../../../rules/format";
import { checkPlanAmount } from "../../../rules/plans";
import { valid } from "../../../rules/refusal";
import AmountField from "../../components/fields/AmountField";
import { enterSubmits } from "../../components/fields/enterKey";
import { useField } from "../../components/fields/useField";
import { checkWithholding } from "../../components/ira/iraChoices";
import WithholdingField from "../../components/ira/WithholdingField";
import {
    type PlanChoices,
    type PlanDraft,
    type PlanTarget,
    positionOf,
    smallestAmount,
    withholdsTax,
} from "./planDraft";

interface PlanAmountFieldsProps {
    control: Control<PlanDraft>;
    choices: PlanChoices;
    target: PlanTarget;
    onSubmit: () => void;
}

export default function PlanAmountFields({
    control,
    choices,
    target,
    onSubmit,
}: PlanAmountFieldsProps): ReactElement {
    const amount = useField(control, "amount", checkPlanAmount);
    const withholding = useField(control, "withholdingPercent", (text, draft) =>
        withholdsTax(draft, choices) ? checkWithholding(text) : valid(text),
    );
    const position = positionOf(target, choices);
    const gross = checkPlanAmount(amount.value);

    return (
        <>
            <AmountField
                label="Amount"
                hint={`At least ${formatRoundDollars(smallestAmount(target, choices))} each time`}
                aside={position && `${formatDollars(position.value)} held`}
                {...amount}
                {...enterSubmits(onSubmit)}
            />
            {withholdsTax(target, choices) && (
                <WithholdingField
                    gross={gross.ok ? gross.value : undefined}
                    {...withholding}
                    {...enterSubmits(onSubmit)}
                />
            )}
        </>
    );
}
