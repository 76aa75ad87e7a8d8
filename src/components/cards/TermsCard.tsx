import type { ReactElement, ReactNode } from "react";
import type { ConsentText } from "../../../rules/consents";
import Divider from "../layout/Divider";
import AppText from "../text/AppText";
import Card from "./Card";

interface TermsCardProps {
    terms: ConsentText;
    /** The checkbox, where the terms are agreed to by one. */
    children?: ReactNode;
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
            {children && <Divider />}
            {children}
        </Card>
    );
}
