import type { ReactElement } from "react";
import type { Day } from "../../../rules/days";
import { formatNav } from "../../../rules/format";
import type { Nav } from "../../../rules/money";
import { useTheme } from "../../theme/themeContext";
import TimeChart from "./TimeChart";

interface NavChartProps {
    /** Oldest first. */
    points: readonly { date: Day; nav: Nav }[];
}

export default function NavChart({ points }: NavChartProps): ReactElement {
    const { graphics } = useTheme();
    const values = points.map(({ nav }) => nav);

    return (
        <TimeChart
            label="Price per share"
            days={points.map(({ date }) => date)}
            format={formatNav}
            lines={[{ name: "NAV", shape: "area", color: graphics.indigo, values }]}
        />
    );
}
