import { NavigationContext } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { type ReactElement, type ReactNode, useContext } from "react";
import { View } from "react-native";
import { themedStyles } from "../../styles/themedStyles";
import IconButton from "../buttons/IconButton";
import AppText from "../text/AppText";
import SecondLine from "../text/SecondLine";

export interface BackHeaderProps {
    title: string;
    subtitle?: string;
    /** Goes to the screen before, unless given. */
    onBack?: () => void;
    children: ReactNode;
}

export default function BackHeader({
    title,
    subtitle,
    onBack,
    children,
}: BackHeaderProps): ReactElement {
    const styles = useStyles();
    const navigation = useContext(NavigationContext);

    return (
        <View style={styles.header}>
            <IconButton
                icon={ArrowLeft}
                label="Back"
                onPress={onBack ?? (() => navigation?.goBack())}
            />
            <View style={styles.titles}>
                <AppText variant="heading" heading={1}>
                    {title}
                </AppText>
                <SecondLine>{subtitle}</SecondLine>
            </View>
            {children}
        </View>
    );
}

const useStyles = themedStyles(({ spacing }) => ({
    // The arrow itself, not its target, lines up with the page's edge.
    header: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.xs,
        marginLeft: -spacing.m,
        paddingVertical: spacing.m,
    },
    titles: { flex: 1 },
}));
