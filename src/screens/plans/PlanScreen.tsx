import type { ReactElement } from "react";
import { allOf } from "../../api/allOf";
import { usePlans, usePortfolio } from "../../api/queries";
import { useRefreshAll } from "../../api/useRefreshAll";
import { useWrite } from "../../api/useWrite";
import Button from "../../components/buttons/Button";
import Columns from "../../components/layout/Columns";
import InnerPage from "../../components/layout/InnerPage";
import { useToast } from "../../components/overlays/toastContext";
import QueryState from "../../components/status/QueryState";
import StaleBanner from "../../components/status/StaleBanner";
import WriteError from "../../components/status/WriteError";
import type { ScreenProps } from "../../navigation/routes";
import { accountName } from "../../utils/accountNames";
import DeletePlanButton from "./DeletePlanButton";
import EndedPlanCard from "./EndedPlanCard";
import PastRuns from "./PastRuns";
import PlanSummary from "./PlanSummary";
import { KIND_LOOKS } from "./planWords";

export default function PlanScreen({ route, navigation }: ScreenProps<"Plan">): ReactElement {
    const { planId } = route.params;
    const refreshAll = useRefreshAll();
    const showToast = useToast();
    const query = allOf({ plans: usePlans(), portfolio: usePortfolio() });
    const plan = query.data?.plans.find(({ id }) => id === planId);
    const account = query.data?.portfolio.items.find(({ id }) => id === plan?.accountId);
    const changeStatus = useWrite(
        (api, status: "active" | "paused") => api.changePlan(planId, { status }),
        {
            onSuccess: ({ status }) =>
                showToast(status === "active" ? "Plan resumed" : "Plan paused"),
        },
    );
    const isActive = plan?.status === "active";

    function edit(): void {
        changeStatus.reset();
        navigation.navigate("PlanForm", { planId });
    }

    return (
        <InnerPage
            wide
            title={plan ? KIND_LOOKS[plan.kind].name : "Plan"}
            subtitle={account && accountName(account)}
            onRefresh={refreshAll}
            action={plan && <DeletePlanButton plan={plan} />}
            actionBar={
                plan && (
                    <>
                        <Button capitals label="Edit" onPress={edit} />
                        <Button
                            capitals
                            kind="amber"
                            label={isActive ? "Pause" : "Resume"}
                            busy={changeStatus.isBusy}
                            onPress={() => changeStatus.run(isActive ? "paused" : "active")}
                        />
                    </>
                )
            }
        >
            <StaleBanner query={query} />
            <WriteError write={changeStatus} />
            <QueryState query={query}>
                {() =>
                    plan ? (
                        <Columns
                            left={<PlanSummary plan={plan} account={account} />}
                            right={<PastRuns planId={planId} />}
                        />
                    ) : (
                        <EndedPlanCard />
                    )
                }
            </QueryState>
        </InnerPage>
    );
}
