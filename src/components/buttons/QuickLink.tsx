import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { themedStyles } from "../../styles/themedStyles";
import { fonts } from "../../theme/fonts";
import { useTheme } from "../../theme/themeContext";
import AppText from "../text/AppText";
import type { Action } from "./Button";
import Tappable from "./Tappable";

interface QuickLinkProps extends Action {
    icon: LucideIcon;
}

export default function QuickLink({ icon: Icon, label, onPress }: QuickLinkProps): ReactElement {
    const styles = useStyles();
    const { colors } = useTheme();

    return (
        <Tappable aria-label={label} onPress={onPress} style={styles.link}>
            <View style={styles.tile}>
                <Icon size={22} color={colors.indigo} />
            </View>
            <AppText variant="caption" style={styles.label}>
                {label}
            </AppText>
        </Tappable>
    );
}

const useStyles = themedStyles((theme) => ({
    link: { flexGrow: 1, alignItems: "center", gap: 6 },
    tile: {
        width: 50,
        height: 50,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: theme.radii.card,
        backgroundColor: theme.colors.card,
        boxShadow: theme.shadows.raised,
    },
    label: { fontFamily: fonts.semibold },
}));
