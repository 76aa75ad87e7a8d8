import { useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";

// Widths in Outfit, as shares of the font size.
const WIDEST_DIGIT_EMS = 0.68;
const PUNCTUATION_EMS = 0.32;

function emsOf(text: string): number {
    const digitCount = text.replace(/[,. ]/g, "").length;
    return digitCount * WIDEST_DIGIT_EMS + (text.length - digitCount) * PUNCTUATION_EMS;
}

interface FittedSize {
    /** Already scaled by the phone's text size, so the text must not scale again. */
    fontSize: number;
    onLayout: (event: LayoutChangeEvent) => void;
}

/** `adjustsFontSizeToFit` does nothing in browsers or in text fields, so figures are fitted here. */
export function useFittedSize(text: string, wantedSize: number): FittedSize {
    const { fontScale } = useWindowDimensions();
    const [width, setWidth] = useState(0);
    const largestFit = width > 0 ? width / emsOf(text) : wantedSize;

    return {
        fontSize: Math.floor(Math.min(wantedSize * fontScale, largestFit)),
        onLayout: (event) => setWidth(event.nativeEvent.layout.width),
    };
}
