import { type ReactElement, useCallback, useRef, useState } from "react";
import { Platform, ScrollView, type ScrollViewProps, type View } from "react-native";
import { useTheme } from "../../theme/themeContext";
import { RevealContext } from "./useReveal";

// A revealed message brings the field above it into sight as well.
const ROOM_ABOVE = 100;
const ROOM_BELOW = 16;

interface ScrollerProps extends ScrollViewProps {
    /** Draws a rule along the bottom while the content overflows, to show that there is more. */
    showsEdge?: boolean;
}

/** A scroll view that takes taps with a phone's keyboard up, and arrow keys in a browser. */
export default function Scroller({
    showsEdge,
    style,
    ...scrollProps
}: ScrollerProps): ReactElement {
    const { colors } = useTheme();
    const scrollView = useRef<ScrollView>(null);
    const offset = useRef(0);
    const isRevealing = useRef(false);
    const [frameHeight, setFrameHeight] = useState(0);
    const [contentHeight, setContentHeight] = useState(0);
    const overflows = contentHeight > frameHeight + 1;
    const edge = {
        borderBottomWidth: 1,
        borderBottomColor: overflows ? colors.rule : "transparent",
    };

    // Of several messages that appear together, the first wins.
    const reveal = useCallback((view: View) => {
        if (isRevealing.current) return;
        isRevealing.current = true;
        queueMicrotask(() => (isRevealing.current = false));

        scrollView.current
            ?.getNativeScrollRef()
            ?.measureInWindow((_x, frameTop, _width, frameSize) => {
                view.measureInWindow((_left, top, _across, height) => {
                    const hiddenAbove = Math.min(top - ROOM_ABOVE - frameTop, 0);
                    const hiddenBelow = Math.max(
                        top + height + ROOM_BELOW - frameTop - frameSize,
                        0,
                    );
                    const shift = hiddenAbove || hiddenBelow;
                    if (shift)
                        scrollView.current?.scrollTo({
                            y: offset.current + shift,
                            animated: false,
                        });
                });
            });
    }, []);

    return (
        <RevealContext value={reveal}>
            <ScrollView
                ref={scrollView}
                keyboardShouldPersistTaps="handled"
                style={[style, showsEdge && edge]}
                tabIndex={Platform.OS === "web" && overflows ? 0 : undefined}
                scrollEventThrottle={16}
                onScroll={(event) => (offset.current = event.nativeEvent.contentOffset.y)}
                onLayout={(event) => setFrameHeight(event.nativeEvent.layout.height)}
                onContentSizeChange={(_width, height) => setContentHeight(height)}
                {...scrollProps}
            />
        </RevealContext>
    );
}
