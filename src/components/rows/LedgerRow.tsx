import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useIsCramped } from "../../styles/layout";
import { themedStyles } from "../../styles/themedStyles";
import { fonts } from "../../theme/fonts";
import type { Tone } from "../../theme/theme";
import Tappable from "../buttons/Tappable";
import AppText, { type TextColor } from "../text/AppText";
import SecondLine from "../text/SecondLine";
import IconTile from "./IconTile";
import RowWords from "./RowWords";

interface LedgerRowProps {
    icon: LucideIcon;
    tone: Tone;
    title: string;
    subtitle: string;
    amount: string;
    amountColor?: TextColor;
    detail?: string;
    onPress: () => void;
}

export default function LedgerRow({
    icon,
    tone,
    title,
    subtitle,
    amount,
    amountColor,
    detail,
    onPress,
}: LedgerRowProps): ReactElement {
    const styles = useStyles();
    const isCramped = useIsCramped();

    return (
        <Tappable onPress={onPress} style={styles.row}>
            {!isCramped && <IconTile icon={icon} tone={tone} size={48} />}
            <RowWords title={title} subtitle={subtitle}>
                <View style={styles.figures}>
                    <AppText variant="row" color={amountColor} align="right" style={styles.amount}>
                        {amount}
                    </AppText>
                    <SecondLine align="right">{detail}</SecondLine>
                </View>
            </RowWords>
        </Tappable>
    );
}

const useStyles = themedStyles(({ spacing }) => ({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.m, paddingVertical: spacing.s },
    figures: { marginLeft: "auto", maxWidth: "100%" },
    amount: { fontFamily: fonts.bold },
}));
