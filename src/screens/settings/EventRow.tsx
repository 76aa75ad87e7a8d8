import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { AuditEvent } from "../../../contract/alerts";
import Tappable from "../../components/buttons/Tappable";
import IconTile from "../../components/rows/IconTile";
import AppText from "../../components/text/AppText";
import { useIsCramped } from "../../styles/layout";
import { themedStyles } from "../../styles/themedStyles";
import { useTheme } from "../../theme/themeContext";
import { formatTime } from "../../utils/instants";
import { EVENT_LOOKS } from "./eventLook";

interface EventRowProps {
    event: AuditEvent;
    onPress: () => void;
}

export default function EventRow({ event, onPress }: EventRowProps): ReactElement {
    const styles = useStyles();
    const { colors } = useTheme();
    const isCramped = useIsCramped();
    const { name, icon, tone } = EVENT_LOOKS[event.category];

    return (
        <Tappable onPress={onPress} style={styles.row}>
            {!isCramped && <IconTile icon={icon} tone={tone} />}
            <View style={styles.words}>
                <AppText>{event.detail}</AppText>
                <AppText variant="caption" color="muted">
                    {formatTime(event.createdAt)} · {name}
                    {event.smsSent && " · Texted"}
                </AppText>
            </View>
            <View style={styles.chevron}>
                <ChevronRight size={20} color={colors.muted} />
            </View>
        </Tappable>
    );
}

const useStyles = themedStyles(({ spacing }) => ({
    row: { flexDirection: "row", gap: spacing.m, paddingVertical: spacing.s, outlineOffset: -2 },
    chevron: { alignSelf: "center" },
    words: { flex: 1, gap: 2, justifyContent: "center" },
}));
