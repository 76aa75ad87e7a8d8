import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

export interface InputWatcherProps {
    onInput: () => void;
    children: ReactNode;
}

/** Reports each touch and key press below it, in sheets too, without taking any. */
export default function InputWatcher({ onInput, children }: InputWatcherProps): ReactElement {
    // A text field's change event bubbles as touches do, though View's props don't list it.
    const listeners = { onTouchStart: onInput, onChange: onInput };

    return (
        <View style={styles.fill} {...listeners}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
