import { formatDollars, formatShares } from "../format";
import { type Dollars, type Shares } from "../money";
import { type OrderType } from "../terms";

export interface OrderSize {
    amount?: Dollars | null;
    shares?: Shares | null;
}

interface DescribedOrder extends OrderSize {
    type: OrderType;
    fundName: string;
    toFundName?: string | null;
}

/** "$500.00", "12.0000 shares" or "all shares" */
export function describeSize({ amount, shares }: OrderSize): string {
    if (amount) return formatDollars(amount);
    return shares ? `${formatShares(shares)} shares` : "all shares";
}

/** "buy $500.00 of Core Bond", or "exchange all shares of Core Bond for Balanced" */
export function describeOrder(order: DescribedOrder): string {
    const target = order.toFundName ? ` for ${order.toFundName}` : "";
    return `${order.type} ${describeSize(order)} of ${order.fundName}${target}`;
}
