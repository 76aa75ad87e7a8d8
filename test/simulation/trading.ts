// What shareholders ask for. Whatever the server accepts goes into the owner's own records, as it
// was asked, for the auditor.

import { agreeOn } from "./auditor/agree";
import { cutoffOf, tradeDateOf } from "./auditor/calendar";
import { centsOf, dollarText, shareText, sharesOf } from "./auditor/numbers";
import { sendOnce, sendUnreliably } from "./network";

const MOST_ACCOUNTS = 5;
const MOST_CENTS_UNHELD = 50_000_00n;
const CO_OWNER = { name: "Robin Whitfield", birthDate: "1979-03-02", taxId: "321-54-9876" };

async function place(sim, owner, path, fields, terms) {
    const clientId = `request-${(owner.requestCount += 1)}`;
    const request = { path, body: { clientId, bankLinkId: owner.bankLinkId, ...fields } };
    const reply = await sendUnreliably(owner, request);
    if (!reply) return undefined;

    const day = tradeDateOf(sim.now, sim.closures);
    agreeOn(`the trade date of an order at ${sim.now}`, day, reply.tradeDate);
    if (terms.cents > MOST_CENTS_UNHELD) agreeOn("a large order", "held", reply.status);
    const state = reply.status === "held" ? "held" : "accepted";
    owner.orders.push({ ...terms, id: reply.id, orderNo: reply.orderNo, request, day, state });
    return reply;
}

function trade(sim, owner, terms) {
    const { type, account, fund, to, cents, shares, allShares, withholdingPercent } = terms;
    const fields = {
        type,
        accountId: account.id,
        fundId: fund.id,
        toAccountId: to?.account.id,
        toFundId: to?.fund.id,
        amount: cents && dollarText(cents),
        shares: shares && shareText(shares),
        allShares,
        withholdingPercent,
        contribution: owner.random.chance(0.8) ? "rollover" : undefined,
    };
    return place(sim, owner, "/orders", fields, terms);
}

function purchaseCents(random) {
    const range = random.weighted([
        [30, [50_00, 300_00]],
        [64, [300_00, 20_000_00]],
        [2, [50_000_00, 50_000_01]],
        [4, [50_000_00, 120_000_00]],
    ]);
    return BigInt(random.between(...range));
}

export async function openAccount(sim, owner) {
    if (owner.accounts.length >= MOST_ACCOUNTS) return buy(sim, owner);
    const { random } = owner;
    const account = {
        registration: random.pick(["individual", "individual", "ira", "ira", "joint"]),
    };
    const terms = {
        type: "buy",
        account,
        fund: random.pick(sim.funds),
        cents: purchaseCents(random),
    };
    const fields = {
        registration: account.registration,
        coOwner: account.registration === "joint" ? CO_OWNER : undefined,
        contribution: "rollover",
        fundId: terms.fund.id,
        amount: dollarText(terms.cents),
        consent: true,
    };
    const order = await place(sim, owner, "/accounts", fields, terms);
    if (!order) return;
    const { items } = (await owner.get("/accounts")).body;
    const { id, accountNo } = items.find((each) => each.id === order.accountId);
    owner.accounts.push(Object.assign(account, { id, accountNo }));
}

export function buy(sim, owner) {
    const { random } = owner;
    if (owner.accounts.length === 0) return openAccount(sim, owner);
    const size = random.chance(0.8)
        ? { cents: purchaseCents(random) }
        : { shares: BigInt(random.between(1_0000, 100_0000)) };
    const [account, fund] = [random.pick(owner.accounts), random.pick(sim.funds)];
    return trade(sim, owner, { type: "buy", account, fund, ...size });
}

/** One of the positions that Home showed when this visit began, so it may be out of date. */
export async function pickPosition(sim, owner) {
    if (owner.home?.at !== sim.now)
        owner.home = { at: sim.now, ...(await owner.get("/accounts")).body };
    const positions = owner.accounts.flatMap((account) => {
        const shown = owner.home.items.find(({ id }) => id === account.id)?.positions ?? [];
        return sim.funds.flatMap((fund) =>
            shown
                .filter(({ fundId }) => fundId === fund.id)
                .map((each) => ({ ...each, account, fund })),
        );
    });
    return owner.random.pick(positions);
}

/** Favours the edges: all that is shown, all but a crumb, and a crumb alone. */
function saleSize(random, position) {
    if (random.chance(0.12)) return { allShares: true };
    const [unit, shown] = random.pick([
        ["cents", centsOf(position.availableValue)],
        ["shares", sharesOf(position.availableShares)],
    ]);
    const crumb = BigInt(random.between(1, 20));
    const part = (shown * BigInt(random.between(1, 105))) / 100n;
    const size = random.weighted([
        [76, part],
        [14, shown],
        [5, shown - crumb],
        [5, crumb],
    ]);
    return { [unit]: size > 0n ? size : crumb };
}

async function tradeAway(sim, owner, termsFor) {
    const position = await pickPosition(sim, owner);
    if (!position) return buy(sim, owner);
    const { account, fund } = position;
    return trade(sim, owner, {
        account,
        fund,
        ...saleSize(owner.random, position),
        ...termsFor(position),
    });
}

export const pickWithholding = (random) => random.pick([undefined, 0, 100, random.between(1, 99)]);

export function sell(sim, owner) {
    return tradeAway(sim, owner, () => ({
        type: "sell",
        withholdingPercent: pickWithholding(owner.random),
    }));
}

export function exchange(sim, owner) {
    const { random, accounts } = owner;
    return tradeAway(sim, owner, ({ account, fund }) => ({
        type: "exchange",
        to: {
            account: random.pick(
                accounts.filter((each) => each.registration === account.registration),
            ),
            fund: random.pick(sim.funds.filter((each) => each !== fund)),
        },
    }));
}

export async function cancel(sim, owner) {
    const order = owner.random.pick(owner.orders.slice(-2));
    if (!order) return buy(sim, owner);
    const isInTime = order.state === "accepted" && sim.now < cutoffOf(order.day);
    if (isInTime) order.state = "cancelled";
    const { status } = await owner.post(`/orders/${order.id}/cancel`);
    agreeOn(`cancelling order ${order.orderNo}`, isInTime ? 200 : 409, status);
}

/** A request of any age arrives again, and then once more with another amount. */
export async function repeatRequest(sim, owner) {
    const order = owner.random.pick(owner.orders.filter(({ request }) => request));
    if (!order) return buy(sim, owner);
    const { path, body } = order.request;
    agreeOn("a repeated request", order.id, (await sendOnce(owner, order.request))?.id);
    const altered = { ...body, amount: "987654.32", shares: undefined, allShares: undefined };
    agreeOn("a client id used for another order", 409, (await owner.post(path, altered)).status);
}

export async function elect(sim, owner) {
    const { account, fund } = (await pickPosition(sim, owner)) ?? {};
    if (!account || account.registration === "ira") return buy(sim, owner);
    const choice = owner.random.pick([
        { basisMethod: "fifo" },
        { basisMethod: "average" },
        { payout: "cash" },
        { payout: "reinvest" },
        { basisMethod: "fifo", payout: "cash" },
    ]);
    const { status } = await owner.patch(`/accounts/${account.id}/holdings/${fund.id}`, choice);
    agreeOn("an election", 200, status);
    owner.elections.push({ account, fund, ...choice, from: tradeDateOf(sim.now, sim.closures) });
}
