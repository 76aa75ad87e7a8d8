import type { ReactElement } from "react";
import { useField } from "../../components/fields/useField";
import AccountPicker from "./AccountPicker";
import FundPicker from "./FundPicker";
import type { TicketProps } from "./ticket";

/** The account and the fund that an order is about. */
export default function SourceFields({ control, ticket }: TicketProps): ReactElement {
    const accountId = useField(control, "accountId");
    const fundId = useField(control, "fundId");
    const isBuy = ticket.type === "buy";

    return (
        <>
            <AccountPicker
                label={isBuy ? "Into account" : "From account"}
                accounts={ticket.accounts}
                account={ticket.account}
                offersNew={isBuy}
                {...accountId}
            />
            <FundPicker
                label={isBuy ? "Fund" : "From fund"}
                funds={ticket.funds}
                fund={ticket.fund}
                {...fundId}
            />
        </>
    );
}
