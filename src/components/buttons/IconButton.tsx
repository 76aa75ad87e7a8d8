import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { themedStyles } from "../../styles/themedStyles";
import { TARGET_SIZE } from "../../theme/theme";
import { useTheme } from "../../theme/themeContext";
import type { Action } from "./Button";
import Tappable from "./Tappable";

interface IconButtonProps extends Action {
    icon: LucideIcon;
    /** The round button of a page's header. */
    raised?: boolean;
    busy?: boolean;
}

export default function IconButton({
    icon: Icon,
    label,
    onPress,
    raised,
    busy = false,
}: IconButtonProps): ReactElement {
    const styles = useStyles();
    const { colors } = useTheme();
    const color = raised ? colors.indigo : colors.ink;

    return (
        <Tappable
            aria-label={label}
            busy={busy}
            onPress={onPress}
            style={[styles.button, raised && styles.raised]}
        >
            {busy ? (
                <ActivityIndicator aria-hidden color={color} />
            ) : (
                <Icon size={22} color={color} />
            )}
        </Tappable>
    );
}

const useStyles = themedStyles((theme) => ({
    button: {
        width: TARGET_SIZE,
        height: TARGET_SIZE,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: theme.radii.round,
    },
    raised: {
        width: 48,
        height: 48,
        backgroundColor: theme.colors.card,
        boxShadow: theme.shadows.raised,
    },
}));
