import type { ReactElement } from "react";
import type { BankLink } from "../../../contract/banks";
import type { Fund } from "../../../contract/funds";
import { CONSENTS } from "../../../rules/consents";
import { REGISTRATION_NAMES } from "../../../rules/terms";
import Button from "../../components/buttons/Button";
import Card from "../../components/cards/Card";
import TermsCard from "../../components/cards/TermsCard";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { bankLine } from "../trade/receiptLines";
import ReviewReceipt from "../trade/ReviewReceipt";
import type { ReviewedApplication } from "./useApplication";

interface ReviewStepProps {
    reviewed: ReviewedApplication;
    fund: Fund | undefined;
    banks: readonly BankLink[];
}

export default function ReviewStep({ reviewed, fund, banks }: ReviewStepProps): ReactElement {
    const navigation = useAppNavigation();
    const { registration, coOwner, contribution, amount, fundId, bankLinkId } = reviewed.draft;
    const bank = banks.find(({ id }) => id === bankLinkId);
    const partyLines = [
        { label: "Account type", value: REGISTRATION_NAMES[registration] },
        coOwner && { label: "Co-owner", value: coOwner.name },

        bank && bankLine("buy", bank.last4),
    ];

    return (
        <>
            <Card>
                <ReviewReceipt
                    draft={{ type: "buy", amount, contribution }}
                    registration={registration}
                    review={reviewed.review}
                    caption={fund?.name ?? ""}
                    partyLines={partyLines}
                />
            </Card>
            <TermsCard terms={CONSENTS.account_opening}>
                <Button
                    kind="link"
                    label="Read about this fund"
                    onPress={() => navigation.navigate("Fund", { fundId })}
                />
            </TermsCard>
        </>
    );
}
