import type { ReactElement } from "react";
import type { Day } from "../../../rules/days";
import { formatDollars } from "../../../rules/format";
import type { Dollars } from "../../../rules/money";
import { useTheme } from "../../theme/themeContext";
import TimeChart from "./TimeChart";

// Amber's usual shade is too pale for a thin line on a white card.
const DEEP_AMBER = "#D97706";

interface GrowthChartProps {
    /** Oldest first. */
    points: readonly { date: Day; value: Dollars; netMoneyIn: Dollars }[];
}

/** Value against the money put in. The gap between the two lines is the earnings. */
export default function GrowthChart({ points }: GrowthChartProps): ReactElement {
    const { graphics } = useTheme();

    return (
        <TimeChart
            label="Value against money in"
            days={points.map(({ date }) => date)}
            format={formatDollars}
            lines={[
                {
                    name: "Value",
                    shape: "area",
                    color: graphics.indigo,
                    values: points.map(({ value }) => value),
                },
                {
                    name: "Money in, net",
                    shape: "steps",
                    color: DEEP_AMBER,
                    values: points.map(({ netMoneyIn }) => netMoneyIn),
                },
            ]}
        />
    );
}
