import type { ReactElement, ReactNode } from "react";
import { AGREEMENT_NEEDED, CONSENTS } from "../../../rules/consents";
import TermsCard from "../../components/cards/TermsCard";
import Checkbox from "../../components/choices/Checkbox";
import type { Signature } from "./useSignature";

interface AccountAgreementProps {
    signature: Signature;
    children: ReactNode;
}

/** The box to sign is under the terms, so it cannot be ticked with them out of sight. */
export default function AccountAgreement({
    signature,
    children,
}: AccountAgreementProps): ReactElement {
    const { isSigned, timesMissed, sign } = signature;

    return (
        <TermsCard terms={CONSENTS.account_opening}>
            {children}
            <Checkbox
                // A new error each time, which scrolls into sight and is spoken again.
                key={timesMissed}
                label={CONSENTS.account_opening.agreement}
                value={isSigned}
                onChange={sign}
                error={timesMissed > 0 && !isSigned ? AGREEMENT_NEEDED : undefined}
            />
        </TermsCard>
    );
}
