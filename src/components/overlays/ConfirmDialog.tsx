import type { ReactElement } from "react";
import Button from "../buttons/Button";
import Notice from "../feedback/Notice";
import EvenRow from "../layout/EvenRow";
import AppText from "../text/AppText";
import Sheet from "./Sheet";

interface ConfirmDialogProps {
    visible: boolean;
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    destructive?: boolean;
    busy?: boolean;
    error?: string;
    onConfirm: () => void;
    onClose: () => void;
}

export default function ConfirmDialog({
    visible,
    title,
    message,
    confirmLabel,
    cancelLabel = "Cancel",
    destructive,
    busy,
    error,
    onConfirm,
    onClose,
}: ConfirmDialogProps): ReactElement {
    const buttons = (
        <EvenRow leastWidth={150}>
            <Button kind="outline" label={cancelLabel} onPress={onClose} />
            <Button
                kind={destructive ? "danger" : "primary"}
                label={confirmLabel}
                busy={busy}
                onPress={onConfirm}
            />
        </EvenRow>
    );

    return (
        <Sheet visible={visible} title={title} onClose={onClose} footer={buttons}>
            <AppText color="muted">{message}</AppText>
            {error ? <Notice tone="loss">{error}</Notice> : null}
        </Sheet>
    );
}
