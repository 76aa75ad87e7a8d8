import type { ReactElement, ReactNode } from "react";
import { ScrollView } from "react-native";
import { themedStyles } from "../../styles/themedStyles";

interface BlankPageProps {
    children?: ReactNode;
}

/** The whole window, for when there is no screen to show yet. */
export default function BlankPage({ children }: BlankPageProps): ReactElement {
    const styles = useStyles();

    return (
        <ScrollView role="main" style={styles.page} contentContainerStyle={styles.centered}>
            {children}
        </ScrollView>
    );
}

const useStyles = themedStyles(({ colors, spacing }) => ({
    page: { backgroundColor: colors.page },
    centered: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        padding: spacing.gutter,
    },
}));
