import { StyleSheet, type TextStyle } from "react-native";
import { fonts } from "../theme/fonts";

function face(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
    return { fontFamily, fontSize, lineHeight };
}

export const textStyles = StyleSheet.create({
    amount: face(fonts.figure, 40, 48),
    figure: face(fonts.figure, 26, 32),
    title: face(fonts.bold, 26, 32),
    heading: face(fonts.bold, 20, 26),
    section: face(fonts.bold, 18, 24),
    row: face(fonts.semibold, 16, 22),
    item: face(fonts.medium, 15, 20),
    body: face(fonts.regular, 14, 20),
    strong: face(fonts.semibold, 14, 20),
    label: face(fonts.regular, 13, 18),
    caption: face(fonts.regular, 12, 16),
    overline: { ...face(fonts.semibold, 12, 16), letterSpacing: 0.4, textTransform: "uppercase" },
});

export type TextVariant = keyof typeof textStyles;

/** As on the phones' own screens, large type grows less: to about the size of doubled body text. */
export const LARGEST_SCALES: Partial<Record<TextVariant, number>> = {
    figure: 1.3,
    title: 1.2,
    heading: 1.4,
    section: 1.6,
    row: 1.75,
};

/** For figures that line up in a column. Inter widens hyphens too, so prose goes without. */
export const tabularFigures: TextStyle = { fontVariant: ["tabular-nums"] };
