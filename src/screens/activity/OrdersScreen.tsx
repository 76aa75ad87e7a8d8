import ListChecks from "lucide-react-native/icons/list-checks";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import type { OrderQuery } from "../../../contract/orders";
import { useMarket, useOrders, usePortfolio } from "../../api/queries";
import { useRefreshAll } from "../../api/useRefreshAll";
import EmptyCard from "../../components/cards/EmptyCard";
import Chips from "../../components/choices/Chips";
import type { Option } from "../../components/choices/option";
import InnerPage from "../../components/layout/InnerPage";
import List from "../../components/layout/List";
import { useRefresh } from "../../components/layout/useRefresh";
import MoreRows from "../../components/status/MoreRows";
import QueryState from "../../components/status/QueryState";
import StaleBanner from "../../components/status/StaleBanner";
import type { ScreenProps } from "../../navigation/routes";
import { themedStyles } from "../../styles/themedStyles";
import { accountName } from "../../utils/accountNames";
import OrderRow from "../trade/OrderRow";

type Shown = NonNullable<OrderQuery["state"]> | "all";

const SHOWN_OPTIONS: Option<Shown>[] = [
    { value: "all", label: "All" },
    { value: "open", label: "Open" },
    { value: "ended", label: "Cancelled or rejected" },
];

const EMPTY_TITLES: Record<Shown, string> = {
    all: "No orders yet",
    open: "No open orders",
    ended: "No orders were cancelled, rejected or reversed",
};

/** Every order, with the cancelled and rejected ones that never became transactions. */
export default function OrdersScreen({ route, navigation }: ScreenProps<"Orders">): ReactElement {
    const accountId = route.params?.accountId;
    const styles = useStyles();
    const [shown, setShown] = useState<Shown>("all");
    const query = useOrders({ accountId, state: shown === "all" ? undefined : shown });
    const account = usePortfolio().data?.items.find(({ id }) => id === accountId);
    const today = useMarket().data?.today;
    const refreshAll = useRefreshAll();
    const refresh = useRefresh(refreshAll);

    function renderNothing(): ReactElement {
        return (
            <EmptyCard
                icon={ListChecks}
                title={EMPTY_TITLES[shown]}
                message="Each purchase, sale and exchange is listed here from the moment you place it."
                action={{
                    label: "Buy a fund",
                    onPress: () => navigation.navigate("Trade", { type: "buy", accountId }),
                }}
            />
        );
    }

    return (
        <InnerPage
            title="Orders"
            subtitle={accountId ? account && accountName(account) : "All accounts"}
            onRefresh={refreshAll}
            scroll={false}
        >
            <StaleBanner query={query} />
            <Chips label="Show" options={SHOWN_OPTIONS} value={shown} onChange={setShown} />
            <List
                key={shown}
                data={query.data?.items ?? []}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => (
                    <View style={styles.cell}>
                        <OrderRow order={item} today={today} />
                    </View>
                )}
                ListEmptyComponent={<QueryState query={query}>{renderNothing}</QueryState>}
                ListFooterComponent={<MoreRows query={query} />}
                {...refresh}
            />
        </InnerPage>
    );
}

const useStyles = themedStyles(({ spacing }) => ({
    cell: { paddingBottom: spacing.m },
}));
