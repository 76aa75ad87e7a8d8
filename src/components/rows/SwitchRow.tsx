import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { Platform, Pressable } from "react-native";
import { Switch } from "react-native-paper";
import { themedStyles } from "../../styles/themedStyles";
import { paperTheme } from "../../theme/paperTheme";
import { useTheme } from "../../theme/themeContext";
import Card from "../cards/Card";
import RowHead from "./RowHead";

interface SwitchRowProps {
    icon: LucideIcon;
    title: string;
    subtitle?: string;
    value: boolean;
    onChange: (value: boolean) => void;
    disabled?: boolean;
}

export default function SwitchRow({
    value,
    onChange,
    disabled,
    ...head
}: SwitchRowProps): ReactElement {
    const styles = useStyles();
    const theme = useTheme();
    const { white, indigoFill, outline } = theme.colors;
    const trackColors = Platform.select<object>({
        web: { activeThumbColor: white, activeTrackColor: indigoFill, trackColor: outline },
        default: { trackColor: { true: indigoFill, false: outline } },
    });

    return (
        <Card style={styles.card}>
            {/* The words widen the switch's target, as a label does. */}
            <Pressable
                accessible={false}
                tabIndex={-1}
                disabled={disabled}
                onPress={() => onChange(!value)}
                style={styles.label}
            >
                <RowHead {...head} />
            </Pressable>
            <Switch
                accessible
                accessibilityLabel={head.title}
                theme={paperTheme(theme)}
                thumbColor={white}
                {...trackColors}
                value={value}
                disabled={disabled}
                onValueChange={onChange}
                style={Platform.OS === "web" && [styles.browserSwitch, disabled && styles.dimmed]}
            />
        </Card>
    );
}

const useStyles = themedStyles((theme) => ({
    card: { flexDirection: "row", alignItems: "center", paddingVertical: theme.spacing.m },
    label: { flex: 1 },
    browserSwitch: { height: 26 },
    dimmed: { opacity: 0.35 },
}));
