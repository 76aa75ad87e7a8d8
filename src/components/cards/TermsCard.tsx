import type { ReactElement, ReactNode } from "react";
import type { ConsentText } from "../../../rules/consents";
import { themedStyles } from "../../styles/themedStyles";
import Divider from "../layout/Divider";
import AppText from "../text/AppText";
import Card from "./Card";

interface TermsCardProps {
    terms: ConsentText;
    /** The checkbox, where the terms are agreed to by one. */
    children?: ReactNode;
}

export default function TermsCard({ terms, children }: TermsCardProps): ReactElement {
    const styles = useStyles();

    return (
        <Card style={styles.outlined}>
            <AppText variant="row" heading={2}>
                {terms.title}
            </AppText>
            {terms.paragraphs.map((paragraph) => (
                <AppText key={paragraph} variant="label" color="muted">
                    {paragraph}
                </AppText>
            ))}
            {children && <Divider />}
            {children}
        </Card>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    // In a sheet, a card is the color of its ground.
    outlined: { borderWidth: 1, borderColor: colors.rule },
}));
