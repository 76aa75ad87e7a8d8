import { useWindowDimensions } from "react-native";

const WIDE_FROM = 900;
const CRAMPED_BELOW = 340;
const SHORT_BELOW = 440;

export const PAGE_WIDTH = 1160;
export const FORM_WIDTH = 640;

/** The window's width as text meets it: twice the text size leaves half the room. */
export function useRoom(): number {
    const { width, fontScale } = useWindowDimensions();
    return width / Math.max(fontScale, 1);
}

/** Wide windows get the side rail, columns, tables and centered dialogs. */
export function useIsWide(): boolean {
    return useRoom() >= WIDE_FROM;
}

/** On the smallest phones, and with large text, words need the room more than decoration does. */
export function useIsCramped(): boolean {
    return useRoom() < CRAMPED_BELOW;
}

/** So few lines fit that pinned bars could crowd out the rest, or run off the screen. */
export function useIsShort(): boolean {
    const { height, fontScale } = useWindowDimensions();
    return height / fontScale < SHORT_BELOW;
}
