// What a plan's account holds of its fund, and what is on its way there.

import type { Account, Position } from "../../../contract/accounts";
import type { Order } from "../../../contract/orders";
import type { Plan } from "../../../contract/plans";
import { type Dollars, sum, toDollars } from "../../../rules/money";

export type PlanTarget = Pick<Plan, "kind" | "accountId" | "fundId">;

export interface Holdings {
    accounts: readonly Account[];
    openOrders: readonly Order[];
}

export function accountOf({ accountId }: PlanTarget, { accounts }: Holdings): Account | undefined {
    return accounts.find(({ id }) => id === accountId);
}

export function positionOf(target: PlanTarget, holdings: Holdings): Position | undefined {
    return accountOf(target, holdings)?.positions.find(({ fundId }) => fundId === target.fundId);
}

function ordersInto({ accountId, fundId }: PlanTarget, { openOrders }: Holdings): Order[] {
    return openOrders.filter(
        (order) =>
            order.type !== "sell" &&
            (order.toAccountId ?? order.accountId) === accountId &&
            (order.toFundId ?? order.fundId) === fundId,
    );
}

export function isHeldOrOnOrder(target: PlanTarget, holdings: Holdings): boolean {
    return positionOf(target, holdings) !== undefined || ordersInto(target, holdings).length > 0;
}

/** The holding's value at the latest NAV, once its open orders have gone through. */
export function valueToCome(target: PlanTarget, holdings: Holdings): Dollars {
    const unpriced = ordersInto(target, holdings).filter(({ price }) => price === null);
    return toDollars(
        sum(unpriced.map(({ estimatedAmount }) => estimatedAmount)).plus(
            positionOf(target, holdings)?.availableValue ?? 0,
        ),
    );
}
