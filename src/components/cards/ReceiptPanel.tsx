import type { ReactElement } from "react";
import { View } from "react-native";
import { themedStyles } from "../../styles/themedStyles";
import AppText, { type TextColor } from "../text/AppText";

export interface ReceiptLine {
    label: string;
    value: string;
    color?: TextColor;
}

interface ReceiptPanelProps {
    /** A line that does not apply may be left as `condition && line`. */
    lines: readonly (ReceiptLine | false | null | undefined)[];
    /** Outside a sheet or a card the inset would not show, so it takes a card's ground. */
    onPage?: boolean;
}

export default function ReceiptPanel({ lines, onPage }: ReceiptPanelProps): ReactElement {
    const styles = useStyles();

    return (
        <View style={[styles.panel, onPage && styles.onPage]}>
            {lines.map(
                (line) =>
                    line && (
                        <View key={line.label} accessible style={styles.line}>
                            <AppText color="muted">{line.label}</AppText>
                            <AppText variant="strong" color={line.color} style={styles.value}>
                                {line.value}
                            </AppText>
                        </View>
                    ),
            )}
        </View>
    );
}

const useStyles = themedStyles(({ colors, spacing, radii, shadows }) => ({
    panel: {
        gap: 14,
        padding: spacing.gutter,
        borderRadius: radii.panel,
        backgroundColor: colors.inset,
    },
    onPage: {
        padding: spacing.l,
        borderRadius: radii.card,
        backgroundColor: colors.card,
        boxShadow: shadows.card,
    },
    line: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.l },
    value: { flexGrow: 1, maxWidth: "100%", textAlign: "right" },
}));
