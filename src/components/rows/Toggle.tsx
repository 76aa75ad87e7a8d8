import type { ReactElement } from "react";
import { Switch } from "react-native-paper";
import { paperTheme } from "../../theme/paperTheme";
import { useTheme } from "../../theme/themeContext";
import type { ToggleProps } from "./toggleProps";

export default function Toggle({ label, value, onChange, disabled }: ToggleProps): ReactElement {
    const theme = useTheme();
    const { white, indigoFill, outline } = theme.colors;

    return (
        <Switch
            accessible
            accessibilityLabel={label}
            theme={paperTheme(theme)}
            thumbColor={white}
            trackColor={{ true: indigoFill, false: outline }}
            value={value}
            disabled={disabled}
            onValueChange={onChange}
        />
    );
}
