import { Fragment, type ReactElement } from "react";
import type { Plan } from "../../../contract/plans";
import type { Day } from "../../../rules/days";
import { formatSignedDollars } from "../../../rules/format";
import type { Run } from "../../../rules/planForecast";
import Card from "../../components/cards/Card";
import Divider from "../../components/layout/Divider";
import Row from "../../components/layout/Row";
import Section from "../../components/layout/Section";
import RowWords from "../../components/rows/RowWords";
import AppText from "../../components/text/AppText";
import { MARKET_CLOSED, runDayWords } from "./planWords";

const RUNS_SHOWN = 5;

interface ComingUpCardProps {
    runs: readonly Run<Plan>[];
    today: Day;
}

export default function ComingUpCard({ runs, today }: ComingUpCardProps): ReactElement | null {
    if (runs.length === 0) return null;
    return (
        <Section title="Coming up">
            <Card>
                {runs.slice(0, RUNS_SHOWN).map(({ plan: { id, kind, amount, fundName }, date }) => (
                    <Fragment key={`${id} ${date}`}>
                        <Row>
                            <RowWords title={runDayWords(date, today)} subtitle={fundName}>
                                <AppText variant="row" align="right">
                                    {formatSignedDollars(kind === "aip" ? amount : `-${amount}`)}
                                </AppText>
                            </RowWords>
                        </Row>
                        <Divider />
                    </Fragment>
                ))}
                <AppText variant="caption" color="muted">
                    {MARKET_CLOSED}
                </AppText>
            </Card>
        </Section>
    );
}
