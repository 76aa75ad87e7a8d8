import type { ReactElement } from "react";
import { View } from "react-native";
import { themedStyles } from "../../styles/themedStyles";
import type { Tone } from "../../theme/theme";
import { useTheme } from "../../theme/themeContext";
import EvenRow from "../layout/EvenRow";
import AppText from "../text/AppText";

const CHARACTER_WIDTH = 11;
// Any larger, and an amount in the millions would split on a small phone.
const LARGEST_FIGURE_SCALE = 1.4;

interface FigureTilesProps {
    figures: readonly { label: string; value: string; tone?: Tone }[];
}

/** Figures side by side on indigo and amber in turn. Long ones take a line each. */
export default function FigureTiles({ figures }: FigureTilesProps): ReactElement {
    const styles = useStyles();
    const { tints, spacing } = useTheme();
    const longest = Math.max(...figures.map(({ value }) => value.length), 8);

    return (
        <EvenRow leastWidth={longest * CHARACTER_WIDTH + 2 * spacing.l}>
            {figures.map(({ label, value, tone }, index) => (
                <View
                    key={label}
                    accessible
                    style={[
                        styles.tile,
                        { backgroundColor: tints[tone ?? (index % 2 ? "amber" : "indigo")] },
                    ]}
                >
                    <AppText variant="label" color="muted">
                        {label}
                    </AppText>
                    <AppText variant="section" maxFontSizeMultiplier={LARGEST_FIGURE_SCALE}>
                        {value}
                    </AppText>
                </View>
            ))}
        </EvenRow>
    );
}

const useStyles = themedStyles(({ spacing, radii }) => ({
    tile: {
        flexGrow: 1,
        paddingHorizontal: spacing.l,
        paddingVertical: spacing.m,
        borderRadius: radii.card,
    },
}));
