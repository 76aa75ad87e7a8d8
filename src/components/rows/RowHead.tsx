import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useIsCramped } from "../../styles/layout";
import { themedStyles } from "../../styles/themedStyles";
import { fonts } from "../../theme/fonts";
import { TARGET_SIZE, type Tone } from "../../theme/theme";
import AppText from "../text/AppText";
import IconTile from "./IconTile";
import RowWords from "./RowWords";

export interface RowHeadProps {
    icon: LucideIcon;
    /** Tints the tile. Without it the icon is indigo on gray. */
    tone?: Tone;
    title: string;
    subtitle?: string;
    amount?: string;
    /** A pill. Like the amount, it drops under the title when there is no room beside it. */
    badge?: ReactNode;
    /** A small icon, which stays at the right-hand end. */
    trailing?: ReactNode;
}

/** An icon tile, a title over a second line, and an amount or a control at the right. */
export default function RowHead({
    icon,
    tone,
    title,
    subtitle,
    amount,
    badge,
    trailing,
}: RowHeadProps): ReactElement {
    const styles = useStyles();
    const isCramped = useIsCramped();

    return (
        <View style={styles.row}>
            {!isCramped && <IconTile icon={icon} tone={tone} plain={!tone} />}
            <RowWords title={title} subtitle={subtitle}>
                {amount ? (
                    <AppText variant="row" align="right" style={styles.amount}>
                        {amount}
                    </AppText>
                ) : null}
                {badge}
            </RowWords>
            {trailing}
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    row: {
        minHeight: TARGET_SIZE,
        flexDirection: "row",
        alignItems: "center",
        gap: theme.spacing.m,
    },
    amount: { fontFamily: fonts.bold },
}));
