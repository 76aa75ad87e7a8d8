import CalendarSync from "lucide-react-native/icons/calendar-sync";
import type { ReactElement } from "react";
import EmptyCard from "../../components/cards/EmptyCard";
import { useAppNavigation } from "../../navigation/useAppNavigation";

export default function NoAccountCard(): ReactElement {
    const navigation = useAppNavigation();

    return (
        <EmptyCard
            icon={CalendarSync}
            title="A plan starts with an account"
            message="Open one, then invest or withdraw on a schedule that runs by itself."
            action={{ label: "Open an account", onPress: () => navigation.navigate("OpenAccount") }}
        />
    );
}
