import type { ReactElement } from "react";
import type { Account } from "../../../contract/accounts";
import { masked } from "../../../rules/format";
import { REGISTRATION_NAMES } from "../../../rules/terms";
import { useAccount } from "../../api/queries";
import { useRefreshAll } from "../../api/useRefreshAll";
import InnerPage from "../../components/layout/InnerPage";
import QueryState from "../../components/status/QueryState";
import StaleBanner from "../../components/status/StaleBanner";
import type { ScreenProps } from "../../navigation/routes";
import AccountDetail from "./AccountDetail";
import NoSuchAccount from "./NoSuchAccount";
import TradeButtons from "./TradeButtons";

function numberAndOwners({ accountNo, coOwnerName }: Account): string {
    return masked(accountNo) + (coOwnerName ? ` · with ${coOwnerName}` : "");
}

export default function AccountScreen({ route }: ScreenProps<"Account">): ReactElement {
    const query = useAccount(route.params.accountId);
    const refreshAll = useRefreshAll();
    const account = query.data ?? undefined;

    return (
        <InnerPage
            wide
            title={account ? REGISTRATION_NAMES[account.registration] : "Account"}
            subtitle={account && numberAndOwners(account)}
            actionBar={account && account.status !== "closed" && <TradeButtons account={account} />}
            onRefresh={refreshAll}
        >
            <StaleBanner query={query} />
            <QueryState query={query}>
                {(found) =>
                    found ? <AccountDetail key={found.id} account={found} /> : <NoSuchAccount />
                }
            </QueryState>
        </InnerPage>
    );
}
