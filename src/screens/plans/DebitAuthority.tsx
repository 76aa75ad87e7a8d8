import type { ReactElement } from "react";
import { CONSENTS } from "../../../rules/consents";
import TermsCard from "../../components/cards/TermsCard";
import AppText from "../../components/text/AppText";

export default function DebitAuthority(): ReactElement {
    return (
        <TermsCard terms={CONSENTS.plan_debits}>
            <AppText variant="strong">{CONSENTS.plan_debits.agreement}</AppText>
        </TermsCard>
    );
}
