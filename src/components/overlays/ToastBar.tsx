import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import { paperTheme } from "../../theme/paperTheme";
import { useTheme } from "../../theme/themeContext";
import { useAnnouncement } from "../../utils/useAnnouncement";
import AppText from "../text/AppText";

const SHOWN_MS = 4000;

export interface ToastBarProps {
    message: string;
    onDismiss: () => void;
}

export default function ToastBar({ message, onDismiss }: ToastBarProps): ReactElement {
    const theme = useTheme();
    useAnnouncement(message);

    return (
        <Snackbar
            visible
            theme={paperTheme(theme)}
            duration={SHOWN_MS}
            elevation={0}
            onDismiss={onDismiss}
            wrapperStyle={styles.centered}
            style={styles.bar}
        >
            <AppText variant="strong" style={{ color: theme.colors.page }}>
                {message}
            </AppText>
        </Snackbar>
    );
}

const styles = StyleSheet.create({
    centered: { maxWidth: 420, alignSelf: "center" },
    bar: { pointerEvents: "none" },
});
