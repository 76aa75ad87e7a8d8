import { useWindowDimensions } from "react-native";

const WIDE_FROM = 900;
const CRAMPED_BELOW = 340;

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
