import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import AppText, { type TextColor } from "./AppText";
import { useFittedSize } from "./useFittedSize";

interface BigFigureProps {
    children: string;
    color?: TextColor;
    align?: "left" | "center";
    size?: number;
}

/** A large amount on one line, which shrinks rather than wrap or clip. */
export default function BigFigure({
    children,
    color,
    align,
    size = 40,
}: BigFigureProps): ReactElement {
    const { fontSize, onLayout } = useFittedSize(children, size);

    return (
        <View style={styles.line} onLayout={onLayout}>
            <AppText
                variant="amount"
                color={color}
                align={align}
                allowFontScaling={false}
                numberOfLines={1}
                style={{ fontSize, lineHeight: Math.max(fontSize, size) * 1.2 }}
            >
                {children}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { alignSelf: "stretch" },
});
