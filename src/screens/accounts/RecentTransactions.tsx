import { type ReactElement, useState } from "react";
import { View } from "react-native";
import type { List } from "../../../contract/common";
import type { Transaction } from "../../../contract/history";
import { useMarket, useTransactions } from "../../api/queries";
import Button from "../../components/buttons/Button";
import Card from "../../components/cards/Card";
import Section from "../../components/layout/Section";
import QueryState from "../../components/status/QueryState";
import AppText from "../../components/text/AppText";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import DayLabel from "../activity/DayLabel";
import { underDays } from "../activity/transactionLook";
import TransactionRow from "../activity/TransactionRow";
import TransactionSheet from "../activity/TransactionSheet";

const RECENT_COUNT = 20;

interface RecentTransactionsProps {
    accountId: string;
}

export default function RecentTransactions({ accountId }: RecentTransactionsProps): ReactElement {
    const navigation = useAppNavigation();
    const query = useTransactions(accountId, { limit: RECENT_COUNT });
    const today = useMarket().data?.today;
    const [opened, setOpened] = useState<Transaction>();

    function renderRows({ items }: List<Transaction>): ReactElement {
        if (items.length === 0)
            return (
                <Card>
                    <AppText color="muted">No transactions yet.</AppText>
                </Card>
            );
        return (
            <View>
                {underDays(items).map((row) =>
                    typeof row === "string" ? (
                        <DayLabel key={row} day={row} today={today} />
                    ) : (
                        <TransactionRow
                            key={row.id}
                            transaction={row}
                            onPress={() => setOpened(row)}
                        />
                    ),
                )}
            </View>
        );
    }

    return (
        <Section
            title="Recent activity"
            action={
                <Button
                    kind="link"
                    label="Full history"
                    onPress={() => navigation.navigate("History", { accountId })}
                />
            }
        >
            <QueryState query={query}>{renderRows}</QueryState>
            {opened && (
                <TransactionSheet transaction={opened} onClose={() => setOpened(undefined)} />
            )}
        </Section>
    );
}
