import type { ReactElement } from "react";
import type { Account } from "../../../contract/accounts";
import type { IraStanding } from "../../../contract/ira";
import type { Plan } from "../../../contract/plans";
import type { Day } from "../../../rules/days";
import { PLAN_KINDS, type PlanKind } from "../../../rules/terms";
import RequiredDistributionNotice from "../../components/ira/RequiredDistributionNotice";
import Columns from "../../components/layout/Columns";
import Section from "../../components/layout/Section";
import { useIsWide } from "../../styles/layout";
import ComingUpCard from "./ComingUpCard";
import OutlookCard from "./OutlookCard";
import PlanCard from "./PlanCard";
import { KIND_LOOKS } from "./planWords";

interface PlanOverviewProps {
    plans: readonly Plan[];
    accounts: readonly Account[];
    standing: IraStanding | undefined;
    today: Day;
}

export default function PlanOverview({
    plans,
    accounts,
    standing,
    today,
}: PlanOverviewProps): ReactElement {
    const isWide = useIsWide();

    function renderGroup(kind: PlanKind): ReactElement | null {
        const group = plans.filter((plan) => plan.kind === kind);
        if (group.length === 0) return null;
        return (
            <Section key={kind} title={KIND_LOOKS[kind].groupName}>
                {group.map((plan) => (
                    <PlanCard
                        key={plan.id}
                        plan={plan}
                        account={accounts.find(({ id }) => id === plan.accountId)}
                        standing={standing}
                        today={today}
                    />
                ))}
            </Section>
        );
    }

    return (
        <Columns
            left={
                <>
                    <OutlookCard plans={plans} today={today} />
                    <RequiredDistributionNotice standing={standing} />
                    {isWide && <ComingUpCard plans={plans} today={today} />}
                </>
            }
            right={PLAN_KINDS.map(renderGroup)}
        />
    );
}
