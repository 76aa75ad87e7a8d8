import type { ReactElement } from "react";
import type { BeneficiaryType } from "../../../rules/beneficiaries";
import RunningTotal from "../../components/feedback/RunningTotal";
import { TYPE_WORDS } from "./beneficiaryDraft";

function gapWords(total: number): string {
    if (total === 100) return "All of the account is assigned";
    return total < 100 ? `${100 - total}% still to assign` : `${total - 100}% too much`;
}

interface PercentTotalProps {
    type: BeneficiaryType;
    total: number;
}

export default function PercentTotal({ type, total }: PercentTotalProps): ReactElement {
    return (
        <RunningTotal
            label={`${TYPE_WORDS[type].name} total`}
            total={`${total}%`}
            isRight={total === 100}
            message={gapWords(total)}
        />
    );
}
