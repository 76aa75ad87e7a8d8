import { type ReactElement, type ReactNode, useState } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { themedStyles } from "../../styles/themedStyles";
import { keyProps } from "../../utils/keyProps";

interface TappableProps extends Omit<PressableProps, "style" | "children" | "onPress"> {
    onPress: () => void;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

/** The base of every control: one look for hover, press, focus and disabled. */
export default function Tappable({
    role = "button",
    onPress,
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
            onPress={() => onPress()}
            onHoverIn={() => setIsHovered(true)}
            onHoverOut={() => setIsHovered(false)}
            {...(needsSpaceBar && keyProps({ " ": onPress }))}
            style={({ pressed }) => [
                styles.focusRing,
                style,
                isHovered && !disabled && styles.hovered,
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
    hovered: { filter: theme.isDark ? "brightness(1.04)" : "brightness(0.98)" },
    pressed: { opacity: 0.7 },
    disabled: { opacity: 0.45 },
}));
