import Umbrella from "lucide-react-native/icons/umbrella";
import type { ReactElement } from "react";
import type { Market } from "../../../contract/orders";
import { yearOf } from "../../../rules/days";
import { allOf } from "../../api/allOf";
import { useAccount, useMarket } from "../../api/queries";
import { useRefreshAll } from "../../api/useRefreshAll";
import EmptyCard from "../../components/cards/EmptyCard";
import InnerPage from "../../components/layout/InnerPage";
import QueryState from "../../components/status/QueryState";
import type { ScreenProps } from "../../navigation/routes";
import { accountName } from "../../utils/accountNames";
import GainsByYear from "./GainsByYear";
import NoSuchAccount from "./NoSuchAccount";

export default function GainsScreen({ route }: ScreenProps<"Gains">): ReactElement {
    const query = allOf({ account: useAccount(route.params.accountId), market: useMarket() });
    const refreshAll = useRefreshAll();
    const account = query.data?.account ?? undefined;

    function renderGains({ market }: { market: Market }): ReactElement {
        if (!account) return <NoSuchAccount />;
        if (account.registration === "ira") {
            return (
                <EmptyCard
                    icon={Umbrella}
                    title="An IRA has no taxable gains"
                    message="Tax is due on what you take out of it, not on what you sell inside it."
                />
            );
        }
        return <GainsByYear accountId={account.id} thisYear={yearOf(market.today)} />;
    }

    return (
        <InnerPage
            wide
            title="Realized gains"
            subtitle={account && accountName(account)}
            onRefresh={refreshAll}
        >
            <QueryState query={query}>{renderGains}</QueryState>
        </InnerPage>
    );
}
