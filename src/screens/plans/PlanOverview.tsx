import type { ReactElement } from "react";
import type { Plan } from "../../../contract/plans";
import { PLAN_KINDS, type PlanKind } from "../../../rules/terms";
import RequiredDistributionNotice from "../../components/ira/RequiredDistributionNotice";
import Columns from "../../components/layout/Columns";
import Section from "../../components/layout/Section";
import { useIsWide } from "../../styles/layout";
import ComingUpCard from "./ComingUpCard";
import OutlookCard from "./OutlookCard";
import PlanCard from "./PlanCard";
import { forecastYear, type OutlookFacts } from "./planOutlook";
import { KIND_LOOKS } from "./planWords";

interface PlanOverviewProps {
    plans: readonly Plan[];
    /** Those on show. The others still count, since all of an owner's IRAs share one limit. */
    shown: readonly Plan[];
    facts: OutlookFacts;
}

export default function PlanOverview({ plans, shown, facts }: PlanOverviewProps): ReactElement {
    const isWide = useIsWide();
    const { standing, today } = facts;
    const forecast = forecastYear(plans, facts);
    const runs = forecast.runs.filter(({ plan }) => shown.includes(plan));

    function renderGroup(kind: PlanKind): ReactElement | null {
        const group = shown.filter((plan) => plan.kind === kind);
        if (group.length === 0) return null;
        return (
            <Section key={kind} title={KIND_LOOKS[kind].groupName}>
                {group.map((plan) => (
                    <PlanCard
                        key={plan.id}
                        plan={plan}
                        accounts={facts.accounts}
                        standing={standing}
                        today={today}
                        pausesOn={forecast.pauses.find((run) => run.plan === plan)?.date}
                    />
                ))}
            </Section>
        );
    }

    return (
        <Columns
            left={
                <>
                    <OutlookCard runs={runs} today={today} />
                    <RequiredDistributionNotice standing={standing} />
                    {isWide && <ComingUpCard runs={runs} today={today} />}
                </>
            }
            right={PLAN_KINDS.map(renderGroup)}
        />
    );
}
