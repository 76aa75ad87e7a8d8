import Big from "big.js";
import { type ReactElement, useState } from "react";
import type { NavHistory } from "../../../contract/funds";
import type { ChartRange } from "../../../contract/performance";
import { formatDay, formatSignedPercent } from "../../../rules/format";
import { useNavHistory } from "../../api/queries";
import Card from "../../components/cards/Card";
import NavChart from "../../components/charts/NavChart";
import RangeChips from "../../components/charts/RangeChips";
import QueryState from "../../components/status/QueryState";
import AppText from "../../components/text/AppText";

function changeWords({ points }: NavHistory): string | undefined {
    const first = points[0];
    const last = points.at(-1);
    if (!first || !last || first === last) return undefined;
    const change = formatSignedPercent(new Big(last.nav).div(first.nav).minus(1));
    return `${change} since ${formatDay(first.date)}, in price alone. Dividends the fund paid are not counted.`;
}

interface NavHistoryCardProps {
    fundId: string;
}

export default function NavHistoryCard({ fundId }: NavHistoryCardProps): ReactElement {
    const [range, setRange] = useState<ChartRange>("1y");
    const history = useNavHistory(fundId, range);
    const change = history.data && changeWords(history.data);

    return (
        <Card>
            <RangeChips value={range} onChange={setRange} />
            <QueryState query={history}>{({ points }) => <NavChart points={points} />}</QueryState>
            {change !== undefined && (
                <AppText variant="label" color="muted">
                    {change}
                </AppText>
            )}
        </Card>
    );
}
