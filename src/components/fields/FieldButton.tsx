import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useTheme } from "../../theme/themeContext";
import type { Action } from "../buttons/Button";
import IconButton from "../buttons/IconButton";

interface FieldButtonProps extends Action {
    icon: LucideIcon;
}

/** A button inside the right-hand end of a field's frame. */
export default function FieldButton(button: FieldButtonProps): ReactElement {
    const { spacing } = useTheme();
    return (
        <View style={{ marginHorizontal: -spacing.m }}>
            <IconButton {...button} />
        </View>
    );
}
