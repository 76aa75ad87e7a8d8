import type { ReactElement } from "react";
import type { Account } from "../../../contract/accounts";
import type { Order } from "../../../contract/orders";
import { useOrder, usePortfolio } from "../../api/queries";
import { useRefreshAll } from "../../api/useRefreshAll";
import Card from "../../components/cards/Card";
import Columns from "../../components/layout/Columns";
import InnerPage from "../../components/layout/InnerPage";
import QueryState from "../../components/status/QueryState";
import StaleBanner from "../../components/status/StaleBanner";
import type { ScreenProps } from "../../navigation/routes";
import { accountName } from "../../utils/accountNames";
import CancelOrder from "./CancelOrder";
import OrderLinks from "./OrderLinks";
import OrderProgress from "./OrderProgress";
import OrderReceipt from "./OrderReceipt";
import type { Lines } from "./receiptLines";

function accountLines({ accountId, toAccountId }: Order, accounts: readonly Account[]): Lines {
    const account = accounts.find(({ id }) => id === accountId);
    const toAccount = accounts.find(({ id }) => id === toAccountId && id !== accountId);
    return [
        account && { label: "Account", value: accountName(account) },
        toAccount && { label: "To account", value: accountName(toAccount) },
    ];
}

export default function OrderScreen({ route }: ScreenProps<"Order">): ReactElement {
    const query = useOrder(route.params.orderId);
    const accounts = usePortfolio().data?.items ?? [];
    const refreshAll = useRefreshAll();

    return (
        <InnerPage wide title="Order" onRefresh={refreshAll}>
            <StaleBanner query={query} />
            <QueryState query={query}>
                {(order) => (
                    <Columns
                        left={
                            <Card>
                                <OrderReceipt
                                    order={order}
                                    moreLines={accountLines(order, accounts)}
                                />
                            </Card>
                        }
                        right={
                            <>
                                <OrderProgress order={order} />
                                <CancelOrder order={order} />
                                <OrderLinks order={order} />
                            </>
                        }
                    />
                )}
            </QueryState>
        </InnerPage>
    );
}
