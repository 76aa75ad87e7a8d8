import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import EmptyCard from "../../components/cards/EmptyCard";
import { useOpenTab } from "../../navigation/useAppNavigation";

/** For an address that names an account which is not this shareholder's. */
export default function NoSuchAccount(): ReactElement {
    const openTab = useOpenTab();

    return (
        <EmptyCard
            icon={SearchX}
            title="We can’t find that account"
            message="The link may be out of date. Your accounts are all on Home."
            action={{ label: "Go to Home", onPress: () => openTab("Home") }}
        />
    );
}
