import { type ReactElement, type ReactNode, useState } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { themedStyles } from "../../styles/themedStyles";
import { keyProps } from "../../utils/keyProps";

interface TappableProps extends Omit<PressableProps, "style" | "children" | "onPress"> {
    onPress: () => void;
    /** Ignores presses, but keeps the keyboard's focus. */
    busy?: boolean;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

/** The base of every control: one look for hover, press, focus and disabled. */
export default function Tappable({
    role = "button",
    onPress,
    busy,
    disabled,
    style,
    ...pressableProps
}: TappableProps): ReactElement {
    const styles = useStyles();
    const [isHovered, setIsHovered] = useState(false);
    // In a browser, Pressable answers the space bar only for buttons.
    const needsSpaceBar = !disabled && (role === "radio" || role === "checkbox");

    return (
        <Pressable
            role={role}
            disabled={disabled}
            aria-busy={busy}
            onPress={() => !busy && onPress()}
            onHoverIn={() => setIsHovered(true)}
            onHoverOut={() => setIsHovered(false)}
            {...(needsSpaceBar && keyProps({ " ": onPress }))}
            style={({ pressed }) => [
                styles.focusRing,
                isHovered && !disabled && styles.hovered,
                style,
                pressed && styles.pressed,
                disabled && styles.disabled,
            ]}
            {...pressableProps}
        />
    );
}

const useStyles = themedStyles((theme) => ({
    focusRing: {
        outlineColor: theme.colors.indigo,
        outlineOffset: 2,
        borderRadius: theme.radii.field,
    },
    // The tint shows on a control with no ground of its own, and the filter on one that has.
    hovered: {
        backgroundColor: "rgba(99, 102, 241, 0.08)",
        filter: theme.isDark ? "brightness(1.05)" : "brightness(0.97)",
    },
    pressed: { opacity: 0.7 },
    disabled: { opacity: 0.45 },
}));
