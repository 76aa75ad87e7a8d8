// How much room the window leaves at the phone's text size.

import { useWindowDimensions } from "react-native";

const VERY_LARGE_TEXT = 1.6;
const SHORT_BELOW = 440;

/** Text this large needs the room more than a decoration does. */
export function useIsTextVeryLarge(): boolean {
    return useWindowDimensions().fontScale >= VERY_LARGE_TEXT;
}

/** So few lines fit that a pinned footer could crowd out the rest, or run off the screen. */
export function useIsShort(): boolean {
    const { height, fontScale } = useWindowDimensions();
    return height / fontScale < SHORT_BELOW;
}
