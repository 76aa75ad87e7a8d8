import type { ReactElement } from "react";
import { useRefreshAll } from "../../api/useRefreshAll";
import TabPage from "../../components/layout/TabPage";
import { useIsCramped } from "../../styles/layout";
import ExportButton from "./ExportButton";
import HistoryControls from "./HistoryControls";
import HistoryList from "./HistoryList";
import { useHistoryFilter } from "./useHistoryFilter";

export default function ActivityScreen(): ReactElement {
    const filtering = useHistoryFilter();
    const refreshAll = useRefreshAll();
    const isCramped = useIsCramped();

    return (
        <TabPage
            eyebrow="All accounts"
            title="Activity"
            action={<ExportButton filtering={filtering} />}
            controls={!isCramped && <HistoryControls filtering={filtering} />}
            onRefresh={refreshAll}
            scroll={false}
        >
            <HistoryList filtering={filtering} />
        </TabPage>
    );
}
