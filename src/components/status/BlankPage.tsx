import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "../../styles/themedStyles";

interface BlankPageProps {
    children?: ReactNode;
}

/** The whole window, for when there is no screen to show yet. */
export default function BlankPage({ children }: BlankPageProps): ReactElement {
    const styles = useStyles();

    return (
        <View role="main" style={styles.page}>
            {children}
        </View>
    );
}

const useStyles = themedStyles(({ colors, spacing }) => ({
    page: {
        flex: 1,
        alignItems: "center",
        justifyContent: "center",
        padding: spacing.gutter,
        backgroundColor: colors.page,
    },
}));
