import type { ReactElement } from "react";
import type { Order } from "../../../contract/orders";
import { ORDER_TYPES } from "../../../rules/terms";
import { allOf } from "../../api/allOf";
import { useIsOnline } from "../../api/connection";
import { useBankLinks, useFunds, useOrders, usePortfolio } from "../../api/queries";
import Spinner from "../../components/feedback/Spinner";
import { USUAL_WITHHOLDING } from "../../components/ira/iraChoices";
import InnerPage from "../../components/layout/InnerPage";
import OfflineNotice from "../../components/status/OfflineNotice";
import QueryState from "../../components/status/QueryState";
import type { ScreenParams, ScreenProps } from "../../navigation/routes";
import { inUsualOrder } from "../accounts/accountLook";
import type { TradeValues } from "./ticket";
import TradeForm from "./TradeForm";

/** What the link names, or else the account, fund and bank of the last order of its kind. */
function startingValuesFor(link: ScreenParams["Trade"], pastOrders: readonly Order[]): TradeValues {
    const type = ORDER_TYPES.find((known) => known === link?.type) ?? "buy";
    const last = pastOrders
        .filter(({ accountId }) => accountId === (link?.accountId ?? accountId))
        .find((order) => order.type === type && order.planId === null);
    return {
        type,
        accountId: link?.accountId ?? last?.accountId ?? "",
        fundId: link?.fundId ?? last?.fundId ?? "",
        toAccountId: "",
        toFundId: "",
        unit: "dollars",
        amount: "",
        shares: "",
        bankLinkId: last?.bankLinkId ?? "",
        contribution: "",
        withholdingPercent: USUAL_WITHHOLDING,
    };
}

export default function TradeScreen({ route }: ScreenProps<"Trade">): ReactElement {
    const loaded = allOf({ portfolio: usePortfolio(), funds: useFunds(), banks: useBankLinks() });
    const pastOrders = useOrders();
    const isConnected = useIsOnline();

    // Past orders only save taps, so the form goes on without them if they fail.
    if (!loaded.data || (isConnected && !pastOrders.isFetched)) {
        return (
            <InnerPage title="Trade">
                {isConnected ? (
                    <QueryState query={loaded}>{() => <Spinner />}</QueryState>
                ) : (
                    <OfflineNotice />
                )}
            </InnerPage>
        );
    }

    const { portfolio, funds, banks } = loaded.data;
    return (
        <TradeForm
            query={loaded}
            choices={{ accounts: inUsualOrder(portfolio.items), funds, banks }}
            startingValues={startingValuesFor(route.params, pastOrders.data?.items ?? [])}
        />
    );
}
