import type { ReactElement, ReactNode } from "react";
import type { ConsentText } from "../../../rules/consents";
import Divider from "../layout/Divider";
import AppText from "../text/AppText";
import Card from "./Card";

interface TermsCardProps {
    terms: ConsentText;
    /** How the terms are agreed to: a checkbox, or a sentence about the button. */
    children: ReactNode;
}

export default function TermsCard({ terms, children }: TermsCardProps): ReactElement {
    return (
        <Card>
            <AppText variant="row" heading={2}>
                {terms.title}
            </AppText>
            {terms.paragraphs.map((paragraph) => (
                <AppText key={paragraph} variant="label" color="muted">
                    {paragraph}
                </AppText>
            ))}
            <Divider />
            {children}
        </Card>
    );
}
