import type { ReactElement } from "react";
import { KeyboardAvoidingView, Modal, Platform, View } from "react-native";
import { useIsWide } from "../../styles/layout";
import { themedStyles } from "../../styles/themedStyles";
import SheetPanel, { type SheetPanelProps } from "./SheetPanel";

interface SheetProps extends SheetPanelProps {
    visible: boolean;
}

/**
 * A bottom sheet on a phone, and a centered dialog in a wide window. The modal holds and returns
 * the focus, and closes on Escape and on Android's Back.
 */
export default function Sheet({ visible, ...panel }: SheetProps): ReactElement {
    const styles = useStyles();
    const isWide = useIsWide();
    // Not a Pressable, which the focus trap would stop on.
    const closeOnTap = {
        [Platform.OS === "web" ? "onClick" : "onTouchEnd"]: () => panel.onClose(),
    };

    return (
        <Modal
            aria-label={panel.title}
            visible={visible}
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType={Platform.OS === "web" ? "none" : "fade"}
            onRequestClose={panel.onClose}
        >
            <KeyboardAvoidingView
                behavior="padding"
                style={[styles.window, isWide && styles.centered]}
            >
                <SheetPanel {...panel} />
                <View {...closeOnTap} style={styles.scrim} />
            </KeyboardAvoidingView>
        </Modal>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    window: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
    centered: { justifyContent: "center" },
    scrim: { position: "absolute", inset: 0, backgroundColor: colors.scrim },
}));
