// A sample shareholder's hands. Accounts are named by registration, and funds by ticker.

import { randomUUID } from "node:crypto";
import { type AccountDraft } from "../../contract/accounts";
import { type BeneficiarySet } from "../../contract/beneficiaries";
import { type OrderDraft } from "../../contract/orders";
import { type NewPlan } from "../../contract/plans";
import { mustGet } from "../../rules/collections";
import { addMonths } from "../../rules/days";
import { type Dollars } from "../../rules/money";
import { type Registration } from "../../rules/terms";
import { openAccount } from "../../server/accounts/openAccount";
import { changePreferences } from "../../server/alerts/preferences";
import { saveBeneficiaries } from "../../server/beneficiaries/beneficiaries";
import { today } from "../../server/clock";
import { fundIdsByTicker } from "../../server/funds/funds";
import { changeHolding } from "../../server/holdings/holding";
import { releaseHold } from "../../server/holds/holds";
import { placeOrder } from "../../server/orders/placeOrder";
import { createPlan } from "../../server/plans/createPlan";
import { type Services } from "../../server/services";
import { DEV_STAFF } from "../madeUpMarket";
import { type Enrolled } from "../shareholders";

/** Plans run, and each month's steps happen, on this day or the business day after. */
export const DAY_OF_MONTH = 4;

export interface Actor {
    turnEverythingOn(): Promise<unknown>;
    open(
        account: Registration,
        ticker: string,
        amount: Dollars,
        more?: Partial<AccountDraft>,
    ): Promise<unknown>;
    trade(
        account: Registration,
        type: "buy" | "sell",
        ticker: string,
        size: Pick<OrderDraft, "amount" | "shares">,
    ): Promise<unknown>;
    exchange(
        account: Registration,
        ticker: string,
        toTicker: string,
        amount: Dollars,
    ): Promise<unknown>;
    plan(
        account: Registration,
        ticker: string,
        terms: Pick<NewPlan, "kind" | "amount" | "frequency">,
    ): Promise<unknown>;
    name(account: Registration, items: BeneficiarySet["items"]): Promise<unknown>;
    takeDividendsInCash(account: Registration, ticker: string): Promise<unknown>;
}

export async function actAs(
    services: Services,
    { id: userId, bankLinkId }: Enrolled,
): Promise<Actor> {
    const fundIds = await fundIdsByTicker(services);
    const accountIds = new Map<Registration, string>();

    function holding(account: Registration, ticker: string): { accountId: string; fundId: string } {
        return { accountId: mustGet(accountIds, account), fundId: mustGet(fundIds, ticker) };
    }

    return {
        turnEverythingOn: () =>
            changePreferences(services, userId, {
                edeliveryStatements: true,
                edeliveryTax: true,
                smsTransactions: true,
                smsMaintenance: true,
                smsProfile: true,
            }),
        async open(registration, ticker, amount, more) {
            const fundId = mustGet(fundIds, ticker);
            const draft = { registration, fundId, amount, bankLinkId, ...more };
            const { account, order } = await openAccount(services, userId, {
                ...draft,
                clientId: randomUUID(),
                consent: true,
            });
            accountIds.set(registration, account.id);
            if (order.status === "held") await releaseHold(services, order.orderNo, DEV_STAFF);
        },
        trade: (account, type, ticker, size) =>
            placeOrder(services, userId, {
                ...holding(account, ticker),
                ...size,
                type,
                bankLinkId,
                clientId: randomUUID(),
            }),
        exchange: (account, ticker, toTicker, amount) =>
            placeOrder(services, userId, {
                ...holding(account, ticker),
                type: "exchange",
                toFundId: mustGet(fundIds, toTicker),
                amount,
                clientId: randomUUID(),
            }),
        plan: (account, ticker, terms) =>
            createPlan(services, userId, {
                ...holding(account, ticker),
                ...terms,
                bankLinkId,
                startDate: addMonths(today(services.clock), 1, DAY_OF_MONTH),
            }),
        name: (account, items) =>
            saveBeneficiaries(services, userId, { accountId: mustGet(accountIds, account), items }),
        takeDividendsInCash: (account, ticker) =>
            changeHolding(services, { userId, ...holding(account, ticker) }, { payout: "cash" }),
    };
}
