import CalendarSync from "lucide-react-native/icons/calendar-sync";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ORDER_TYPES } from "../../../rules/terms";
import QuickLink from "../../components/buttons/QuickLink";
import { useAppNavigation, useOpenTab } from "../../navigation/useAppNavigation";
import { ORDER_TYPE_ICONS, ORDER_TYPE_NAMES } from "../trade/orderWords";

export default function QuickLinks(): ReactElement {
    const navigation = useAppNavigation();
    const openTab = useOpenTab();

    return (
        <View role="navigation" aria-label="Quick Links" style={styles.row}>
            {ORDER_TYPES.map((type) => (
                <QuickLink
                    key={type}
                    icon={ORDER_TYPE_ICONS[type]}
                    label={ORDER_TYPE_NAMES[type]}
                    onPress={() => navigation.navigate("Trade", { type })}
                />
            ))}
            <QuickLink icon={CalendarSync} label="Plans" onPress={() => openTab("Plans")} />
            <QuickLink icon={FileText} label="Documents" onPress={() => openTab("Documents")} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", rowGap: 12 },
});
