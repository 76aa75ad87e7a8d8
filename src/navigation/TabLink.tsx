import type { LucideIcon } from "lucide-react-native";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import FileText from "lucide-react-native/icons/file-text";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";
import { Platform, useWindowDimensions } from "react-native";
import Tappable from "../components/buttons/Tappable";
import AppText from "../components/text/AppText";
import { useIsWide } from "../styles/layout";
import { themedStyles } from "../styles/themedStyles";
import { TARGET_SIZE } from "../theme/theme";
import { useTheme } from "../theme/themeContext";
import { keyProps } from "../utils/keyProps";
import type { Tab } from "./routes";

const ICONS: Record<Tab, LucideIcon> = {
    Home: LayoutGrid,
    Activity: ReceiptText,
    Plans: CalendarSync,
    Documents: FileText,
    Settings,
};

/** The narrowest bar in which “Documents” fits at its usual size. */
const SNUG_WIDTH = 320;
const MOST_GROWTH = 1.5;

interface TabLinkProps {
    tab: Tab;
    isCurrent: boolean;
    onPress: () => void;
}

export default function TabLink({ tab, isCurrent, onPress }: TabLinkProps): ReactElement {
    const styles = useStyles();
    const { colors } = useTheme();
    const isWide = useIsWide();
    const roomToGrow = Math.max(1, useWindowDimensions().width / SNUG_WIDTH);
    const Icon = ICONS[tab];
    const color = isCurrent ? "indigo" : "muted";
    // Screen readers expect a site's links in a browser, and tabs in an app.
    const semantics =
        Platform.OS === "web"
            ? {
                  role: "link" as const,
                  "aria-current": isCurrent && "page",
                  ...keyProps({ Enter: onPress }),
              }
            : { role: "tab" as const, "aria-selected": isCurrent };

    return (
        <Tappable
            {...semantics}
            aria-label={tab}
            onPress={onPress}
            style={isWide ? [styles.inRail, isCurrent && styles.current] : styles.inBar}
        >
            <Icon size={isWide ? 20 : 24} color={colors[color]} />
            <AppText
                variant={isWide || isCurrent ? "strong" : "body"}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={Math.min(roomToGrow, MOST_GROWTH)}
                style={!isWide && styles.smallLabel}
            >
                {tab}
            </AppText>
        </Tappable>
    );
}

const useStyles = themedStyles(({ spacing, tints }) => ({
    inBar: {
        flex: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: 2,
        minHeight: 60,
        outlineOffset: -4,
    },
    inRail: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.m,
        minHeight: TARGET_SIZE,
        paddingHorizontal: 14,
    },
    current: { backgroundColor: tints.indigo },
    smallLabel: { fontSize: 11, lineHeight: 16 },
}));
