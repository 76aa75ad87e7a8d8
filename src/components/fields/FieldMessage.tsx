import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../theme/themeContext";
import { useAnnouncement } from "../../utils/useAnnouncement";
import FirstLine from "../feedback/FirstLine";
import { useReveal } from "../layout/useReveal";
import AppText from "../text/AppText";

interface FieldMessageProps {
    id?: string;
    error?: string;
    hint?: string;
}

/** The line under a field: what is wrong with it, or else its hint. */
export default function FieldMessage({ id, error, hint }: FieldMessageProps): ReactElement | null {
    const { colors } = useTheme();
    const message = useReveal(Boolean(error));
    useAnnouncement(error);

    if (error) {
        return (
            <View ref={message} id={id} role="alert" style={styles.error}>
                <FirstLine of="label">
                    <CircleAlert size={14} color={colors.loss} />
                </FirstLine>
                <AppText variant="label" color="loss">
                    {error}
                </AppText>
            </View>
        );
    }
    if (!hint) return null;
    return (
        <AppText id={id} variant="label" color="muted">
            {hint}
        </AppText>
    );
}

const styles = StyleSheet.create({
    error: { maxWidth: "100%", flexDirection: "row", gap: 6 },
});
