import CalendarOff from "lucide-react-native/icons/calendar-off";
import type { ReactElement } from "react";
import EmptyCard from "../../components/cards/EmptyCard";
import { useOpenTab } from "../../navigation/useAppNavigation";

export default function EndedPlanCard(): ReactElement {
    const openTab = useOpenTab();

    return (
        <EmptyCard
            icon={CalendarOff}
            title="This plan has ended"
            message="The orders it made are still in Activity."
            action={{ label: "See your plans", onPress: () => openTab("Plans") }}
        />
    );
}
