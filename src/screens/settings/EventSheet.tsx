import { type ReactElement, useState } from "react";
import type { AuditEvent } from "../../../contract/alerts";
import { formatDay } from "../../../rules/format";
import { useWrite } from "../../api/useWrite";
import Button from "../../components/buttons/Button";
import ReceiptPanel from "../../components/cards/ReceiptPanel";
import Notice from "../../components/feedback/Notice";
import Sheet from "../../components/overlays/Sheet";
import WriteError from "../../components/status/WriteError";
import AppText from "../../components/text/AppText";
import { dropRevokedUnlock } from "../../session/savedSession";
import { formatTime, localDay } from "../../utils/instants";
import { EVENT_LOOKS } from "./eventLook";

interface EventSheetProps {
    event: AuditEvent;
    onClose: () => void;
}

export default function EventSheet({ event, onClose }: EventSheetProps): ReactElement {
    const [isReporting, setIsReporting] = useState(false);
    const report = useWrite((api) => api.disputeEvent(event.id), {
        onSuccess: () => dropRevokedUnlock().then(onClose),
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
                    {
                        label: "When",
                        value: `${formatDay(localDay(event.createdAt))}, ${formatTime(event.createdAt)}`,
                    },
                    { label: "Text alert", value: event.smsSent ? "Sent" : "Not sent" },
                ]}
            />
            {isReporting && (
                <Notice tone="amber" title="Think someone else got in?">
                    We’ll sign out every other device, and hold all your sales until we have spoken
                    with you.
                </Notice>
            )}
        </Sheet>
    );
}
