import { type ReactElement, useState } from "react";
import { Platform, ScrollView, type ScrollViewProps } from "react-native";

/** A scroll view that takes taps with a phone's keyboard up, and arrow keys in a browser. */
export default function Scroller(scrollProps: ScrollViewProps): ReactElement {
    const [frameHeight, setFrameHeight] = useState(0);
    const [contentHeight, setContentHeight] = useState(0);
    const isTabStop = Platform.OS === "web" && contentHeight > frameHeight + 1;

    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            tabIndex={isTabStop ? 0 : undefined}
            onLayout={(event) => setFrameHeight(event.nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            {...scrollProps}
        />
    );
}
