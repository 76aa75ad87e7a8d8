import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Button from "../../components/buttons/Button";
import Row from "../../components/layout/Row";

interface RemoveRowProps {
    /** What it removes, for screen readers. */
    name: string;
    onRemove: () => void;
    /** Its pills. */
    children: ReactNode;
}

/** A card's status and its Remove button, on a line of their own so that a long name has room. */
export default function RemoveRow({ name, onRemove, children }: RemoveRowProps): ReactElement {
    return (
        <Row wrap>
            {children}
            <View style={styles.remove}>
                <Button
                    kind="link"
                    label="Remove"
                    aria-label={`Remove ${name}`}
                    onPress={onRemove}
                />
            </View>
        </Row>
    );
}

const styles = StyleSheet.create({
    // Its touch area reaches into the card's padding.
    remove: { marginLeft: "auto", marginVertical: -8 },
});
