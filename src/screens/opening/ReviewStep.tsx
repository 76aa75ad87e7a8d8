import type { ReactElement } from "react";
import type { BankLink } from "../../../contract/banks";
import type { Fund } from "../../../contract/funds";
import { formatDay, masked } from "../../../rules/format";
import { REGISTRATION_NAMES } from "../../../rules/terms";
import Button from "../../components/buttons/Button";
import Card from "../../components/cards/Card";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import AccountAgreement from "../trade/AccountAgreement";
import { bankLine } from "../trade/receiptLines";
import ReviewReceipt from "../trade/ReviewReceipt";
import type { Signature } from "../trade/useSignature";
import type { ReviewedApplication } from "./useApplication";

interface ReviewStepProps {
    reviewed: ReviewedApplication;
    fund: Fund | undefined;
    banks: readonly BankLink[];
    signature: Signature;
}

export default function ReviewStep({
    reviewed,
    fund,
    banks,
    signature,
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
            <AccountAgreement signature={signature}>
                <Button
                    kind="link"
                    label="Read about this fund"
                    onPress={() => navigation.navigate("Fund", { fundId })}
                />
            </AccountAgreement>
        </>
    );
}
