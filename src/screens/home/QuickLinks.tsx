import CalendarSync from "lucide-react-native/icons/calendar-sync";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ORDER_TYPES } from "../../../rules/terms";
import QuickLink from "../../components/buttons/QuickLink";
import { useAppNavigation, useOpenTab } from "../../navigation/useAppNavigation";
import { ORDER_TYPE_ICONS, ORDER_TYPE_NAMES } from "../trade/orderWords";

const LEAST_LINK_WIDTH = 57;

export default function QuickLinks(): ReactElement {
    const navigation = useAppNavigation();
    const openTab = useOpenTab();
    const minWidth = LEAST_LINK_WIDTH * useWindowDimensions().fontScale;
    const links = [
        ...ORDER_TYPES.map((type) => ({
            icon: ORDER_TYPE_ICONS[type],
            label: ORDER_TYPE_NAMES[type],
            onPress: () => navigation.navigate("Trade", { type }),
        })),
        { icon: CalendarSync, label: "Plans", onPress: () => openTab("Plans") },
        { icon: FileText, label: "Documents", onPress: () => openTab("Documents") },
    ];

    return (
        <View role="navigation" aria-label="Quick Links" style={styles.row}>
            {links.map((link) => (
                <View key={link.label} style={[styles.slot, { minWidth }]}>
                    <QuickLink {...link} />
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    // Reaching into the page's gutter lets five tiles stand apart on the smallest phones.
    row: { flexDirection: "row", flexWrap: "wrap", rowGap: 12, marginHorizontal: -10 },
    slot: { flexGrow: 1 },
});
