import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTheme } from "../../theme/themeContext";
import Card from "../cards/Card";
import RowHead, { type RowHeadProps } from "./RowHead";

interface SettingsRowProps extends Omit<RowHeadProps, "amount" | "trailing"> {
    onPress?: () => void;
}

/** A card that leads somewhere, or that states a setting when it has no `onPress`. */
export default function SettingsRow({ onPress, ...head }: SettingsRowProps): ReactElement {
    const { colors, spacing } = useTheme();
    const chevron = onPress && <ChevronRight size={20} color={colors.muted} />;

    return (
        <Card onPress={onPress} style={{ paddingVertical: spacing.m }}>
            <RowHead {...head} trailing={chevron} />
        </Card>
    );
}
