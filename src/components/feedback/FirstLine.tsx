import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { textStyles, type TextVariant } from "../../styles/textStyles";

interface FirstLineProps {
    /** The style of the text that it sits beside. */
    of: TextVariant;
    children: ReactNode;
}

/** Keeps a mark level with the first line of the text beside it, at any text size. */
export default function FirstLine({ of, children }: FirstLineProps): ReactElement {
    const height = (textStyles[of].lineHeight ?? 0) * useWindowDimensions().fontScale;
    return <View style={{ height, justifyContent: "center" }}>{children}</View>;
}
