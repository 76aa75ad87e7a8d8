import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { AGREEMENT_NEEDED, CONSENTS } from "../../../rules/consents";
import { useIsOnline } from "../../api/connection";
import Button from "../../components/buttons/Button";
import Checkbox from "../../components/choices/Checkbox";
import Notice from "../../components/feedback/Notice";
import { required, useField } from "../../components/fields/useField";
import Stack from "../../components/layout/Stack";
import OfflineNotice from "../../components/status/OfflineNotice";
import type { Placement } from "./usePlacement";

const checkAgreed = required(AGREEMENT_NEEDED);

interface PlaceButtonProps<Draft> {
    label: string;
    placement: Placement<Draft>;
    draft: Draft;
    /** Asks for the account agreement to be signed first. */
    opensAccount: boolean;
}

/** The button that commits to an order, under whatever stands in its way. */
export default function PlaceButton<Draft>({
    label,
    placement,
    draft,
    opensAccount,
}: PlaceButtonProps<Draft>): ReactElement {
    const isConnected = useIsOnline();
    const { control, handleSubmit } = useForm({ defaultValues: { consent: !opensAccount } });
    const consent = useField(control, "consent", checkAgreed);
    const { doubt, message, isBusy } = placement;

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
            {opensAccount && <Checkbox label={CONSENTS.account_opening.agreement} {...consent} />}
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
                onPress={handleSubmit(() => placement.place(draft))}
            />
        </Stack>
    );
}
