// How a transaction reads and looks, alike in a row and in its sheet.

import Big from "big.js";
import type { LucideIcon } from "lucide-react-native";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import Receipt from "lucide-react-native/icons/receipt";
import Sprout from "lucide-react-native/icons/sprout";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { Transaction } from "../../../contract/history";
import { groupBy } from "../../../rules/collections";
import type { Day } from "../../../rules/days";
import { formatShares, formatSignedDollars } from "../../../rules/format";
import { ZERO } from "../../../rules/money";
import type { TransactionKind } from "../../../rules/terms";
import type { TextColor } from "../../components/text/AppText";
import type { Tone } from "../../theme/theme";

const KIND_ICONS: Record<TransactionKind, LucideIcon> = {
    purchase: Plus,
    redemption: Minus,
    exchange_in: ArrowLeftRight,
    exchange_out: ArrowLeftRight,
    dividend: Sprout,
    fee: Receipt,
};

/** The ledger only grows, so a correction leaves the first entry, its undoing and the new one. */
export const CORRECTIONS = {
    reversed: {
        tag: "Reversed",
        meaning: "This entry was undone by a later correction, and no longer counts.",
    },
    reversal: {
        tag: "Reversal",
        meaning: "This entry undoes an earlier one. Together they come to nothing.",
    },
    rebooked: { tag: "Corrected", meaning: "This entry replaces one that was reversed." },
};

interface TransactionLook {
    icon: LucideIcon;
    tone: Tone;
    title: string;
    amount: string;
    amountColor: TextColor;
}

export function transactionLook({
    kind,
    title,
    amount,
    correction,
    isPlanRun,
}: Transaction): TransactionLook {
    const words = {
        title: correction ? `${CORRECTIONS[correction].tag}: ${title.toLowerCase()}` : title,
        amount: formatSignedDollars(amount),
    };
    if (correction === "reversed" || correction === "reversal") {
        return { ...words, icon: Undo2, tone: "muted", amountColor: "muted" };
    }
    const icon = isPlanRun ? CalendarSync : KIND_ICONS[kind];
    return ZERO.gt(amount)
        ? { ...words, icon, tone: "amber", amountColor: "ink" }
        : { ...words, icon, tone: "indigo", amountColor: "gain" };
}

/** Undefined for a dividend paid in cash, which moves none. */
export function sharesMoved({ shares }: Transaction): string | undefined {
    return ZERO.eq(shares) ? undefined : formatShares(new Big(shares).abs());
}

/** One flat list in which each day comes before its transactions. */
export function underDays(transactions: readonly Transaction[]): (Day | Transaction)[] {
    return [...groupBy(transactions, ({ date }) => date)].flatMap(([day, rows]) => [day, ...rows]);
}
