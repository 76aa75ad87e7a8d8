import Clock from "lucide-react-native/icons/clock";
import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactElement } from "react";
import type { OrderDraft, OrderReview } from "../../../contract/orders";
import { laterOf, yearOf } from "../../../rules/days";
import { formatLongWeekday } from "../../../rules/format";
import type { Registration } from "../../../rules/terms";
import { useMarket } from "../../api/queries";
import ReceiptHeader from "../../components/cards/ReceiptHeader";
import ReceiptPanel from "../../components/cards/ReceiptPanel";
import Notice from "../../components/feedback/Notice";
import EarlyWithdrawalNotice from "../../components/ira/EarlyWithdrawalNotice";
import Stack from "../../components/layout/Stack";
import HoldNotice from "./HoldNotice";
import { ORDER_TYPE_NAMES, sizeWords } from "./orderWords";
import { contributionLine, type Lines, reviewLines } from "./receiptLines";

interface ReviewReceiptProps {
    draft: Pick<OrderDraft, "type" | "amount" | "shares" | "contribution">;
    registration: Registration | undefined;
    review: OrderReview;
    caption: string;
    /** The accounts and the bank that the order is between. */
    partyLines: Lines;
}

/** What the server says an order would do, with its warnings. */
export default function ReviewReceipt({
    draft,
    registration,
    review,
    caption,
    partyLines,
}: ReviewReceiptProps): ReactElement {
    const market = useMarket().data;
    const tradeDate = laterOf(review.tradeDate, market?.tradeDate ?? "");
    const missedCutoff = tradeDate !== review.tradeDate;
    const current = missedCutoff ? { ...review, tradeDate, paymentDate: null } : review;
    const isContribution = draft.type === "buy" && registration === "ira";
    const countsAs =
        isContribution && contributionLine(draft.contribution ?? (market && yearOf(market.today)));

    return (
        <Stack gap="l">
            <ReceiptHeader
                status={ORDER_TYPE_NAMES[draft.type]}
                tone={draft.type === "sell" ? "amber" : "indigo"}
                amount={sizeWords(draft)}
                caption={caption}
            />
            {missedCutoff && (
                <Notice urgent tone="amber" icon={Clock} title="The cutoff has just passed.">
                    This order now gets the price of {formatLongWeekday(tradeDate)}.
                </Notice>
            )}
            {review.holdReason !== null && (
                <HoldNotice type={draft.type} reason={review.holdReason} tradeDate={tradeDate} />
            )}
            {review.isEarlyWithdrawal && <EarlyWithdrawalNotice />}
            {review.awaitsDebit && (
                <Notice icon={Hourglass} title="This payment takes longer.">
                    It waits for a recent purchase to clear your bank.
                </Notice>
            )}
            <ReceiptPanel lines={[...reviewLines(draft, current), countsAs, ...partyLines]} />
        </Stack>
    );
}
