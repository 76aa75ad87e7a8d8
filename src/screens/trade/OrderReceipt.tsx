import type { ReactElement } from "react";
import type { Order } from "../../../contract/orders";
import ReceiptHeader from "../../components/cards/ReceiptHeader";
import ReceiptPanel from "../../components/cards/ReceiptPanel";
import Notice from "../../components/feedback/Notice";
import Stack from "../../components/layout/Stack";
import HoldNotice from "./HoldNotice";
import { fundWords, ORDER_NOUNS, ORDER_TYPE_NAMES, sizeWords, statusLook } from "./orderWords";
import { type Lines, orderLines } from "./receiptLines";

interface OrderReceiptProps {
    order: Order;
    moreLines?: Lines;
}

/** A placed order's status, figures and, if it was held or ended, the reason. */
export default function OrderReceipt({ order, moreLines = [] }: OrderReceiptProps): ReactElement {
    const { label, tone } = statusLook(order);

    return (
        <Stack gap="l">
            <ReceiptHeader
                status={label}
                tone={tone}
                amount={sizeWords(order)}
                caption={`${ORDER_TYPE_NAMES[order.type]} ${fundWords(order.fundName, order.toFundName)}`}
            />
            {order.status === "held" && order.holdReason !== null && (
                <HoldNotice
                    type={order.type}
                    reason={order.holdReason}
                    tradeDate={order.tradeDate}
                />
            )}
            {order.endReason !== null && (
                <Notice
                    tone={order.status === "rejected" ? "amber" : "muted"}
                    title={
                        order.isReversed
                            ? `We reversed this ${ORDER_NOUNS[order.type]}.`
                            : undefined
                    }
                >
                    {order.endReason}
                </Notice>
            )}
            <ReceiptPanel lines={[...orderLines(order), ...moreLines]} />
        </Stack>
    );
}
