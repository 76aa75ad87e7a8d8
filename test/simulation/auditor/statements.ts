// Every quarter's statement as it now stands, corrected ones included.

import { agree, stored } from "./agree";
import { daysAfter, monthsAfter, nextOpenDay } from "./calendar";
import { dollarText, navText, shareText, total, worth } from "./numbers";

const YEAR_END_BEFORE_START = "2026-12-31";
const TOTALS = [
    ...["openingValue", "additions", "withdrawals", "earnings", "closingValue"],
    ...["distributions", "fees", "withheld"],
];

const closingNav = (fund, day) => fund.navs.get(day) ?? closingNav(fund, daysAfter(day, -1));

function holdingsAt(end, entries, funds) {
    return funds.flatMap((fund) => {
        const shares = total(
            entries.filter((each) => each.fund === fund && each.day <= end),
            "shares",
        );
        const nav = closingNav(fund, end);
        return shares > 0n ? { fund, shares, nav, value: worth(shares, nav) } : [];
    });
}

/** Reinvested dividends and fees are earnings, and an exchange within the account is nothing. */
function moneyIn({ kind, order, cents, cash }) {
    if (kind === "dividend") return -cash;
    return kind === "fee" || order.to?.account === order.account ? 0n : cents;
}

function totalsOf(activity, openingValue, closingValue) {
    const flows = activity.map((entry) => ({ cents: moneyIn(entry) }));
    const centsWhere = (items, test) => total(items.filter(test), "cents");
    return {
        openingValue,
        additions: centsWhere(flows, ({ cents }) => cents > 0n),
        withdrawals: -centsWhere(flows, ({ cents }) => cents < 0n),
        earnings: closingValue - openingValue - total(flows, "cents"),
        closingValue,
        distributions: centsWhere(activity, ({ kind }) => kind === "dividend"),
        fees: centsWhere(activity, ({ kind }) => kind === "fee"),
        withheld: total(activity, "withheld"),
    };
}

function auditorLines(entries, funds, { before, end }) {
    const activity = entries.filter(({ day }) => day > before && day <= end);
    const [opening, closing] = [before, end].map((day) => holdingsAt(day, entries, funds));
    const totals = totalsOf(activity, total(opening, "value"), total(closing, "value"));
    return [
        ...TOTALS.map((name) => [name, dollarText(totals[name])]),
        ...closing.map(({ fund, shares, nav, value }) => [
            fund.id,
            shareText(shares),
            navText(nav),
            dollarText(value),
        ]),
        ...activity.map(({ day, fund, shares, nav, cents }) => [
            day,
            fund.id,
            shareText(shares),
            navText(nav),
            dollarText(cents),
        ]),
    ];
}

function productLines({ holdings, activity, ...totals }) {
    return [
        ...TOTALS.map((name) => [name, totals[name]]),
        ...holdings.map((each) => [each.fundId, each.shares, each.nav, each.value]),
        ...activity.map((each) => [each.date, each.fundId, each.shares, each.price, each.amount]),
    ];
}

/** Leaves out totals of zero: a statement that a correction emptied is as good as none. */
function labelled(end, accountNo, lines) {
    return lines.filter(([, figure]) => figure !== "0.00").map((line) => [end, accountNo, ...line]);
}

function* quartersBefore(day) {
    const endOf = (quarter) => monthsAfter(YEAR_END_BEFORE_START, 3 * quarter);
    for (let quarter = 1; endOf(quarter) < day; quarter += 1) {
        yield { before: endOf(quarter - 1), end: endOf(quarter) };
    }
}

export async function auditStatements({ world, funds, closures }, { owner, entries, through }) {
    const quarters = [...quartersBefore(nextOpenDay(through, closures))];
    const issued = await stored(world)`
        select date, account_no, figures from documents join accounts on accounts.id = account_id
        where documents.user_id = ${owner.id} and form = 'statement' and not replaced`;
    agree(
        `the statements of ${owner.name}`,
        owner.accounts.flatMap((account) => {
            const own = entries.filter((entry) => entry.account === account);
            return quarters.flatMap((quarter) =>
                labelled(quarter.end, account.accountNo, auditorLines(own, funds, quarter)),
            );
        }),
        issued.flatMap(([end, accountNo, figures]) =>
            labelled(end, accountNo, productLines(figures)),
        ),
    );
}
