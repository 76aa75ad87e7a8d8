import { type ComponentType, type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";
import { ignoreFailure } from "../../utils/ignoreFailure";
import type { Drawing } from "./drawing";
import type { PlotProps } from "./Plot";
import { loadPlots } from "./plots";

interface PlotAreaProps {
    drawing: Drawing;
    height: number;
}

/** Keeps a chart's place on the page, and draws it once the chart library has loaded. */
export default function PlotArea({ drawing, height }: PlotAreaProps): ReactElement {
    const [width, setWidth] = useState(0);
    const [library, setLibrary] = useState<{ default: ComponentType<PlotProps> } | null>(null);

    const hasRoom = width > 0;

    useEffect(() => {
        // If it cannot be fetched, the figures around the chart still stand.
        if (hasRoom) loadPlots().then(setLibrary, ignoreFailure);
    }, [hasRoom]);

    return (
        <View
            aria-hidden
            style={{ height, overflow: "hidden", pointerEvents: "none" }}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
            {library && hasRoom && (
                <library.default drawing={drawing} width={width} height={height} />
            )}
        </View>
    );
}
