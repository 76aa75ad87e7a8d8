import type { ReactElement } from "react";
import Notice from "../../components/feedback/Notice";
import BankField from "./BankField";
import CutoffNotice from "./CutoffNotice";
import ExchangeFields from "./ExchangeFields";
import IraFields from "./IraFields";
import SizeFields from "./SizeFields";
import SourceFields from "./SourceFields";
import type { TypedTicketProps } from "./ticket";

export default function TradeFields({ onSubmit, ...fields }: TypedTicketProps): ReactElement {
    const { type, account } = fields.ticket;
    const isExchange = type === "exchange";

    if (!account) {
        return (
            <>
                <SourceFields {...fields} />
                <Notice title="Opening an account takes four short steps.">
                    This purchase becomes its first.
                </Notice>
            </>
        );
    }

    return (
        <>
            <SourceFields {...fields} />
            {isExchange && <ExchangeFields {...fields} />}
            <SizeFields {...fields} onSubmit={onSubmit} />
            {!isExchange && account.registration === "ira" && (
                <IraFields {...fields} onSubmit={onSubmit} />
            )}
            {!isExchange && <BankField {...fields} />}
            <CutoffNotice />
        </>
    );
}
