import Big from "big.js";
import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import { formatDollars, formatRoundDollars } from "../../../rules/format";
import { checkPlanAmount } from "../../../rules/plans";
import { valid } from "../../../rules/refusal";
import Notice from "../../components/feedback/Notice";
import AmountField from "../../components/fields/AmountField";
import { enterSubmits } from "../../components/fields/enterKey";
import { useField } from "../../components/fields/useField";
import { checkWithholding } from "../../components/ira/iraChoices";
import WithholdingField from "../../components/ira/WithholdingField";
import { type PlanChoices, type PlanDraft, smallestAmount, withholdsTax } from "./planDraft";
import { type PlanTarget, positionOf, valueToCome } from "./planHoldings";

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
    const isOverdrawn =
        target.kind === "swp" && gross.ok && new Big(gross.value).gt(valueToCome(target, choices));

    return (
        <>
            <AmountField
                label="Amount"
                hint={`At least ${formatRoundDollars(smallestAmount(target, choices))} each time`}
                aside={position && `${formatDollars(position.value)} in this fund`}
                {...amount}
                {...enterSubmits(onSubmit)}
            />
            {isOverdrawn && (
                <Notice tone="amber" title="That’s more than you have in this fund.">
                    Unless its value rises first, the plan will pause instead of paying.
                </Notice>
            )}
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
