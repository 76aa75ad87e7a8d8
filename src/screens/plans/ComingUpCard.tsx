import type { ReactElement } from "react";
import type { Plan } from "../../../contract/plans";
import type { Day } from "../../../rules/days";
import { formatSignedDollars } from "../../../rules/format";
import Card from "../../components/cards/Card";
import Section from "../../components/layout/Section";
import Table, { type Column } from "../../components/layout/Table";
import AppText from "../../components/text/AppText";
import { type UpcomingRun, upcomingRuns } from "./planOutlook";
import { MARKET_CLOSED, runDayWords } from "./planWords";

const RUNS_SHOWN = 6;

interface ComingUpCardProps {
    plans: readonly Plan[];
    today: Day;
}

export default function ComingUpCard({ plans, today }: ComingUpCardProps): ReactElement | null {
    const runs = upcomingRuns(plans, today).slice(0, RUNS_SHOWN);
    const columns: Column<UpcomingRun>[] = [
        { title: "Date", cell: ({ date }) => runDayWords(date, today) },
        { title: "Fund", flex: 2, align: "left", cell: ({ plan }) => plan.fundName },
        {
            title: "Amount",
            cell: ({ plan }) =>
                formatSignedDollars(plan.kind === "aip" ? plan.amount : `-${plan.amount}`),
        },
    ];

    if (runs.length === 0) return null;
    return (
        <Section title="Coming up">
            <Card>
                <Table
                    label="Coming up"
                    columns={columns}
                    rows={runs}
                    keyOf={({ plan, date }) => `${plan.id} ${date}`}
                />
                <AppText variant="caption" color="muted">
                    {MARKET_CLOSED}
                </AppText>
            </Card>
        </Section>
    );
}
