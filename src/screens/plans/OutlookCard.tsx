import type { ReactElement } from "react";
import type { Plan } from "../../../contract/plans";
import type { Day } from "../../../rules/days";
import { formatRoundDollars } from "../../../rules/format";
import type { Run } from "../../../rules/planForecast";
import Card from "../../components/cards/Card";
import FigureTiles from "../../components/cards/FigureTiles";
import MonthBars from "../../components/charts/MonthBars";
import Stack from "../../components/layout/Stack";
import AppText from "../../components/text/AppText";
import { planOutlook } from "./planOutlook";
import { KIND_LOOKS } from "./planWords";

interface OutlookCardProps {
    runs: readonly Run<Plan>[];
    today: Day;
}

export default function OutlookCard({ runs, today }: OutlookCardProps): ReactElement {
    const outlook = planOutlook(runs, today);
    const flows = outlook.flows.map(({ kind, amounts, total }) => ({
        name: KIND_LOOKS[kind].flow,
        tone: KIND_LOOKS[kind].tone,
        amounts,
        value: formatRoundDollars(total),
    }));
    const [first, second] = flows;
    const headline = first ? `${first.value} ${first.name.toLowerCase()}` : "Nothing scheduled";

    return (
        <Card>
            <Stack gap="xs">
                <AppText variant="label" color="muted" heading={2}>
                    Next 12 months
                </AppText>
                {!second && <AppText variant="figure">{headline}</AppText>}
            </Stack>
            {second && (
                <FigureTiles figures={flows.map((flow) => ({ ...flow, label: flow.name }))} />
            )}
            {first && <MonthBars months={outlook.months} flows={flows} />}
        </Card>
    );
}
