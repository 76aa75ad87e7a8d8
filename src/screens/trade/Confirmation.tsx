import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Order } from "../../../contract/orders";
import Notice from "../../components/feedback/Notice";
import Stack from "../../components/layout/Stack";
import { useAnnouncement } from "../../utils/useAnnouncement";
import OrderReceipt from "./OrderReceipt";
import { cancelDeadlineWords } from "./orderWords";

interface ConfirmationProps {
    order: Order;
    /** Its reply was lost, and it was found by looking it up. */
    wasInDoubt: boolean;
}

export default function Confirmation({ order, wasInDoubt }: ConfirmationProps): ReactElement {
    useAnnouncement(`Order ${order.orderNo} placed.`);

    return (
        <Stack gap="l">
            <View role="alert">
                <OrderReceipt order={order} />
            </View>
            {wasInDoubt && (
                <Notice tone="gain">
                    The connection was interrupted, but this order reached us, and only once.
                </Notice>
            )}
            {order.cancellableUntil !== null && (
                <Notice icon={Clock}>{cancelDeadlineWords(order)}</Notice>
            )}
        </Stack>
    );
}
