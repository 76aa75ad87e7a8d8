import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import type { Fund } from "../../../contract/funds";
import { formatPercent, unbroken } from "../../../rules/format";
import IconButton from "../../components/buttons/IconButton";
import ChoiceTiles from "../../components/choices/ChoiceTiles";
import Notice from "../../components/feedback/Notice";
import { required, useField } from "../../components/fields/useField";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { minimumWords } from "../trade/ticket";
import type { StepProps } from "./application";

function fundFacts(fund: Fund): string {
    const { category, ticker, expenseRatio } = fund;
    const expenses =
        expenseRatio === null ? "" : `, ${unbroken(`${formatPercent(expenseRatio, 2)} expenses`)}`;
    return `${category ?? ticker}\n${minimumWords(fund)}${expenses}`;
}

interface FundStepProps extends StepProps {
    funds: readonly Fund[];
}

export default function FundStep({ control, funds }: FundStepProps): ReactElement {
    const navigation = useAppNavigation();
    // The list is taller than a phone, so its error is shown beside the button instead.
    const { value, onChange } = useField(control, "fundId", required("Choose a fund."));
    const options = funds.map((fund) => ({
        value: fund.id,
        label: fund.name,
        description: fundFacts(fund),
        trailing: (
            <IconButton
                icon={Info}
                label={`Details of ${fund.name}`}
                onPress={() => navigation.navigate("Fund", { fundId: fund.id })}
            />
        ),
    }));

    if (funds.length === 0)
        return <Notice tone="amber">No fund is open to new purchases right now.</Notice>;

    return <ChoiceTiles label="Fund" options={options} value={value} onChange={onChange} />;
}
