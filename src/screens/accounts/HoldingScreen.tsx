import ChartPie from "lucide-react-native/icons/chart-pie";
import type { ReactElement } from "react";
import { allOf } from "../../api/allOf";
import { useAccount, useFunds } from "../../api/queries";
import { useRefreshAll } from "../../api/useRefreshAll";
import EmptyCard from "../../components/cards/EmptyCard";
import InnerPage from "../../components/layout/InnerPage";
import QueryState from "../../components/status/QueryState";
import StaleBanner from "../../components/status/StaleBanner";
import type { ScreenProps } from "../../navigation/routes";
import { accountName } from "../../utils/accountNames";
import HoldingDetail from "./HoldingDetail";
import NoSuchAccount from "./NoSuchAccount";
import TradeButtons from "./TradeButtons";

export default function HoldingScreen({ route, navigation }: ScreenProps<"Holding">): ReactElement {
    const { accountId, fundId } = route.params;
    const query = allOf({ account: useAccount(accountId), funds: useFunds() });
    const refreshAll = useRefreshAll();
    const account = query.data?.account ?? undefined;
    const fund = query.data?.funds.find(({ id }) => id === fundId);
    const position = account?.positions.find((held) => held.fundId === fundId);

    function renderHolding(): ReactElement {
        if (!account) return <NoSuchAccount />;
        if (position) return <HoldingDetail account={account} position={position} />;
        return (
            <EmptyCard
                icon={ChartPie}
                title="No shares of this fund"
                message="This account holds none today. Past purchases and sales are in its history."
                action={{
                    label: "See the history",
                    onPress: () => navigation.replace("History", { accountId }),
                }}
            />
        );
    }

    return (
        <InnerPage
            wide
            title={fund?.name ?? "Holding"}
            subtitle={account && accountName(account)}
            actionBar={account && position && <TradeButtons account={account} fund={fund} />}
            onRefresh={refreshAll}
        >
            <StaleBanner query={query} />
            <QueryState query={query}>{renderHolding}</QueryState>
        </InnerPage>
    );
}
