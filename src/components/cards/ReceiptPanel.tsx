import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { themedStyles } from "../../styles/themedStyles";
import AppText, { type TextColor } from "../text/AppText";
import { longestWordWidth } from "../text/wordWidth";

const LEAST_LABEL_WIDTH = 72;
const LABEL_SIZE = 14;
// Any larger, and an amount in the millions would split on a small phone.
const LARGEST_VALUE_SCALE = 1.8;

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
    const { fontScale } = useWindowDimensions();

    // A label wraps as far as its words allow, and only then does the value drop under it.
    function leastWidthOf(label: string): number {
        return Math.max(LEAST_LABEL_WIDTH, longestWordWidth(label, LABEL_SIZE)) * fontScale;
    }

    return (
        <View style={[styles.panel, onPage && styles.onPage]}>
            {lines.map(
                (line) =>
                    line && (
                        <View key={line.label} accessible style={styles.line}>
                            <AppText
                                color="muted"
                                style={{ flexGrow: 1, flexBasis: leastWidthOf(line.label) }}
                            >
                                {line.label}
                            </AppText>
                            <AppText
                                variant="strong"
                                color={line.color}
                                maxFontSizeMultiplier={LARGEST_VALUE_SCALE}
                                style={styles.value}
                            >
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
    value: { marginLeft: "auto", maxWidth: "100%", textAlign: "right" },
}));
