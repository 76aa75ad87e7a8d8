import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { themedStyles } from "../../styles/themedStyles";
import type { Tone } from "../../theme/theme";
import { useTheme } from "../../theme/themeContext";

interface IconTileProps {
    icon: LucideIcon;
    tone?: Tone;
    size?: number;
    /** On the gray inset, rather than on the tone's tint. */
    plain?: boolean;
}

export default function IconTile({
    icon: Icon,
    tone = "indigo",
    size = 44,
    plain,
}: IconTileProps): ReactElement {
    const styles = useStyles();
    const { colors, tints } = useTheme();
    const backgroundColor = plain ? colors.inset : tints[tone];

    return (
        <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
            <Icon size={20} color={colors[tone]} />
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    tile: { alignItems: "center", justifyContent: "center", borderRadius: theme.radii.field },
}));
