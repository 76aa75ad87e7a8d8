import type { ReactElement } from "react";
import { allOf } from "../../api/allOf";
import { useBankLinks, useFunds, useMarket, usePlans, usePortfolio } from "../../api/queries";
import InnerPage from "../../components/layout/InnerPage";
import QueryState from "../../components/status/QueryState";
import type { ScreenProps } from "../../navigation/routes";
import { inUsualOrder } from "../accounts/accountLook";
import EndedPlanCard from "./EndedPlanCard";
import NoAccountCard from "./NoAccountCard";
import PlanForm from "./PlanForm";
import { useOpenOrders } from "./useOpenOrders";

export default function PlanFormScreen({ route }: ScreenProps<"PlanForm">): ReactElement {
    const { planId, ...wanted } = route.params ?? {};
    const query = allOf({
        plans: usePlans(),
        portfolio: usePortfolio(),
        funds: useFunds(),
        banks: useBankLinks(),
        openOrders: useOpenOrders(),
        market: useMarket(),
    });
    const { data } = query;
    const title = planId ? "Edit plan" : "Set up a plan";
    const plan = data?.plans.find(({ id }) => id === planId);
    const accounts = data?.portfolio.items.filter(({ status }) => status !== "closed") ?? [];

    if (!data || accounts.length === 0 || (planId && !plan)) {
        return (
            <InnerPage title={title}>
                <QueryState query={query}>
                    {() => (planId ? <EndedPlanCard /> : <NoAccountCard />)}
                </QueryState>
            </InnerPage>
        );
    }
    return (
        <PlanForm
            title={title}
            plan={plan}
            wanted={wanted}
            query={query}
            choices={{
                accounts: inUsualOrder(accounts),
                funds: data.funds,
                banks: data.banks.filter(({ verified }) => verified),
                openOrders: data.openOrders.items,
                today: data.market.today,
            }}
        />
    );
}
