// Orders, transactions, positions and gains, against the auditor's books.

import { agree, agreeOn, stored } from "./agree";
import { dollarText, navText, shareText, total, worth } from "./numbers";

export async function auditOrders(world, { owner, entries, through }) {
    const filled = new Set(entries.map((entry) => entry.order));
    function statusOf(order) {
        if (order.state !== "accepted") return order.state;
        if (order.day > through) return "submitted";
        return filled.has(order) ? "settled" : "rejected";
    }
    agree(
        `the orders of ${owner.name}`,
        owner.orders.map((order) => [order.day, order.orderNo, order.type, statusOf(order)]),
        await stored(world)`
            select trade_date, order_no, type, status from orders where user_id = ${owner.id}`,
    );
}

export async function auditTransactions(world, { owner, entries }) {
    agree(
        `the transactions of ${owner.name}`,
        entries.map(({ day, account, fund, kind, shares, nav, cents, withheld }) => [
            ...[day, account.accountNo, fund.ticker, kind],
            ...[shareText(shares), navText(nav), dollarText(cents), dollarText(withheld)],
        ]),
        await stored(world)`
            select date, account_no, ticker, kind, shares, price, amount, withheld
            from standing_transactions entry
            join accounts on accounts.id = account_id join funds on funds.id = fund_id
            where entry.user_id = ${owner.id}`,
    );
}

export async function auditPositions({ owner, holdings, through }) {
    const { body } = await owner.get("/accounts");
    const held = holdings
        .filter(({ shares, basis }) => shares > 0n || basis > 0n)
        .map((each) => ({ ...each, value: worth(each.shares, each.fund.navs.get(through)) }));
    agree(
        `the shares, basis and value of ${owner.name}`,
        held.map(({ account, fund, shares, basis, value }) => [
            account.accountNo,
            fund.ticker,
            shareText(shares),
            dollarText(basis),
            dollarText(value),
        ]),
        body.items.flatMap(({ accountNo, positions }) =>
            positions.map((each) => [
                accountNo,
                each.ticker,
                each.shares,
                each.costBasis,
                each.value,
            ]),
        ),
    );
    agreeOn(`the total value of ${owner.name}`, dollarText(total(held, "value")), body.totalValue);
}

function gainRows({ account, fund, gains }) {
    const groups = new Map();
    for (const gain of gains) {
        const key = `${gain.date} ${account.accountNo} ${fund.ticker} ${gain.term}`;
        if (!groups.has(key)) groups.set(key, []);
        groups.get(key).push(gain);
    }
    return [...groups].map(([key, group]) => [
        key,
        shareText(total(group, "shares")),
        ...["proceeds", "basis", "disallowed"].map((field) => dollarText(total(group, field))),
    ]);
}

export async function auditGains(world, { owner, holdings }) {
    agree(
        `the gains of ${owner.name}`,
        holdings.flatMap(gainRows),
        await stored(world)`
            select date, account_no, ticker, term, sum(shares) as shares, sum(proceeds) as proceeds,
                sum(basis) as basis, sum(wash_disallowed) as disallowed
            from gains join accounts on accounts.id = account_id join funds on funds.id = fund_id
            where user_id = ${owner.id} group by 1, 2, 3, 4`,
    );
}
