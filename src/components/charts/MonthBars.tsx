import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Day } from "../../../rules/days";
import { formatRoundDollars, monthName } from "../../../rules/format";
import type { Dollars } from "../../../rules/money";
import { useIsWide } from "../../styles/layout";
import type { Tone } from "../../theme/theme";
import { useTheme } from "../../theme/themeContext";
import AppText from "../text/AppText";
import type { Series } from "./drawing";
import PlotArea from "./PlotArea";

const GROUP_WIDTH = 0.72;
// Any shorter, and a bar's rounded ends would cross.
const SHORTEST_BAR = 10;

interface MonthlyFlow {
    name: string;
    tone: Tone;
    /** One for each month. */
    amounts: readonly Dollars[];
}

interface MonthBarsProps {
    /** A day in each month. */
    months: readonly Day[];
    flows: readonly MonthlyFlow[];
}

export default function MonthBars({ months, flows }: MonthBarsProps): ReactElement {
    const { graphics } = useTheme();
    const height = useIsWide() ? 120 : 72;
    const greatest = Math.max(1, ...flows.flatMap(({ amounts }) => amounts.map(Number)));
    const slotWidth = GROUP_WIDTH / flows.length;

    function barsOf({ tone, amounts }: MonthlyFlow, slot: number): Series {
        const shift = (slot + 0.5) * slotWidth - GROUP_WIDTH / 2;
        const points = amounts
            .map((amount, month) => ({ x: month + shift, y: Number(amount) }))
            .filter(({ y }) => y > 0)
            .map(({ x, y }) => ({ x, y: Math.max(y, (greatest * SHORTEST_BAR) / height) }));
        return { shape: "bars", color: graphics[tone], points, barWidth: slotWidth * 0.92 };
    }

    function describeMonth(month: Day, index: number): string {
        const figures = flows.map(
            ({ name, amounts }) =>
                `${formatRoundDollars(amounts[index] ?? 0)} ${name.toLowerCase()}`,
        );
        return `${monthName(month)}: ${figures.join(", ")}.`;
    }

    return (
        <View accessible role="img" aria-label={months.map(describeMonth).join(" ")}>
            <PlotArea
                height={height}
                drawing={{
                    series: flows.map(barsOf),
                    domain: { x: [-0.5, months.length - 0.5], y: [0, greatest] },
                }}
            />
            <View style={styles.initials}>
                {months.map((month) => (
                    <AppText
                        key={month}
                        variant="caption"
                        color="muted"
                        align="center"
                        maxFontSizeMultiplier={1.5}
                        style={styles.initial}
                    >
                        {monthName(month).charAt(0)}
                    </AppText>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    initials: { flexDirection: "row", marginTop: 6 },
    initial: { flex: 1 },
});
