import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { askBeforeUnload } from "../../device/pageUnload";
import ConfirmDialog from "./ConfirmDialog";

interface LeaveGuardProps {
    /** Whether the screen holds something typed and not yet sent. */
    when: boolean;
    title: string;
}

/** Asks before Back throws a form away. A screen that replaces itself is not asked. */
export default function LeaveGuard({ when, title }: LeaveGuardProps): ReactElement {
    const navigation = useNavigation();
    const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);

    usePreventRemove(when, ({ data: { action } }) => {
        if (action.type === "REPLACE") navigation.dispatch(action);
        else setHeldAction(action);
    });

    useEffect(() => (when ? askBeforeUnload() : undefined), [when]);

    function leave(): void {
        setHeldAction(null);
        if (heldAction) navigation.dispatch(heldAction);
    }

    return (
        <ConfirmDialog
            visible={heldAction !== null}
            title={title}
            message="What you entered here will be lost."
            confirmLabel="Discard"
            cancelLabel="Keep editing"
            destructive
            onConfirm={leave}
            onClose={() => setHeldAction(null)}
        />
    );
}
