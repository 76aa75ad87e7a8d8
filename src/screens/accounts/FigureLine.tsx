import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import AppText from "../../components/text/AppText";
import SecondLine from "../../components/text/SecondLine";
import { themedStyles } from "../../styles/themedStyles";

interface FigureLineProps {
    title: string;
    subtitle: string;
    /** The figures at the right-hand end. */
    children: ReactNode;
}

/** What a table's row becomes on a phone: two lines of words beside its figures, under a rule. */
export default function FigureLine({ title, subtitle, children }: FigureLineProps): ReactElement {
    const styles = useStyles();

    return (
        <View style={styles.line}>
            <View style={styles.words}>
                <AppText variant="item">{title}</AppText>
                <SecondLine>{subtitle}</SecondLine>
            </View>
            <View style={styles.figures}>{children}</View>
        </View>
    );
}

const useStyles = themedStyles(({ colors, spacing }) => ({
    line: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        columnGap: spacing.s,
        paddingTop: spacing.m,
        borderTopWidth: 1,
        borderTopColor: colors.rule,
    },
    words: { flexGrow: 1, flexShrink: 1, flexBasis: "55%" },
    figures: { marginLeft: "auto" },
}));
