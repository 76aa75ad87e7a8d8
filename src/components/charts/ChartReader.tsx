import { type ReactElement, type ReactNode, useState } from "react";
import { type GestureResponderEvent, View } from "react-native";
import { themedStyles } from "../../styles/themedStyles";
import { keyProps } from "../../utils/keyProps";

// A screen reader's swipe, or Page Up and Down, crosses a chart in about this many steps.
const STRIDES = 12;

/** A place on the chart, as shares of its width and height from the bottom left. */
interface Spot {
    across: number;
    up: number;
}

interface ChartReaderProps {
    label: string;
    spots: readonly Spot[];
    /** The spot being read, or null when the chart is at rest. */
    index: number | null;
    spokenValue: string;
    leftMargin: number;
    onRead: (index: number | null) => void;
    children: ReactNode;
}

/** Lets a chart be read point by point: by touch, hover, arrow keys or a screen reader's swipes. */
export default function ChartReader({
    label,
    spots,
    index,
    spokenValue,
    leftMargin,
    onRead,
    children,
}: ChartReaderProps): ReactElement {
    const styles = useStyles();
    const [width, setWidth] = useState(1);
    const last = spots.length - 1;
    const stride = Math.ceil(spots.length / STRIDES);
    const marked = index === null ? undefined : spots[index];

    function move(steps: number): void {
        onRead(Math.min(Math.max((index ?? last) + steps, 0), last));
    }

    function readAt(x: number): void {
        const distances = spots.map(({ across }) => Math.abs(across - x / width));
        onRead(distances.indexOf(Math.min(...distances)));
    }

    function readTouch(event: GestureResponderEvent): void {
        readAt(event.nativeEvent.locationX);
    }

    return (
        <View>
            {children}
            <View
                accessible
                role="slider"
                tabIndex={0}
                aria-label={label}
                aria-valuemin={0}
                aria-valuemax={last}
                aria-valuenow={index ?? last}
                aria-valuetext={spokenValue}
                accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
                onAccessibilityAction={({ nativeEvent }) =>
                    move(nativeEvent.actionName === "increment" ? stride : -stride)
                }
                {...keyProps({
                    ArrowLeft: () => move(-1),
                    ArrowRight: () => move(1),
                    PageDown: () => move(-stride),
                    PageUp: () => move(stride),
                    Home: () => onRead(0),
                    End: () => onRead(last),
                })}
                onBlur={() => onRead(null)}
                onPointerMove={(event) => readAt(event.nativeEvent.offsetX)}
                onPointerLeave={() => onRead(null)}
                onStartShouldSetResponder={() => true}
                onResponderGrant={readTouch}
                onResponderMove={readTouch}
                onResponderTerminate={() => onRead(null)}
                onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
                style={[styles.surface, { left: leftMargin }]}
            >
                {marked && (
                    <View style={[styles.marker, { left: `${marked.across * 100}%` }]}>
                        <View style={[styles.dot, { bottom: `${marked.up * 100}%` }]} />
                    </View>
                )}
            </View>
        </View>
    );
}

const useStyles = themedStyles(({ colors, graphics }) => ({
    surface: { position: "absolute", top: 0, right: 0, bottom: 0, outlineColor: colors.indigo },
    marker: {
        position: "absolute",
        top: 0,
        bottom: 0,
        width: 1,
        backgroundColor: colors.outline,
        pointerEvents: "none",
    },
    dot: {
        position: "absolute",
        left: -5.5,
        width: 12,
        height: 12,
        marginBottom: -6,
        borderRadius: 6,
        borderWidth: 2,
        borderColor: colors.card,
        backgroundColor: graphics.indigo,
    },
}));
