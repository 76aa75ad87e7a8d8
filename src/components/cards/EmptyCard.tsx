import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { themedStyles } from "../../styles/themedStyles";
import { useTheme } from "../../theme/themeContext";
import Button, { type Action } from "../buttons/Button";
import AppText from "../text/AppText";
import Card from "./Card";

interface EmptyCardProps {
    icon: LucideIcon;
    title: string;
    message: string;
    action?: Action;
}

export default function EmptyCard({
    icon: Icon,
    title,
    message,
    action,
}: EmptyCardProps): ReactElement {
    const styles = useStyles();
    const { colors } = useTheme();

    return (
        <Card style={styles.card}>
            <Icon size={48} strokeWidth={1.5} color={colors.indigo} />
            <View style={styles.words}>
                <AppText variant="section" heading={2} align="center">
                    {title}
                </AppText>
                <AppText color="muted" align="center">
                    {message}
                </AppText>
            </View>
            {action && (
                <View style={styles.action}>
                    <Button {...action} />
                </View>
            )}
        </Card>
    );
}

const useStyles = themedStyles(({ spacing, radii }) => ({
    card: {
        alignItems: "center",
        gap: spacing.l,
        paddingHorizontal: spacing.xl,
        paddingVertical: spacing.xxl,
        borderRadius: radii.panel,
    },
    words: { gap: spacing.xs, width: "100%", maxWidth: 380 },
    action: { minWidth: 200, maxWidth: "100%", marginTop: spacing.xs },
}));
