import { type ReactElement, useEffect } from "react";
import { Keyboard, Platform, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { themedStyles } from "../../styles/themedStyles";
import Sheet from "../overlays/Sheet";
import SheetPanel, { type SheetPanelProps } from "../overlays/SheetPanel";

/** A sheet that opens even over another one, where iOS would refuse to show a second modal. */
export default function UrgentSheet(panel: SheetPanelProps): ReactElement {
    const styles = useStyles();

    useEffect(() => {
        if (Platform.OS === "ios") Keyboard.dismiss();
    }, []);

    if (Platform.OS !== "ios") return <Sheet visible {...panel} />;
    return (
        <FullWindowOverlay>
            <View accessibilityViewIsModal style={styles.scrim}>
                <SheetPanel {...panel} />
            </View>
        </FullWindowOverlay>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    scrim: {
        flex: 1,
        alignItems: "center",
        justifyContent: "flex-end",
        backgroundColor: colors.scrim,
    },
}));
