import { type ReactElement, useState } from "react";
import Button from "../buttons/Button";
import Notice from "../feedback/Notice";
import EvenRow from "../layout/EvenRow";
import Sheet from "./Sheet";
import type { SheetPanelProps } from "./SheetPanel";

interface FormSheetProps extends SheetPanelProps {
    isDirty: boolean;
}

/** A sheet that is open while it is mounted, and asks before closing on something typed. */
export default function FormSheet({
    isDirty,
    onClose,
    footer,
    ...panel
}: FormSheetProps): ReactElement {
    const [isAsking, setIsAsking] = useState(false);

    // The question takes the footer's place, since iOS cannot dismiss two stacked modals at once.
    const question = (
        <>
            <Notice tone="loss" title="Close without saving?">
                What you entered here will be lost.
            </Notice>
            <EvenRow leastWidth={120}>
                <Button kind="outline" label="Keep editing" onPress={() => setIsAsking(false)} />
                <Button kind="danger" label="Discard" onPress={onClose} />
            </EvenRow>
        </>
    );

    return (
        <Sheet
            {...panel}
            visible
            onClose={isDirty ? () => setIsAsking(!isAsking) : onClose}
            footer={isAsking ? question : footer}
        />
    );
}
