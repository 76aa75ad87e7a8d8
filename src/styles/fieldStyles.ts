import { fonts } from "../theme/fonts";
import { themedStyles } from "./themedStyles";

export const useFieldStyles = themedStyles(({ colors, spacing }) => ({
    // The frame around an input shows its focus, in place of the browser's ring.
    input: {
        flex: 1,
        minWidth: 0,
        alignSelf: "stretch",
        paddingHorizontal: 0,
        paddingVertical: spacing.s,
        fontFamily: fonts.regular,
        fontSize: 16,
        color: colors.ink,
        outlineStyle: "solid",
        outlineWidth: 0,
    },
    shownValue: { flex: 1, paddingVertical: spacing.m, fontSize: 16, lineHeight: 22 },
}));
