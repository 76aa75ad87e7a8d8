import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { themedStyles } from "../../styles/themedStyles";
import AppText from "../text/AppText";
import SecondLine from "../text/SecondLine";
import { longestWordWidth } from "../text/wordWidth";

const LEAST_TITLE_WIDTH = 100;
const TITLE_SIZE = 16;

interface RowWordsProps {
    title: string;
    subtitle?: string;
    /** Figures for the right-hand end. They drop under the title rather than squeeze it. */
    children?: ReactNode;
}

export default function RowWords({ title, subtitle, children }: RowWordsProps): ReactElement {
    const styles = useStyles();
    const { fontScale } = useWindowDimensions();
    const leastWidth = Math.max(LEAST_TITLE_WIDTH, longestWordWidth(title, TITLE_SIZE));

    return (
        <View style={styles.words}>
            <View style={[styles.titles, { flexBasis: leastWidth * fontScale }]}>
                <AppText variant="row">{title}</AppText>
                <SecondLine>{subtitle}</SecondLine>
            </View>
            {children}
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    words: {
        flex: 1,
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        columnGap: theme.spacing.s,
        rowGap: theme.spacing.xs,
    },
    titles: { flexGrow: 1, flexShrink: 1 },
}));
