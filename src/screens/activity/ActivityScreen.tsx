import type { ReactElement } from "react";
import { useRefreshAll } from "../../api/useRefreshAll";
import TabPage from "../../components/layout/TabPage";
import ExportButton from "./ExportButton";
import HistoryList from "./HistoryList";
import { useHistoryFilter } from "./useHistoryFilter";

export default function ActivityScreen(): ReactElement {
    const filtering = useHistoryFilter();
    const refreshAll = useRefreshAll();

    return (
        <TabPage
            eyebrow="All accounts"
            title="Activity"
            action={<ExportButton filtering={filtering} />}
            onRefresh={refreshAll}
            scroll={false}
        >
            <HistoryList filtering={filtering} />
        </TabPage>
    );
}
