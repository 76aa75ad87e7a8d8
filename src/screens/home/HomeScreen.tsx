import Bell from "lucide-react-native/icons/bell";
import type { ReactElement } from "react";
import { useIsOnline } from "../../api/connection";
import { useMarket, usePortfolio, useProfile } from "../../api/queries";
import { useRefreshAll } from "../../api/useRefreshAll";
import IconButton from "../../components/buttons/IconButton";
import TabPage from "../../components/layout/TabPage";
import QueryState from "../../components/status/QueryState";
import StaleBanner from "../../components/status/StaleBanner";
import type { ScreenProps } from "../../navigation/routes";
import DisputeNotice from "../settings/DisputeNotice";
import VerifyBankNotice from "../settings/VerifyBankNotice";
import UnansweredOrders from "../trade/UnansweredOrders";
import Overview from "./Overview";

const LONGEST_GREETED_NAME = 26;

function greetingAt(now: Date): string {
    if (now.getHours() < 12) return "Good morning";
    return now.getHours() < 18 ? "Good afternoon" : "Good evening";
}

/** A very long name would push the balance off a phone's screen. */
function nameToGreet(name: string): string {
    return name.length > LONGEST_GREETED_NAME ? name.replace(/ .*/, "") : name;
}

export default function HomeScreen({ navigation }: ScreenProps<"Home">): ReactElement {
    const portfolio = usePortfolio();
    const profile = useProfile().data;
    const market = useMarket().data;
    const isConnected = useIsOnline();
    const refreshAll = useRefreshAll();

    return (
        <TabPage
            eyebrow={market && isConnected ? greetingAt(new Date(market.now)) : "Welcome"}
            title={profile ? nameToGreet(profile.name) : "Home"}
            action={
                <IconButton
                    raised
                    icon={Bell}
                    label="Notifications"
                    onPress={() => navigation.navigate("Events")}
                />
            }
            onRefresh={refreshAll}
        >
            <StaleBanner query={portfolio} />
            <UnansweredOrders />
            <DisputeNotice />
            <VerifyBankNotice />
            <QueryState query={portfolio}>{(loaded) => <Overview portfolio={loaded} />}</QueryState>
        </TabPage>
    );
}
