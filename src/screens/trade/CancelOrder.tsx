import { type ReactElement, useEffect, useState } from "react";
import type { Order } from "../../../contract/orders";
import { describeOrder } from "../../../rules/orders/describe";
import { useAccount } from "../../api/queries";
import { useWrite } from "../../api/useWrite";
import Button from "../../components/buttons/Button";
import Stack from "../../components/layout/Stack";
import ConfirmDialog from "../../components/overlays/ConfirmDialog";
import { useToast } from "../../components/overlays/toastContext";
import AppText from "../../components/text/AppText";
import { recoverFocus } from "../../device/pageFocus";
import { cancelDeadlineWords } from "./orderWords";

const CLOSES_ACCOUNT =
    " Your new account has nothing else in it, so it will close, with any plans.";

interface CancelOrderProps {
    order: Order;
}

/** The way to cancel, for as long as the server allows it. */
export default function CancelOrder({ order }: CancelOrderProps): ReactElement {
    const showToast = useToast();
    const funded = useAccount(order.toAccountId ?? order.accountId).data;
    const closesAccount = funded?.status === "pending" && funded.openOrderCount === 1;
    const [isAsking, setIsAsking] = useState(false);
    const cancel = useWrite((api) => api.cancelOrder(order.id), {
        onSuccess: () => {
            setIsAsking(false);
            showToast("Order cancelled");
        },
    });

    // The button goes once the order can no longer be cancelled.
    useEffect(() => recoverFocus(), [order.cancellableUntil]);

    function keepOrder(): void {
        cancel.reset();
        setIsAsking(false);
    }

    return (
        <>
            {order.cancellableUntil !== null && (
                <Stack gap="s">
                    <Button
                        kind="danger"
                        label="Cancel order"
                        busy={cancel.isBusy}
                        onPress={() => setIsAsking(true)}
                    />
                    <AppText variant="label" color="muted" align="center">
                        {cancelDeadlineWords(order)}
                    </AppText>
                </Stack>
            )}
            <ConfirmDialog
                visible={isAsking}
                title="Cancel this order?"
                message={`Your order to ${describeOrder(order)} won’t go ahead, and no money will move.${closesAccount ? CLOSES_ACCOUNT : ""}`}
                confirmLabel="Yes, cancel it"
                cancelLabel="Keep order"
                destructive
                busy={cancel.isBusy}
                error={cancel.message}
                onConfirm={cancel.run}
                onClose={keepOrder}
            />
        </>
    );
}
