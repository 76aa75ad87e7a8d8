// How an order reads and looks, alike in a list, at review and on its own page.

import type { LucideIcon } from "lucide-react-native";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Ban from "lucide-react-native/icons/ban";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import Clock from "lucide-react-native/icons/clock";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Tag from "lucide-react-native/icons/tag";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { Contribution } from "../../../contract/ira";
import type { Order } from "../../../contract/orders";
import { formatCutoff } from "../../../rules/calendar";
import { formatLongWeekday } from "../../../rules/format";
import { describeSize, type OrderSize } from "../../../rules/orders/describe";
import type { OrderStatus, OrderType } from "../../../rules/terms";
import type { Tone } from "../../theme/theme";

export const ORDER_TYPE_NAMES: Record<OrderType, string> = {
    buy: "Buy",
    sell: "Sell",
    exchange: "Exchange",
};

export const ORDER_NOUNS: Record<OrderType, string> = {
    buy: "purchase",
    sell: "sale",
    exchange: "exchange",
};

export const ORDER_TYPE_ICONS: Record<OrderType, LucideIcon> = {
    buy: Plus,
    sell: Minus,
    exchange: ArrowLeftRight,
};

interface StatusLook {
    label: string;
    tone: Tone;
    icon: LucideIcon;
}

const STATUS_LOOKS: Record<OrderStatus | "reversed", StatusLook> = {
    submitted: { label: "Submitted", tone: "indigo", icon: Clock },
    held: { label: "Held", tone: "amber", icon: ShieldCheck },
    priced: { label: "Priced", tone: "indigo", icon: Tag },
    settled: { label: "Settled", tone: "gain", icon: CircleCheck },
    cancelled: { label: "Cancelled", tone: "muted", icon: Ban },
    rejected: { label: "Rejected", tone: "loss", icon: CircleX },
    reversed: { label: "Reversed", tone: "amber", icon: Undo2 },
};

export function statusLook({ status, isReversed }: Order): StatusLook {
    return STATUS_LOOKS[isReversed ? "reversed" : status];
}

/** What was asked for, as a headline: $500.00, 12.0000 shares or All shares. */
export function sizeWords(size: OrderSize): string {
    return describeSize(size).replace(/^all/, "All");
}

/** Buy $500.00 */
export function orderTitle(order: Order): string {
    return `${ORDER_TYPE_NAMES[order.type]} ${describeSize(order)}`;
}

export function bankLabel(isDebited: boolean): string {
    return isDebited ? "Pay from" : "Send to";
}

export function fundWords(fundName: string, toFundName?: string | null): string {
    return toFundName ? `${fundName} to ${toFundName}` : fundName;
}

export function contributionWords(contribution: Contribution): string {
    return contribution === "rollover" ? "Rollover" : `${contribution} contribution`;
}

export function cancelDeadlineWords({ tradeDate }: Order): string {
    return `You can cancel until ${formatCutoff(tradeDate)} on ${formatLongWeekday(tradeDate)}.`;
}
