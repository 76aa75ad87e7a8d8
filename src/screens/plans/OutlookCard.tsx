import type { ReactElement } from "react";
import type { Plan } from "../../../contract/plans";
import type { Day } from "../../../rules/days";
import { formatRoundDollars } from "../../../rules/format";
import Card from "../../components/cards/Card";
import MonthBars from "../../components/charts/MonthBars";
import Stack from "../../components/layout/Stack";
import AppText from "../../components/text/AppText";
import { planOutlook } from "./planOutlook";
import { KIND_LOOKS } from "./planWords";

interface OutlookCardProps {
    plans: readonly Plan[];
    today: Day;
}

export default function OutlookCard({ plans, today }: OutlookCardProps): ReactElement {
    const outlook = planOutlook(plans, today);
    const flows = outlook.flows.map(({ kind, ...figures }) => ({
        ...figures,
        name: KIND_LOOKS[kind].flow,
        tone: KIND_LOOKS[kind].tone,
    }));

    return (
        <Card>
            <Stack gap="xs">
                <AppText variant="label" color="muted" heading={2}>
                    Next 12 months
                </AppText>
                {flows.map(({ name, tone, total }) => (
                    <AppText key={name} variant="figure" color={flows.length > 1 ? tone : "ink"}>
                        {formatRoundDollars(total)} {name}
                    </AppText>
                ))}
                {flows.length === 0 && <AppText variant="figure">Nothing scheduled</AppText>}
            </Stack>
            {flows.length > 0 && <MonthBars months={outlook.months} flows={flows} />}
        </Card>
    );
}
