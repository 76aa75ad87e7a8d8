import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useFunds } from "../../api/queries";
import { useRefreshAll } from "../../api/useRefreshAll";
import EmptyCard from "../../components/cards/EmptyCard";
import Notice from "../../components/feedback/Notice";
import Columns from "../../components/layout/Columns";
import InnerPage from "../../components/layout/InnerPage";
import QueryState from "../../components/status/QueryState";
import StaleBanner from "../../components/status/StaleBanner";
import { ROUTES, type ScreenProps } from "../../navigation/routes";
import FundFacts from "./FundFacts";
import InvestButtons from "./InvestButtons";
import NavCard from "./NavCard";
import NavHistoryCard from "./NavHistoryCard";

export default function FundScreen({ route, navigation }: ScreenProps<"Fund">): ReactElement {
    const refreshAll = useRefreshAll();
    const funds = useFunds();
    const fund = funds.data?.find(({ id }) => id === route.params.fundId);
    // From a half-made order or plan, the way on is Back.
    const isOverTask = navigation.getState().routes.some(({ name }) => ROUTES[name].isFullScreen);
    const canInvest = fund?.status === "open" && !isOverTask;

    return (
        <InnerPage
            wide
            title={fund?.name ?? "Fund"}
            subtitle={fund?.ticker}
            onRefresh={refreshAll}
            actionBar={canInvest && <InvestButtons fundId={fund.id} />}
        >
            <StaleBanner query={funds} />
            {fund?.status === "closed" && (
                <Notice tone="amber" title="Closed to purchases.">
                    Shares you already hold can still be sold or exchanged.
                </Notice>
            )}
            <QueryState query={funds}>
                {() =>
                    fund ? (
                        <Columns
                            split="narrowRight"
                            left={
                                <>
                                    <NavCard fund={fund} />
                                    <NavHistoryCard fundId={fund.id} />
                                </>
                            }
                            right={<FundFacts fund={fund} />}
                        />
                    ) : (
                        <EmptyCard
                            icon={SearchX}
                            title="Fund not found"
                            message="Check the link, or go back and choose a fund."
                        />
                    )
                }
            </QueryState>
        </InnerPage>
    );
}
