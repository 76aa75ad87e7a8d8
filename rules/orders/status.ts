import type { OrderStatus } from "../terms";

/** Still on its way: neither settled, cancelled nor rejected. */
export function isOpenOrder({ status }: { status: OrderStatus }): boolean {
    return status === "submitted" || status === "held" || status === "priced";
}

export function isEndedOrder({ status }: { status: OrderStatus }): boolean {
    return status === "cancelled" || status === "rejected";
}
