import type { ReactElement } from "react";
import { View } from "react-native";
import { useTheme } from "../../theme/themeContext";
import { roomySpan } from "./drawing";
import PlotArea from "./PlotArea";

const HEIGHT = 56;

interface SparklineProps {
    values: readonly string[];
}

/** The white line along the foot of a gradient card. Its room is kept while values load. */
export default function Sparkline({ values }: SparklineProps): ReactElement {
    const { colors } = useTheme();
    const points = values.map((value, x) => ({ x, y: Number(value) }));

    if (points.length < 2) return <View style={{ height: HEIGHT }} />;
    return (
        <PlotArea
            height={HEIGHT}
            drawing={{
                series: [{ shape: "area", color: colors.white, points }],
                domain: { x: [0, points.length - 1], y: roomySpan(points.map(({ y }) => y)) },
            }}
        />
    );
}
