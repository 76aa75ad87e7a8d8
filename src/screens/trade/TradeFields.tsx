import type { ReactElement } from "react";
import Notice from "../../components/feedback/Notice";
import BankField from "./BankField";
import CutoffNotice from "./CutoffNotice";
import ExchangeFields from "./ExchangeFields";
import IraFields from "./IraFields";
import SizeFields from "./SizeFields";
import SourceFields from "./SourceFields";
import type { TicketProps } from "./ticket";

interface TradeFieldsProps extends TicketProps {
    onSubmit: () => void;
}

export default function TradeFields({ onSubmit, ...fields }: TradeFieldsProps): ReactElement {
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
            {!isExchange && account.registration === "ira" && <IraFields {...fields} />}
            {!isExchange && <BankField {...fields} />}
            <CutoffNotice />
        </>
    );
}
