import ReceiptText from "lucide-react-native/icons/receipt-text";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactElement, useMemo, useState } from "react";
import { View } from "react-native";
import type { Transaction } from "../../../contract/history";
import type { Day } from "../../../rules/days";
import { useMarket, usePortfolio, useTransactions } from "../../api/queries";
import { useRefreshAll } from "../../api/useRefreshAll";
import Button from "../../components/buttons/Button";
import EmptyCard from "../../components/cards/EmptyCard";
import List from "../../components/layout/List";
import Section from "../../components/layout/Section";
import { useRefresh } from "../../components/layout/useRefresh";
import MoreRows from "../../components/status/MoreRows";
import QueryState from "../../components/status/QueryState";
import StaleBanner from "../../components/status/StaleBanner";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { useIsCramped, useIsWide } from "../../styles/layout";
import { themedStyles } from "../../styles/themedStyles";
import PendingOrders from "../trade/PendingOrders";
import DayLabel from "./DayLabel";
import HistoryControls from "./HistoryControls";
import { underDays } from "./transactionLook";
import TransactionRow from "./TransactionRow";
import TransactionSheet from "./TransactionSheet";
import type { HistoryFiltering } from "./useHistoryFilter";
import WideTransactionRow from "./WideTransactionRow";

interface HistoryListProps {
    /** All accounts, unless given. */
    accountId?: string;
    filtering: HistoryFiltering;
}

/**
 * The transactions that the search and filters find, a page at a time. The page pins those controls
 * above the list, except where it is cramped: there they head the list, and scroll away with it.
 */
export default function HistoryList({ accountId, filtering }: HistoryListProps): ReactElement {
    const styles = useStyles();
    const navigation = useAppNavigation();
    const isWide = useIsWide();
    const isCramped = useIsCramped();
    const refresh = useRefresh(useRefreshAll());
    const query = useTransactions(accountId, filtering.filter);
    const accounts = usePortfolio().data?.items;
    const today = useMarket().data?.today;
    const [opened, setOpened] = useState<Transaction>();
    const rows = useMemo(() => underDays(query.data?.items ?? []), [query.data]);

    function loadMore(): void {
        if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
    }

    function renderRow({ item }: { item: Day | Transaction }): ReactElement {
        if (typeof item === "string") return <DayLabel day={item} today={today} />;
        const row = { transaction: item, onPress: () => setOpened(item) };
        if (!isWide) return <TransactionRow {...row} />;
        return (
            <WideTransactionRow
                {...row}
                account={accountId ? undefined : accounts?.find(({ id }) => id === item.accountId)}
            />
        );
    }

    function renderNothing(): ReactElement {
        return filtering.isFiltered ? (
            <EmptyCard
                icon={SearchX}
                title="Nothing matches"
                message="Try other words, dates or filters."
                action={{ label: "Clear filters", onPress: filtering.clear }}
            />
        ) : (
            <EmptyCard
                icon={ReceiptText}
                title="No transactions yet."
                message="Purchases, sales and dividends show here once they are priced."
            />
        );
    }

    const header = (
        <View style={styles.header}>
            {isCramped && <HistoryControls filtering={filtering} />}
            <StaleBanner query={query} />
            {!filtering.isFiltered && <PendingOrders accountId={accountId} />}
            <Section
                title="Transactions"
                action={
                    <Button
                        kind="link"
                        label="All orders"
                        onPress={() => navigation.navigate("Orders", { accountId })}
                    />
                }
            />
        </View>
    );

    return (
        <>
            <List
                // Another filter is another list, which starts from its top.
                key={isCramped ? undefined : JSON.stringify(filtering.filter)}
                data={rows}
                keyExtractor={(row) => (typeof row === "string" ? row : row.id)}
                getItemType={(row) => typeof row}
                renderItem={renderRow}
                ListHeaderComponent={header}
                ListEmptyComponent={
                    <View style={styles.nothing}>
                        <QueryState query={query}>{renderNothing}</QueryState>
                    </View>
                }
                ListFooterComponent={<MoreRows query={query} />}
                onEndReached={loadMore}
                contentContainerStyle={styles.content}
                {...refresh}
            />
            {opened && (
                <TransactionSheet transaction={opened} onClose={() => setOpened(undefined)} />
            )}
        </>
    );
}

const useStyles = themedStyles(({ spacing }) => ({
    header: { gap: spacing.m, paddingTop: spacing.m },
    nothing: { paddingTop: spacing.m },
    content: { paddingBottom: spacing.xl },
}));
