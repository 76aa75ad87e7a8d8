import type { ReactElement } from "react";
import { View } from "react-native";
import { themedStyles } from "../../styles/themedStyles";
import { TARGET_SIZE } from "../../theme/theme";
import { keyProps } from "../../utils/keyProps";
import Tappable from "../buttons/Tappable";
import type { ToggleProps } from "./toggleProps";

/** React Native's switch is no taller than its thumb in a browser, and barely shows its focus. */
export default function Toggle({ label, value, onChange, disabled }: ToggleProps): ReactElement {
    const styles = useStyles();
    const flip = (): void => onChange(!value);

    return (
        <Tappable
            role="switch"
            aria-label={label}
            aria-checked={value}
            disabled={disabled}
            onPress={flip}
            {...(!disabled && keyProps({ " ": flip }))}
            style={styles.target}
        >
            <View style={[styles.track, value && styles.on]}>
                <View style={styles.thumb} />
            </View>
        </Tappable>
    );
}

const useStyles = themedStyles(({ colors, radii, shadows }) => ({
    target: { height: TARGET_SIZE, justifyContent: "center" },
    track: { width: 50, padding: 3, borderRadius: radii.round, backgroundColor: colors.outline },
    on: { alignItems: "flex-end", backgroundColor: colors.indigoFill },
    thumb: {
        width: 24,
        height: 24,
        borderRadius: radii.round,
        backgroundColor: colors.white,
        boxShadow: shadows.raised,
    },
}));
