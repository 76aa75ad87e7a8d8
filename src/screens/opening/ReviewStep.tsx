import type { ReactElement } from "react";
import type { AccountDraft } from "../../../contract/accounts";
import type { BankLink } from "../../../contract/banks";
import type { Fund } from "../../../contract/funds";
import { CONSENTS } from "../../../rules/consents";
import { formatDay, masked } from "../../../rules/format";
import { REGISTRATION_NAMES } from "../../../rules/terms";
import Button from "../../components/buttons/Button";
import Card from "../../components/cards/Card";
import TermsCard from "../../components/cards/TermsCard";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import PlaceButton from "../trade/PlaceButton";
import { bankLine } from "../trade/receiptLines";
import ReviewReceipt from "../trade/ReviewReceipt";
import type { Placement } from "../trade/usePlacement";
import type { ReviewedApplication } from "./useApplication";

interface ReviewStepProps {
    reviewed: ReviewedApplication;
    fund: Fund | undefined;
    banks: readonly BankLink[];
    placement: Placement<AccountDraft>;
}

export default function ReviewStep({
    reviewed,
    fund,
    banks,
    placement,
}: ReviewStepProps): ReactElement {
    const navigation = useAppNavigation();
    const { registration, coOwner, contribution, amount, fundId, bankLinkId } = reviewed.draft;
    const bank = banks.find(({ id }) => id === bankLinkId);
    const partyLines = [
        { label: "Account type", value: REGISTRATION_NAMES[registration] },
        coOwner && { label: "Co-owner", value: coOwner.name },
        coOwner && { label: "Co-owner’s birth date", value: formatDay(coOwner.birthDate) },
        coOwner && { label: "Co-owner’s tax ID", value: masked(coOwner.taxId) },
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
            <PlaceButton
                label="Open account"
                placement={placement}
                draft={reviewed.draft}
                opensAccount
            />
        </>
    );
}
