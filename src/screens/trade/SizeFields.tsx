import type { ReactElement } from "react";
import { formatDollars, formatShares } from "../../../rules/format";
import { checkDollars, checkShares } from "../../../rules/typedAmounts";
import Chips from "../../components/choices/Chips";
import type { Option } from "../../components/choices/option";
import AmountField from "../../components/fields/AmountField";
import { enterSubmits } from "../../components/fields/enterKey";
import Field from "../../components/fields/Field";
import { useField } from "../../components/fields/useField";
import Stack from "../../components/layout/Stack";
import BigFigure from "../../components/text/BigFigure";
import { estimateTicket, estimateWords } from "./estimate";
import { minimumWords, type Ticket, type TradeUnit, type TypedTicketProps } from "./ticket";

const UNITS: Option<TradeUnit>[] = [
    { value: "dollars", label: "Dollars" },
    { value: "shares", label: "Shares" },
    { value: "all", label: "All shares" },
];

function limitWords({ type, unit, account, fund, position }: Ticket): string | undefined {
    if (type === "buy") return fund && minimumWords(fund, account);
    if (!position || unit === "all") return undefined;
    return `${unit === "dollars" ? formatDollars(position.availableValue) : formatShares(position.availableShares)} available`;
}

/** How much to trade, in dollars, shares or all shares, over the estimate of the other. */
export default function SizeFields({ control, ticket, onSubmit }: TypedTicketProps): ReactElement {
    const { type, unit, position } = ticket;
    const unitField = useField(control, "unit");
    const amount = useField(control, "amount", unit === "dollars" ? checkDollars : undefined);
    const shares = useField(control, "shares", unit === "shares" ? checkShares : undefined);
    const estimate = estimateTicket(ticket);
    const notes = { hint: estimate && estimateWords(estimate, unit), aside: limitWords(ticket) };

    return (
        <Stack gap="s">
            <Chips
                label="Trade in"
                options={UNITS.filter(({ value }) => type !== "buy" || value !== "all")}
                value={unit}
                onChange={unitField.onChange}
            />
            {unit === "dollars" && (
                <AmountField
                    label="Amount"
                    autoFocus={type === "buy"}
                    {...enterSubmits(onSubmit)}
                    {...notes}
                    {...amount}
                />
            )}
            {unit === "shares" && (
                <AmountField
                    label="Number of shares"
                    unit="shares"
                    {...enterSubmits(onSubmit)}
                    {...notes}
                    {...shares}
                />
            )}
            {unit === "all" && (
                <Field label="Every share you hold at the close" error={unitField.error} {...notes}>
                    <BigFigure>{formatShares(position?.availableShares ?? 0)}</BigFigure>
                </Field>
            )}
        </Stack>
    );
}
