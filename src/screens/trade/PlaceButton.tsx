import type { ReactElement } from "react";
import { useIsOnline } from "../../api/connection";
import Button from "../../components/buttons/Button";
import Notice from "../../components/feedback/Notice";
import Stack from "../../components/layout/Stack";
import OfflineNotice from "../../components/status/OfflineNotice";
import type { Placement } from "./usePlacement";
import type { Signature } from "./useSignature";

interface PlaceButtonProps<Draft> {
    label: string;
    placement: Placement<Draft>;
    draft: Draft;
    /** For an order that opens an account. */
    signature?: Signature;
}

/** The button that commits to an order, under whatever stands in its way. */
export default function PlaceButton<Draft>({
    label,
    placement,
    draft,
    signature,
}: PlaceButtonProps<Draft>): ReactElement {
    const isConnected = useIsOnline();
    const { doubt, message, isBusy } = placement;

    function place(): void {
        if (signature?.isSigned === false) signature.miss();
        else placement.place(draft);
    }

    if (doubt === "unknown") {
        return (
            <Stack>
                <Notice urgent tone="amber" title="We haven’t heard back about this order.">
                    It may have gone through, so don’t place it again.
                </Notice>
                <Button label="Check again" busy={isBusy} onPress={placement.lookUp} />
            </Stack>
        );
    }

    return (
        <Stack>
            <OfflineNotice />
            {isConnected && message ? <Notice tone="loss">{message}</Notice> : null}
            {doubt === "notReceived" && !message && (
                <Notice tone="loss" title="Your order wasn’t placed.">
                    We checked, and have no record of it. It’s safe to try again.
                </Notice>
            )}
            <Button
                label={doubt ? "Try again" : label}
                busy={isBusy}
                disabled={!isConnected}
                onPress={place}
            />
        </Stack>
    );
}
