import { type ReactElement, useState } from "react";
import type { AuditEvent } from "../../../contract/alerts";
import { useWrite } from "../../api/useWrite";
import Button from "../../components/buttons/Button";
import ReceiptPanel from "../../components/cards/ReceiptPanel";
import Notice from "../../components/feedback/Notice";
import Sheet from "../../components/overlays/Sheet";
import { useToast } from "../../components/overlays/toastContext";
import WriteError from "../../components/status/WriteError";
import AppText from "../../components/text/AppText";
import { dropRevokedUnlock } from "../../session/savedSession";
import { formatInstantInFull } from "../../utils/instants";
import { EVENT_LOOKS } from "./eventLook";

interface EventSheetProps {
    event: AuditEvent;
    onClose: () => void;
}

export default function EventSheet({ event, onClose }: EventSheetProps): ReactElement {
    const toast = useToast();
    const [isReporting, setIsReporting] = useState(false);
    const report = useWrite((api) => api.disputeEvent(event.id), {
        onSuccess: async () => {
            await dropRevokedUnlock();
            toast("Reported. Now change your password.");
            onClose();
        },
    });

    const footer = (
        <>
            <WriteError write={report} />
            <Button
                kind="danger"
                label={isReporting ? "Report it and hold sales" : "This wasn’t me"}
                busy={report.isBusy}
                onPress={isReporting ? report.run : () => setIsReporting(true)}
            />
            {isReporting && <Button kind="link" label="It was me after all" onPress={onClose} />}
        </>
    );

    return (
        <Sheet visible title={EVENT_LOOKS[event.category].name} footer={footer} onClose={onClose}>
            <AppText variant="item">{event.detail}</AppText>
            <ReceiptPanel
                lines={[
                    { label: "When", value: formatInstantInFull(event.createdAt) },
                    { label: "Text alert", value: event.smsSent ? "Sent" : "Not sent" },
                ]}
            />
            {isReporting && (
                <Notice urgent tone="amber" title="Think someone else got in?">
                    We’ll sign out every other device, and hold all your sales until we have spoken
                    with you.
                </Notice>
            )}
        </Sheet>
    );
}
