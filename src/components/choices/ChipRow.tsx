import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

export default function ChipRow(viewProps: Omit<ViewProps, "style">): ReactElement {
    return <View style={styles.row} {...viewProps} />;
}

const styles = StyleSheet.create({
    row: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
});
