import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Children, type ReactElement, type ReactNode } from "react";
import { Text, View } from "react-native";
import { themedStyles } from "../../styles/themedStyles";
import { fonts } from "../../theme/fonts";
import type { Tone } from "../../theme/theme";
import { useTheme } from "../../theme/themeContext";
import { useAnnouncement } from "../../utils/useAnnouncement";
import Button, { type Action } from "../buttons/Button";
import { useReveal } from "../layout/useReveal";
import AppText from "../text/AppText";
import FirstLine from "./FirstLine";

const TONE_ICONS: Record<Tone, LucideIcon> = {
    indigo: Info,
    muted: Info,
    amber: TriangleAlert,
    gain: CircleCheck,
    loss: CircleAlert,
};

function wordsOf(children: ReactNode): string {
    return Children.toArray(children)
        .filter((child) => typeof child !== "object")
        .join("");
}

interface NoticeProps {
    tone?: Tone;
    /** Scrolls into sight, and screen readers say it at once. An error, in "loss", always is. */
    urgent?: boolean;
    icon?: LucideIcon;
    /** The bold words that open the sentence. */
    title?: string;
    action?: Action;
    children?: ReactNode;
}

export default function Notice({
    tone = "indigo",
    urgent = tone === "loss",
    icon: Icon = TONE_ICONS[tone],
    title,
    action,
    children,
}: NoticeProps): ReactElement {
    const styles = useStyles();
    const { colors, tints } = useTheme();
    const notice = useReveal(urgent);
    useAnnouncement(urgent ? wordsOf([title, " ", children]) : undefined);

    return (
        <View
            ref={notice}
            role={urgent ? "alert" : "status"}
            style={[styles.notice, { backgroundColor: tints[tone] }]}
        >
            <FirstLine of="label">
                <Icon size={18} color={colors[tone]} />
            </FirstLine>
            <View style={styles.words}>
                <AppText variant="label">
                    {title ? <Text style={styles.title}>{title} </Text> : null}
                    {children}
                </AppText>
                {action && (
                    <View style={styles.action}>
                        <Button kind="link" align="left" {...action} />
                    </View>
                )}
            </View>
        </View>
    );
}

const useStyles = themedStyles(({ spacing, radii }) => ({
    notice: {
        flexDirection: "row",
        gap: spacing.m,
        paddingHorizontal: spacing.l,
        paddingVertical: spacing.m,
        borderRadius: radii.field,
    },
    words: { flex: 1 },
    title: { fontFamily: fonts.bold },
    action: { alignItems: "flex-start", marginTop: -spacing.xs, marginBottom: -spacing.m },
}));
