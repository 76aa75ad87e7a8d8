import { WHOLE_FONTS } from "./fonts";

/** The fonts that the first screen waits for. A phone has them whole, inside the app. */
export const FIRST_FONTS = WHOLE_FONTS;
