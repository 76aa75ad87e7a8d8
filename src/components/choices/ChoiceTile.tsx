import type { LucideIcon } from "lucide-react-native";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useIsCramped } from "../../styles/layout";
import { themedStyles } from "../../styles/themedStyles";
import { useTheme } from "../../theme/themeContext";
import Tappable from "../buttons/Tappable";
import IconTile from "../rows/IconTile";
import AppText from "../text/AppText";
import type { Option } from "./option";

// With less than this, at the usual text size, a trailing button drops under the choice.
const LEAST_CHOICE_WIDTH = 130;

export interface TileOption<Value extends string> extends Option<Value> {
    description?: string;
    icon?: LucideIcon;
    /** Sits beside the choice rather than in it, so it may be a button of its own. */
    trailing?: ReactNode;
}

interface ChoiceTileProps {
    option: TileOption<string>;
    isChosen: boolean;
    upright?: boolean;
    onPress: () => void;
}

export default function ChoiceTile({
    option,
    isChosen,
    upright,
    onPress,
}: ChoiceTileProps): ReactElement {
    const styles = useStyles();
    const { colors } = useTheme();
    const { label, description, icon, trailing } = option;
    const isCramped = useIsCramped();
    const flexBasis = LEAST_CHOICE_WIDTH * useWindowDimensions().fontScale;
    const Tick = isChosen ? CircleCheck : Circle;

    return (
        <View style={[styles.tile, isChosen && styles.chosen]}>
            <Tappable
                role="radio"
                aria-checked={isChosen}
                onPress={onPress}
                style={[styles.choice, upright ? styles.upright : { flexBasis }]}
            >
                {icon && (upright || !isCramped) && <IconTile icon={icon} plain={!isChosen} />}
                <View style={!upright && styles.words}>
                    <AppText
                        variant={upright ? "strong" : "row"}
                        color={isChosen ? "indigo" : "ink"}
                    >
                        {label}
                    </AppText>
                    {description ? (
                        <AppText variant="label" color="muted">
                            {description}
                        </AppText>
                    ) : null}
                </View>
                {!upright && <Tick size={22} color={isChosen ? colors.indigo : colors.outline} />}
            </Tappable>
            {trailing && <View style={styles.trailing}>{trailing}</View>}
        </View>
    );
}

const useStyles = themedStyles(({ colors, graphics, spacing, radii, shadows }) => ({
    tile: {
        flexWrap: "wrap",
        flexDirection: "row",
        alignItems: "center",
        borderRadius: radii.card,
        borderWidth: 1,
        borderColor: colors.rule,
        backgroundColor: colors.card,
        boxShadow: shadows.card,
    },
    chosen: { borderColor: graphics.indigo, boxShadow: `0 0 0 1px ${graphics.indigo}` },
    choice: {
        flexGrow: 1,
        flexShrink: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.m,
        padding: 14,
        borderRadius: 14,
    },
    upright: { flexDirection: "column", gap: spacing.s, paddingHorizontal: spacing.xs },
    words: { flex: 1 },
    trailing: { marginLeft: "auto", paddingRight: spacing.s },
}));
