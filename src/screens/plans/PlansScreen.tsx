import CalendarSync from "lucide-react-native/icons/calendar-sync";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { allOf } from "../../api/allOf";
import { useIraStanding, useMarket, usePlans, usePortfolio } from "../../api/queries";
import { useRefreshAll } from "../../api/useRefreshAll";
import IconButton from "../../components/buttons/IconButton";
import EmptyCard from "../../components/cards/EmptyCard";
import Chips from "../../components/choices/Chips";
import RequiredDistributionNotice from "../../components/ira/RequiredDistributionNotice";
import TabPage from "../../components/layout/TabPage";
import QueryState from "../../components/status/QueryState";
import StaleBanner from "../../components/status/StaleBanner";
import type { ScreenProps } from "../../navigation/routes";
import { accountName } from "../../utils/accountNames";
import NoAccountCard from "./NoAccountCard";
import PlanOverview from "./PlanOverview";
import { useOpenOrders } from "./useOpenOrders";

export default function PlansScreen({ route, navigation }: ScreenProps<"Plans">): ReactElement {
    const refreshAll = useRefreshAll();
    const query = allOf({ plans: usePlans(), portfolio: usePortfolio(), market: useMarket() });
    // Without them the outlook is only less exact, so the plans do not wait.
    const openOrders = useOpenOrders().data?.items ?? [];
    const accounts = query.data?.portfolio.items ?? [];
    const onlyAccount = accounts.find(({ id }) => id === route.params?.accountId);
    const showsIra = (onlyAccount ? [onlyAccount] : accounts).some(
        ({ registration }) => registration === "ira",
    );
    const iraStanding = useIraStanding(showsIra);
    const standing = showsIra ? iraStanding.data : undefined;

    function addPlan(): void {
        navigation.navigate("PlanForm", onlyAccount && { accountId: onlyAccount.id });
    }

    return (
        <TabPage
            eyebrow="On a schedule"
            title="Plans"
            onRefresh={refreshAll}
            action={<IconButton raised icon={Plus} label="Add a plan" onPress={addPlan} />}
        >
            <StaleBanner query={query} />
            {onlyAccount && (
                <Chips
                    label="Plans to show"
                    options={[
                        { value: "one", label: accountName(onlyAccount) },
                        { value: "all", label: "All accounts" },
                    ]}
                    value="one"
                    onChange={(choice) => choice === "all" && navigation.replaceParams({})}
                />
            )}
            <QueryState query={query}>
                {({ plans, market }) => {
                    const shown = plans.filter(
                        ({ accountId }) => !onlyAccount || accountId === onlyAccount.id,
                    );
                    if (shown.length > 0)
                        return (
                            <PlanOverview
                                plans={plans}
                                shown={shown}
                                facts={{ accounts, openOrders, standing, today: market.today }}
                            />
                        );
                    if (accounts.every(({ status }) => status === "closed"))
                        return <NoAccountCard />;
                    return (
                        <>
                            <EmptyCard
                                icon={CalendarSync}
                                title="No plans yet"
                                message="Invest or withdraw a set amount every month, quarter or year."
                                action={{ label: "Set up a plan", onPress: addPlan }}
                            />
                            <RequiredDistributionNotice standing={standing} />
                        </>
                    );
                }}
            </QueryState>
        </TabPage>
    );
}
