import type { ReactElement } from "react";
import type { OrderDraft } from "../../../contract/orders";
import Sheet from "../../components/overlays/Sheet";
import AppText from "../../components/text/AppText";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { accountName } from "../../utils/accountNames";
import AccountAgreement from "./AccountAgreement";
import Confirmation from "./Confirmation";
import ConfirmationButtons from "./ConfirmationButtons";
import { fundWords } from "./orderWords";
import PlaceButton from "./PlaceButton";
import { bankLine, type Lines } from "./receiptLines";
import ReviewReceipt from "./ReviewReceipt";
import TapShield from "./TapShield";
import type { Ticket } from "./ticket";
import type { Placement } from "./usePlacement";
import { useSignature } from "./useSignature";
import type { ReviewedOrder } from "./useTrade";

function partyLinesOf({ type, account, toAccount, bank }: Ticket): Lines {
    return [
        account && { label: "Account", value: accountName(account) },
        type === "exchange" &&
            toAccount !== account && {
                label: "To account",
                value: toAccount ? accountName(toAccount) : "A new account",
            },
        bank && bankLine(type, bank.last4),
    ];
}

interface ReviewSheetProps {
    reviewed: ReviewedOrder;
    placement: Placement<OrderDraft>;
    onEdit: () => void;
}

/** Review and then confirmation, in one sheet: iOS cannot open a second while the first closes. */
export default function ReviewSheet({
    reviewed,
    placement,
    onEdit,
}: ReviewSheetProps): ReactElement {
    const navigation = useAppNavigation();
    const signature = useSignature(reviewed);
    const { ticket, draft, review } = reviewed;
    const { order, doubt, isBusy } = placement;
    const opensAccount = Boolean(draft.toNewAccount);

    function handleClose(): void {
        if (isBusy) return;
        // An order that may have been placed cannot be edited. Home goes on looking for it.
        if (doubt === "unknown") navigation.popToTop();
        else onEdit();
    }

    if (order) {
        return (
            <Sheet
                visible
                title="Order placed"
                onClose={navigation.goBack}
                footer={<ConfirmationButtons order={order} onDone={navigation.goBack} />}
            >
                <Confirmation order={order} wasInDoubt={doubt !== undefined} />
            </Sheet>
        );
    }

    return (
        <Sheet
            visible
            title="Review order"
            onClose={handleClose}
            footer={
                <TapShield>
                    <PlaceButton
                        label="Place order"
                        placement={placement}
                        draft={draft}
                        signature={opensAccount ? signature : undefined}
                    />
                </TapShield>
            }
        >
            <ReviewReceipt
                draft={draft}
                review={review}
                caption={fundWords(ticket.fund?.name ?? "", ticket.toFund?.name)}
                registration={ticket.account?.registration}
                partyLines={partyLinesOf(ticket)}
            />
            {opensAccount && (
                <AccountAgreement signature={signature}>
                    <AppText variant="label">
                        The new account has the same type and owners as the one you exchange from.
                    </AppText>
                </AccountAgreement>
            )}
        </Sheet>
    );
}
