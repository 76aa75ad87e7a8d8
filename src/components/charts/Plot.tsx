import { memo, type ReactElement } from "react";
import Svg, { G } from "react-native-svg";
import { fonts } from "../../theme/fonts";
import { useTheme } from "../../theme/themeContext";
import type { Drawing, Series } from "./drawing";
import { VictoryArea, VictoryAxis, VictoryBar, VictoryLine } from "./victory";

const WIDEST_BAR = 28;

export interface PlotProps {
    drawing: Drawing;
    width: number;
    height: number;
}

function Plot({ drawing: { series, domain, scale }, width, height }: PlotProps): ReactElement {
    const { colors } = useTheme();
    const padding = { top: 0, right: 0, bottom: 0, left: scale?.margin ?? 0 };
    const frame = { standalone: false, groupComponent: <G />, width, height, domain, padding };

    function renderSeries({ shape, color, points, barWidth = 1 }: Series): ReactElement {
        const key = `${shape} ${color}`;
        const stroke = { stroke: color, strokeWidth: 2, strokeLinejoin: "round" };

        if (shape === "steps") {
            return (
                <VictoryLine
                    key={key}
                    {...frame}
                    data={points}
                    interpolation="stepAfter"
                    style={{ data: { ...stroke, strokeDasharray: "5,4" } }}
                />
            );
        }
        if (shape === "bars") {
            const pixels = Math.min((barWidth * width) / (domain.x[1] - domain.x[0]), WIDEST_BAR);
            const radius = Math.min(pixels / 2, 5);
            return (
                <VictoryBar
                    key={key}
                    {...frame}
                    data={points}
                    barWidth={pixels}
                    cornerRadius={{ top: radius, bottom: radius }}
                    style={{ data: { fill: color } }}
                />
            );
        }
        return (
            <G key={key}>
                <VictoryArea
                    {...frame}
                    data={points}
                    y0={() => domain.y[0]}
                    style={{ data: { fill: color, fillOpacity: 0.14, stroke: "none" } }}
                />
                <VictoryLine {...frame} data={points} style={{ data: stroke }} />
            </G>
        );
    }

    return (
        <Svg width={width} height={height}>
            {scale && (
                <VictoryAxis
                    {...frame}
                    dependentAxis
                    crossAxis={false}
                    offsetX={scale.margin}
                    tickCount={3}
                    tickFormat={scale.label}
                    style={{
                        axis: { stroke: "none" },
                        grid: { stroke: colors.rule },
                        tickLabels: {
                            fill: colors.muted,
                            fontFamily: fonts.regular,
                            fontSize: 11,
                            padding: 6,
                        },
                    }}
                />
            )}
            {series.map(renderSeries)}
        </Svg>
    );
}

// Reading a chart moves a marker over it many times a second, with no need to draw it again.
export default memo(Plot);
