import type { ReactElement } from "react";
import { View } from "react-native";
import { themedStyles } from "../../styles/themedStyles";
import type { Tone } from "../../theme/theme";
import StatusPill from "../feedback/StatusPill";
import AppText from "../text/AppText";
import BigFigure from "../text/BigFigure";

interface ReceiptHeaderProps {
    status: string;
    tone: Tone;
    amount: string;
    caption: string;
}

export default function ReceiptHeader({
    status,
    tone,
    amount,
    caption,
}: ReceiptHeaderProps): ReactElement {
    const styles = useStyles();

    return (
        <View style={styles.header}>
            <StatusPill label={status} tone={tone} />
            <BigFigure align="center">{amount}</BigFigure>
            <AppText color="muted" align="center" style={styles.caption}>
                {caption}
            </AppText>
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    header: { alignItems: "center", gap: theme.spacing.xs },
    caption: { fontSize: 16, lineHeight: 22 },
}));
