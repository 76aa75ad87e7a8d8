import { useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";

// Outfit's widest digit, as a share of the font size.
const CHARACTER_EMS = 0.66;

interface FittedSize {
    /** Already scaled by the phone's text size, so the text must not scale again. */
    fontSize: number;
    onLayout: (event: LayoutChangeEvent) => void;
}

/** `adjustsFontSizeToFit` does nothing in browsers or in text fields, so figures are fitted here. */
export function useFittedSize(text: string, wantedSize: number): FittedSize {
    const { fontScale } = useWindowDimensions();
    const [width, setWidth] = useState(0);
    const largestFit = width > 0 ? width / (text.length * CHARACTER_EMS) : wantedSize;

    return {
        fontSize: Math.floor(Math.min(wantedSize * fontScale, largestFit)),
        onLayout: (event) => setWidth(event.nativeEvent.layout.width),
    };
}
