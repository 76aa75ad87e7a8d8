import type { ReactElement } from "react";
import { useAccount } from "../../api/queries";
import { useRefreshAll } from "../../api/useRefreshAll";
import InnerPage from "../../components/layout/InnerPage";
import type { ScreenProps } from "../../navigation/routes";
import { useIsCramped } from "../../styles/layout";
import { accountName } from "../../utils/accountNames";
import NoSuchAccount from "../accounts/NoSuchAccount";
import ExportButton from "./ExportButton";
import HistoryControls from "./HistoryControls";
import HistoryList from "./HistoryList";
import { useHistoryFilter } from "./useHistoryFilter";

export default function HistoryScreen({ route }: ScreenProps<"History">): ReactElement {
    const { accountId } = route.params;
    const account = useAccount(accountId).data;
    const filtering = useHistoryFilter();
    const refreshAll = useRefreshAll();
    const isCramped = useIsCramped();

    return (
        <InnerPage
            wide
            title="Transaction history"
            subtitle={account ? accountName(account) : undefined}
            action={<ExportButton accountId={accountId} filtering={filtering} />}
            onRefresh={refreshAll}
            scroll={false}
        >
            {account === null ? (
                <NoSuchAccount />
            ) : (
                <>
                    {!isCramped && <HistoryControls filtering={filtering} />}
                    <HistoryList accountId={accountId} filtering={filtering} />
                </>
            )}
        </InnerPage>
    );
}
