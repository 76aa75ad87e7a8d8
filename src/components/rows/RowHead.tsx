import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { themedStyles } from "../../styles/themedStyles";
import { fonts } from "../../theme/fonts";
import type { Tone } from "../../theme/theme";
import AppText from "../text/AppText";
import IconTile from "./IconTile";
import RowWords from "./RowWords";

const VERY_LARGE_TEXT = 1.6;

export interface RowHeadProps {
    icon: LucideIcon;
    /** Tints the tile. Without it the icon is indigo on gray. */
    tone?: Tone;
    title: string;
    subtitle?: string;
    amount?: string;
    trailing?: ReactNode;
}

/** An icon tile, a title over a second line, and an amount or a control at the right. */
export default function RowHead({
    icon,
    tone,
    title,
    subtitle,
    amount,
    trailing,
}: RowHeadProps): ReactElement {
    const styles = useStyles();
    // Very large text needs the room more than a decoration does.
    const showsIcon = useWindowDimensions().fontScale < VERY_LARGE_TEXT;

    return (
        <View style={styles.row}>
            {showsIcon && <IconTile icon={icon} tone={tone} plain={!tone} />}
            <RowWords title={title} subtitle={subtitle}>
                {amount ? (
                    <AppText variant="row" align="right" style={styles.amount}>
                        {amount}
                    </AppText>
                ) : null}
            </RowWords>
            {trailing}
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    row: { flexDirection: "row", alignItems: "center", gap: theme.spacing.m },
    amount: { fontFamily: fonts.bold },
}));
