import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Line } from "react-native-svg";
import Row from "../layout/Row";
import AppText, { type TextColor } from "../text/AppText";
import type { TimeLine } from "./timeDrawing";

interface ChartKeyProps {
    lines: readonly (TimeLine & { figure: string })[];
    textColor: TextColor;
}

export default function ChartKey({ lines, textColor }: ChartKeyProps): ReactElement {
    return (
        <Row gap="m" wrap>
            {lines.map(({ name, shape, color, figure }) => (
                <Row key={name} gap="xs">
                    <View aria-hidden>
                        <Svg width={12} height={4}>
                            <Line
                                x2={12}
                                y1={2}
                                y2={2}
                                stroke={color}
                                strokeWidth={3}
                                strokeDasharray={shape === "steps" ? "5,2" : undefined}
                            />
                        </Svg>
                    </View>
                    <AppText variant="caption" color={textColor}>{`${name} ${figure}`}</AppText>
                </Row>
            ))}
        </Row>
    );
}
