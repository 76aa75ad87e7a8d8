import { type ReactElement, useMemo, useState } from "react";
import { View } from "react-native";
import type { Day } from "../../../rules/days";
import { formatDay } from "../../../rules/format";
import { useIsWide } from "../../styles/layout";
import Row from "../layout/Row";
import Stack from "../layout/Stack";
import AppText from "../text/AppText";
import ChartKey from "./ChartKey";
import ChartReader from "./ChartReader";
import { shareOf } from "./drawing";
import PlotArea from "./PlotArea";
import { timeDrawing, type TimeLine } from "./timeDrawing";

interface TimeChartProps {
    label: string;
    days: readonly Day[];
    lines: readonly TimeLine[];
    format: (value: string) => string;
}

/** Dollars over time. The key under it gives the figures of the day being read, or of the last. */
export default function TimeChart({ label, days, lines, format }: TimeChartProps): ReactElement {
    const height = useIsWide() ? 160 : 120;
    const [readDay, setReadDay] = useState<Day>();
    const drawing = useMemo(() => timeDrawing(days, lines), [days, lines]);
    const firstDay = days[0];
    const lastDay = days.at(-1);

    if (!firstDay || !lastDay || firstDay === lastDay) {
        return (
            <View style={{ height, justifyContent: "center" }}>
                <AppText color="muted" align="center">
                    The chart starts after two days of prices.
                </AppText>
            </View>
        );
    }

    const { domain, series, scale } = drawing;
    const leftMargin = scale?.margin ?? 0;
    const isReading = readDay !== undefined && days.includes(readDay);
    const shownDay = isReading ? readDay : lastDay;
    const index = days.indexOf(shownDay);
    const figures = lines.map((line) => ({ ...line, figure: format(line.values[index] ?? "0") }));
    const spots = (series[0]?.points ?? []).map(({ x, y }) => ({
        across: shareOf(x, domain.x),
        up: shareOf(y, domain.y),
    }));
    const spokenFigures = figures.map(({ name, figure }) => `${name} ${figure}`).join("; ");

    return (
        <Stack gap="s">
            <ChartReader
                label={label}
                spots={spots}
                index={isReading ? index : null}
                spokenValue={`${formatDay(shownDay)}: ${spokenFigures}`}
                leftMargin={leftMargin}
                onRead={(read) => setReadDay(read === null ? undefined : days[read])}
            >
                <PlotArea drawing={drawing} height={height} />
            </ChartReader>
            <View style={{ marginLeft: leftMargin }}>
                {isReading ? (
                    <AppText variant="overline" align="center">
                        {formatDay(shownDay)}
                    </AppText>
                ) : (
                    <Row spread>
                        <AppText variant="caption" color="muted">
                            {formatDay(firstDay)}
                        </AppText>
                        <AppText variant="caption" color="muted" align="right">
                            {formatDay(lastDay)}
                        </AppText>
                    </Row>
                )}
            </View>
            <ChartKey lines={figures} textColor={isReading ? "ink" : "muted"} />
        </Stack>
    );
}
