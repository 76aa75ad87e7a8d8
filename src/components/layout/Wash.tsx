import type { ReactElement } from "react";
import { View } from "react-native";
import { themedStyles } from "../../styles/themedStyles";

interface WashProps {
    height?: number | "100%";
}

/** The tint behind the top of a page. */
export default function Wash({ height = 240 }: WashProps): ReactElement {
    const styles = useStyles();
    return <View style={[styles.wash, { height }]} />;
}

const useStyles = themedStyles((theme) => ({
    wash: {
        position: "absolute",
        top: 0,
        left: 0,
        right: 0,
        backgroundColor: theme.colors.wash,
        borderBottomLeftRadius: theme.radii.wash,
        borderBottomRightRadius: theme.radii.wash,
    },
}));
