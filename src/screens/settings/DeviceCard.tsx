import Monitor from "lucide-react-native/icons/monitor";
import Smartphone from "lucide-react-native/icons/smartphone";
import { type ReactElement, useState } from "react";
import type { Device } from "../../../contract/access";
import { useWrite } from "../../api/useWrite";
import StatusPill from "../../components/feedback/StatusPill";
import ConfirmDialog from "../../components/overlays/ConfirmDialog";
import { useToast } from "../../components/overlays/toastContext";
import CardRow from "../../components/rows/CardRow";
import { dropRevokedUnlock } from "../../session/savedSession";
import { useSessionStore } from "../../session/sessionContext";
import { formatInstantInFull } from "../../utils/instants";
import RemoveRow from "./RemoveRow";

const COMPUTER = / on (Windows|Mac|ChromeOS|Linux)$/;

interface DeviceCardProps {
    device: Device;
}

export default function DeviceCard({
    device: { id, label, current, trusted, lastSeen },
}: DeviceCardProps): ReactElement {
    const toast = useToast();
    const session = useSessionStore();
    const [isAsking, setIsAsking] = useState(false);
    const remove = useWrite((api) => api.removeDevice(id), {
        refreshes: !current,
        onSuccess: finish,
    });

    function finish(): void {
        setIsAsking(false);
        toast(`${label} was removed.`);
        if (!current) return;
        void dropRevokedUnlock();
        session.end("revoked");
    }

    function close(): void {
        setIsAsking(false);
        remove.reset();
    }

    return (
        <CardRow
            icon={COMPUTER.test(label) ? Monitor : Smartphone}
            title={label}
            subtitle={`Last signed in ${formatInstantInFull(lastSeen)}`}
        >
            <RemoveRow name={label} onRemove={() => setIsAsking(true)}>
                {current && <StatusPill tone="indigo" label="This device" />}
                <StatusPill
                    tone={trusted ? "gain" : "muted"}
                    label={trusted ? "Trusted" : "Needs a code"}
                />
            </RemoveRow>
            <ConfirmDialog
                visible={isAsking}
                title="Remove this device?"
                message={`${current ? "You" : label} will be signed out now, and will need a code to sign in again.`}
                confirmLabel="Remove device"
                destructive
                busy={remove.isBusy}
                error={remove.message}
                onConfirm={remove.run}
                onClose={close}
            />
        </CardRow>
    );
}
