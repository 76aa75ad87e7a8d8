import type { ReactElement } from "react";
import { useDocuments } from "../../api/queries";
import { useRefreshAll } from "../../api/useRefreshAll";
import Columns from "../../components/layout/Columns";
import TabPage from "../../components/layout/TabPage";
import StaleBanner from "../../components/status/StaleBanner";
import type { ScreenProps } from "../../navigation/routes";
import DeliverySection from "./DeliverySection";
import { filterParams, readFilters } from "./documentFilters";
import DocumentSection from "./DocumentSection";

export default function DocumentsScreen({
    route,
    navigation,
}: ScreenProps<"Documents">): ReactElement {
    const refreshAll = useRefreshAll();
    const unfiltered = useDocuments();

    return (
        <TabPage eyebrow="For your records" title="Documents & Delivery" onRefresh={refreshAll}>
            <StaleBanner query={unfiltered} />
            <Columns
                split="narrowLeft"
                left={<DeliverySection />}
                right={
                    <DocumentSection
                        years={unfiltered.data?.years ?? []}
                        filters={readFilters(route.params)}
                        onFilter={(filters) => navigation.replaceParams(filterParams(filters))}
                    />
                }
            />
        </TabPage>
    );
}
