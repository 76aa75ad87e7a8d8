import { fonts } from "../theme/fonts";
import { themedStyles } from "./themedStyles";

export const useFieldStyles = themedStyles(({ colors }) => ({
    // The frame around an input shows its focus, in place of the browser's ring.
    input: {
        flex: 1,
        minWidth: 0,
        alignSelf: "stretch",
        padding: 0,
        fontFamily: fonts.regular,
        fontSize: 16,
        color: colors.ink,
        outlineStyle: "solid",
        outlineWidth: 0,
    },
    shownValue: { flex: 1, paddingVertical: 12, fontSize: 16, lineHeight: 22 },
}));
