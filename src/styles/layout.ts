import { useWindowDimensions } from "react-native";

const WIDE_FROM = 900;

export const PAGE_WIDTH = 1160;
export const FORM_WIDTH = 640;

/** Wide windows get the side rail, columns, tables and centered dialogs. */
export function useIsWide(): boolean {
    return useWindowDimensions().width >= WIDE_FROM;
}
