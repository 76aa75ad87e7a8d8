// An owner's books as they would read had nothing ever been late or wrong. The auditor never
// corrects: it works each time from the first day, on the facts as they now stand.

import { addLot, changeMethod, emptyHolding, sellLots } from "./lots";
import { earned, least, portion, sharesBought, total, worth } from "./numbers";

const DEFAULT_CHOICES = { basisMethod: "average", payout: "reinvest" };
const DEFAULT_WITHHOLDING_PERCENT = 10;

const isIn = (holding) => (item) => item.account === holding.account && item.fund === holding.fund;

function holdingFor(books, place) {
    if (!books.holdings.some(isIn(place)))
        books.holdings.push(emptyHolding(place.account, place.fund));
    return books.holdings.find(isIn(place));
}

function choiceOf({ owner, day }, holding, name) {
    const inForce = (election) => isIn(holding)(election) && election[name] && election.from <= day;
    return (owner.elections.findLast(inForce) ?? DEFAULT_CHOICES)[name];
}

/** Shares and cents are negative going out. `cash` is what goes to the owner's bank. */
function post(books, holding, entry) {
    const { account, fund } = holding;
    const { day } = books;
    books.entries.push({
        account,
        fund,
        day,
        nav: fund.navs.get(day),
        withheld: 0n,
        cash: 0n,
        ...entry,
    });
    if (entry.shares === 0n) return;
    changeMethod(holding, choiceOf(books, holding, "basisMethod"));
    if (entry.shares > 0n) addLot(holding, day, entry.shares, entry.cents);
    else sellLots(holding, day, -entry.shares, -entry.cents);
}

function payDividend(books, holding, salesInShares) {
    const rates = holding.fund.distributions.get(books.day) ?? [];
    const cents = rates.reduce((sum, rate) => sum + earned(holding.shares, rate), 0n);
    if (cents === 0n) return;

    const isSoldOut = total(salesInShares.filter(isIn(holding)), "shares") >= holding.shares;
    const wantsCash = isSoldOut || choiceOf(books, holding, "payout") === "cash";
    const reinvests = holding.account.registration === "ira" || !wantsCash;
    const shares = reinvests ? sharesBought(cents, holding.fund.navs.get(books.day)) : 0n;
    post(books, holding, { kind: "dividend", shares, cents, cash: shares === 0n ? cents : 0n });
}

/** What a sale or a fee takes: what it asks for, or else all that is left. */
function taken(holding, asked, nav) {
    if (asked.cents && asked.cents < worth(holding.shares, nav)) {
        return { shares: sharesBought(asked.cents, nav), cents: asked.cents };
    }
    const shares = least(asked.shares ?? holding.shares, holding.shares);
    return { shares, cents: worth(shares, nav) };
}

/** Gives the proceeds, or undefined when there was nothing to sell. */
function sell(books, order) {
    const holding = holdingFor(books, order);
    const { shares, cents } = taken(holding, order, order.fund.navs.get(books.day));
    if (shares === 0n) return undefined;

    const leg = { order, shares: -shares, cents: -cents };
    if (order.type === "exchange") {
        post(books, holding, { ...leg, kind: "exchange_out" });
    } else {
        const percent = order.withholdingPercent ?? DEFAULT_WITHHOLDING_PERCENT;
        const isIra = order.account.registration === "ira";
        const withheld = isIra ? portion(cents, BigInt(percent), 100n) : 0n;
        post(books, holding, { ...leg, kind: "redemption", withheld, cash: cents - withheld });
    }
    return cents;
}

function buy(books, order) {
    const nav = order.fund.navs.get(books.day);
    const cents = order.cents ?? worth(order.shares, nav);
    const shares = order.shares ?? sharesBought(cents, nav);
    post(books, holdingFor(books, order), { order, kind: "purchase", shares, cents, cash: -cents });
}

function exchangeIn(books, order, cents) {
    const shares = sharesBought(cents, order.to.fund.navs.get(books.day));
    post(books, holdingFor(books, order.to), { order, kind: "exchange_in", shares, cents });
}

function charge(books, fee) {
    const holding = holdingFor(books, fee);
    const { shares, cents } = taken(holding, fee, fee.fund.navs.get(books.day));
    if (shares > 0n) post(books, holding, { kind: "fee", shares: -shares, cents: -cents });
}

function bookDay(books, orders, fees) {
    const sales = orders.filter((order) => order.type !== "buy");
    const [inShares, inDollars, inFull] = ["shares", "cents", "allShares"].map((size) =>
        sales.filter((order) => order[size]),
    );
    for (const holding of books.holdings) payDividend(books, holding, inShares);
    const proceeds = new Map(
        [...inShares, ...inDollars, ...inFull].map((order) => [order, sell(books, order)]),
    );
    for (const order of orders) {
        if (order.type === "buy") buy(books, order);
        else if (order.to && proceeds.get(order) !== undefined)
            exchangeIn(books, order, proceeds.get(order));
    }
    for (const fee of fees) charge(books, fee);
}

export function booksOf(owner, funds, through) {
    const orders = owner.orders
        .filter((order) => order.state === "accepted")
        .sort((first, second) => first.orderNo - second.orderNo);
    const days = new Set([
        ...orders.map((order) => order.day),
        ...owner.fees.map((fee) => fee.day),
        ...funds.flatMap((fund) => [...fund.distributions.keys()]),
    ]);
    const books = { owner, through, holdings: [], entries: [] };
    for (const day of [...days].filter((each) => each <= through).sort()) {
        const isToday = (item) => item.day === day;
        bookDay({ ...books, day }, orders.filter(isToday), owner.fees.filter(isToday));
    }
    return books;
}
