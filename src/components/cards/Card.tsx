import type { ReactElement, ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { themedStyles } from "../../styles/themedStyles";
import Tappable from "../buttons/Tappable";

interface CardProps {
    onPress?: () => void;
    "aria-label"?: string;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

export default function Card({
    onPress,
    "aria-label": label,
    style,
    children,
}: CardProps): ReactElement {
    const styles = useStyles();

    if (onPress) {
        return (
            <Tappable aria-label={label} onPress={onPress} style={[styles.card, style]}>
                {children}
            </Tappable>
        );
    }
    return (
        <View role={label ? "group" : undefined} aria-label={label} style={[styles.card, style]}>
            {children}
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    card: {
        gap: theme.spacing.m,
        padding: theme.spacing.l,
        borderRadius: theme.radii.card,
        backgroundColor: theme.colors.card,
        boxShadow: theme.shadows.card,
    },
}));
