// An order that cannot be priced holds up whatever comes after it in its position, and through an
// exchange, in the other position too. What comes before it goes ahead.

import { groupBy } from "../collections";
import { type DatedOrder } from "./activity";
import { asPlaced, turnOf } from "./day";
import { TURNS } from "./entry";

interface Leg<Order> {
    order: Order;
    positionKey: string;
    turn: number;
}

function legsOf<Order extends DatedOrder>(order: Order): Leg<Order>[] {
    const first = { order, positionKey: order.positionKey, turn: turnOf(order) };
    if (order.toPositionKey === null) return [first];
    return [first, { order, positionKey: order.toPositionKey, turn: TURNS.purchase }];
}

/** Of one day's `orders`, those that neither are stuck nor follow one that is. */
export function ordersFreeToPrice<Order extends DatedOrder>(
    orders: readonly Order[],
    isStuck: (order: Order) => boolean,
): Order[] {
    const legs = orders
        .flatMap(legsOf)
        .sort((first, second) => first.turn - second.turn || asPlaced(first.order, second.order));
    const queues = [...groupBy(legs, (leg) => leg.positionKey).values()];
    const steps = queues.flatMap((queue) =>
        queue.slice(1).map(({ order }, index) => ({ order, after: queue[index]?.order })),
    );
    const nextAfter = groupBy(steps, (step) => step.after);

    const waiting = new Set(orders.filter(isStuck));
    // A set's iterator also visits what is added on the way.
    for (const order of waiting) {
        for (const next of nextAfter.get(order) ?? []) waiting.add(next.order);
    }
    return orders.filter((order) => !waiting.has(order));
}
