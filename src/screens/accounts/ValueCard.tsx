import type { ReactElement } from "react";
import { View } from "react-native";
import { formatDollars } from "../../../rules/format";
import type { Dollars } from "../../../rules/money";
import GlassPill from "../../components/cards/GlassPill";
import GradientCard from "../../components/cards/GradientCard";
import Row from "../../components/layout/Row";
import AppText from "../../components/text/AppText";
import BigFigure from "../../components/text/BigFigure";
import { themedStyles } from "../../styles/themedStyles";

interface ValueCardProps {
    value: Dollars;
    caption: string;
    /** The bottom line, and the pill at its end. */
    footnote: string;
    badge?: string;
}

/** The navy card at the top of an account or a holding. */
export default function ValueCard({
    value,
    caption,
    footnote,
    badge,
}: ValueCardProps): ReactElement {
    const styles = useStyles();

    return (
        <GradientCard kind="navy">
            <BigFigure color="white" size={34}>
                {formatDollars(value)}
            </BigFigure>
            <AppText color="white" style={styles.caption}>
                {caption}
            </AppText>
            <View style={styles.foot}>
                <Row spread wrap>
                    <AppText color="white">{footnote}</AppText>
                    {badge ? <GlassPill label={badge} /> : null}
                </Row>
            </View>
        </GradientCard>
    );
}

const useStyles = themedStyles(({ spacing }) => ({
    caption: { opacity: 0.8 },
    foot: { minHeight: spacing.xl, justifyContent: "center", marginTop: spacing.m },
}));
