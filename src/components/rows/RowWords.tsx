import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { themedStyles } from "../../styles/themedStyles";
import AppText from "../text/AppText";
import SecondLine from "../text/SecondLine";

const LEAST_TITLE_WIDTH = 100;
const CHARACTER_WIDTH = 10;

/** Enough for the longest word, which may be an amount. */
function leastWidthOf(title: string): number {
    const longest = Math.max(...title.split(/[ -]/).map((word) => word.length));
    return Math.max(LEAST_TITLE_WIDTH, longest * CHARACTER_WIDTH);
}

interface RowWordsProps {
    title: string;
    subtitle?: string;
    /** Figures for the right-hand end. They drop under the title rather than squeeze it. */
    children?: ReactNode;
}

export default function RowWords({ title, subtitle, children }: RowWordsProps): ReactElement {
    const styles = useStyles();
    const { fontScale } = useWindowDimensions();

    return (
        <View style={styles.words}>
            <View style={[styles.titles, { flexBasis: leastWidthOf(title) * fontScale }]}>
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
