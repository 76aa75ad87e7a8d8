import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { emptyBook } from "../../rules/basis/book";
import { totalGains } from "../../rules/basis/gainTotals";
import { termOf } from "../../rules/basis/holdingPeriod";
import { averageBasis } from "../../rules/basis/lots";
import { applyMovement } from "../../rules/basis/movements";
import { addDays } from "../../rules/days";
import { least, sum, toDollars, toShares, valueOf } from "../../rules/money";

function holding(method, purchases, { isTaxable = true } = {}) {
    const book = emptyBook(isTaxable);
    let count = 0;
    const move = (date, shares, amount) => {
        const id = `t${count++}`;
        const movement = { id, date, shares: toShares(shares), amount: toDollars(amount) };
        applyMovement(book, movement, method);
        return id;
    };
    for (const purchase of purchases) move(...purchase);
    return {
        book,
        buy: move,
        sell: (date, shares, amount) => move(date, `-${shares}`, `-${amount}`),
        elect: (chosen) => (method = chosen),
        gainOn: (saleId) => totalGains(book.gains.filter((gain) => gain.transactionId === saleId)),
        lots: () =>
            book.lots.map((lot) => [
                lot.holdingFrom,
                Number(lot.shares),
                book.method === "average" ? averageBasis(book, lot.shares) : lot.basis,
            ]),
    };
}

// IRS Publication 550, Table 4-2.
const THREE_LOTS = [
    ["2023-02-10", 160, 4000],
    ["2023-08-11", 240, 4800],
    ["2023-12-15", 10, 300],
];

describe("average cost", () => {
    it("weights purchases by their shares", () => {
        const { book } = holding("average", [
            ["2027-01-04", 100, 2000],
            ["2027-01-05", 10, 310],
        ]);
        expect(book.costBasis).toBe("2310.00");
        expect(averageBasis(book, "1")).toBe("21.00");
    });

    it("never rounds the average, and still sells the oldest lots", () => {
        const fund = holding("average", THREE_LOTS);
        const sale = fund.sell("2025-10-02", 210, 6720);
        expect(fund.gainOn(sale)).toMatchObject({ basis: "4660.98", longTerm: "2059.02" });
        expect(fund.lots()).toEqual([
            ["2023-08-11", 190, "4217.07"],
            ["2023-12-15", 10, "221.95"],
        ]);
    });

    it("leaves no shares and no basis after selling everything", () => {
        const fund = holding("average", [
            ["2027-01-04", 1, "10.01"],
            ["2027-01-05", 2, 20],
        ]);
        const sale = fund.sell("2027-01-06", 3, 33);
        expect(fund.book).toMatchObject({ shares: "0.0000", costBasis: "0.00", lots: [] });
        expect(fund.gainOn(sale).shortTerm).toBe("2.99");
    });
});

describe("first in, first out", () => {
    it("sells each lot at its own cost", () => {
        const fund = holding("fifo", THREE_LOTS);
        const sale = fund.sell("2025-10-02", 210, 6720);
        expect(fund.gainOn(sale)).toMatchObject({ basis: "5000.00", longTerm: "1720.00" });
        expect(fund.lots()).toEqual([
            ["2023-08-11", 190, "3800.00"],
            ["2023-12-15", 10, "300.00"],
        ]);
    });
});

// 26 CFR 1.1012-1(e)(7)(vi), Examples 3 and 4.
describe("changing method", () => {
    const FOUR_LOTS = [
        ["2010-01-08", 25, 200],
        ["2010-02-08", 24, 200],
        ["2010-03-08", 20, 200],
        ["2010-04-08", 20, 200],
    ];

    it("keeps the averaged basis on shares held before a change to FIFO", () => {
        const fund = holding("average", FOUR_LOTS);
        fund.sell("2011-01-15", 40, 400);
        fund.elect("fifo");
        fund.buy("2011-03-08", 25, 300);
        expect(fund.gainOn(fund.sell("2011-05-08", 40, 520)).basis).toBe("359.55");
        expect(fund.gainOn(fund.sell("2012-07-08", 34, 442)).basis).toBe("380.90");
    });

    it("averages what is left after a change from FIFO", () => {
        const fund = holding("fifo", FOUR_LOTS);
        fund.sell("2011-01-15", 40, 400);
        fund.buy("2011-03-08", 25, 300);
        fund.elect("average");
        expect(fund.gainOn(fund.sell("2011-05-08", 40, 520)).basis).toBe("418.92");
        expect(fund.lots()).toEqual([
            ["2010-04-08", 9, "94.26"],
            ["2011-03-08", 25, "261.82"],
        ]);
    });
});

describe("holding periods", () => {
    it.each([
        ["2027-03-01", "2028-03-01", "short"],
        ["2027-03-01", "2028-03-02", "long"],
        ["2024-02-29", "2025-02-28", "short"],
        ["2024-02-29", "2025-03-01", "long"],
    ])("bought %s and sold %s is %s-term", (bought, sold, term) => {
        expect(termOf(bought, sold)).toBe(term);
    });
});

describe("wash sales", () => {
    it("disallows a loss as far as shares were bought in the 30 days before", () => {
        const fund = holding("fifo", [
            ["2024-09-20", 100, 5000],
            ["2024-12-13", 50, 2750],
            ["2024-12-20", 25, 1125],
        ]);
        const sale = fund.sell("2025-01-03", 100, 4000);
        expect(fund.gainOn(sale)).toMatchObject({ washDisallowed: "750.00", shortTerm: "-250.00" });
        expect(fund.lots()).toEqual([
            ["2024-08-30", 50, "3250.00"],
            ["2024-09-06", 25, "1375.00"],
        ]);
    });

    it("washes one losing lot of a winning sale, and splits the later purchase", () => {
        const fund = holding("fifo", [
            ["2019-02-01", 100, 15800],
            ["2019-05-01", 100, 10000],
            ["2019-08-01", 100, 9500],
        ]);
        const sale = fund.sell("2024-12-27", 300, 37500);
        fund.buy("2025-01-10", 250, 31250);
        expect(fund.gainOn(sale)).toMatchObject({ washDisallowed: "3300.00", longTerm: "5500.00" });
        expect(fund.lots()).toEqual([
            ["2019-02-15", 100, "15800.00"],
            ["2025-01-10", 150, "18750.00"],
        ]);
    });

    it("does not count the rest of the same purchase as a replacement", () => {
        const fund = holding("fifo", [["2014-06-01", 200, 10000]]);
        expect(fund.gainOn(fund.sell("2014-06-12", 100, 4000)).shortTerm).toBe("-1000.00");
    });

    it.each([
        ["2027-07-01", "250.00"],
        ["2027-07-02", "0.00"],
    ])("buying back on %s disallows %s of a June 1 loss", (day, disallowed) => {
        const fund = holding("average", [["2027-01-04", 100, 1000]]);
        const sale = fund.sell("2027-06-01", 100, 750);
        fund.buy(day, 100, 800);
        expect(fund.gainOn(sale).washDisallowed).toBe(disallowed);
        expect(fund.book.costBasis).toBe(toDollars(sum([800, disallowed])));
    });

    it("does not apply in an IRA, which has no gains at all", () => {
        const fund = holding("average", [["2027-01-04", 100, 1000]], { isTaxable: false });
        fund.sell("2027-06-01", 100, 750);
        fund.buy("2027-06-02", 100, 800);
        expect(fund.book).toMatchObject({ gains: [], costBasis: "800.00" });
    });
});

it("accounts for every cent and share through any run of trades and method changes", () => {
    const step = fc.record({
        daysLater: fc.integer({ min: 0, max: 45 }),
        isSale: fc.boolean(),
        shares: fc.integer({ min: 1, max: 2_000_000 }).map((units) => toShares(units / 10_000)),
        nav: fc.integer({ min: 900, max: 1100 }).map((cents) => toDollars(cents / 100)),
        method: fc.constantFrom("average", "fifo"),
    });
    const conserves = fc.property(fc.array(step, { maxLength: 40, size: "max" }), (steps) => {
        const fund = holding("average", []);
        const paid = [];
        let day = "2027-01-04";
        for (const { daysLater, isSale, shares, nav, method } of steps) {
            day = addDays(day, daysLater);
            fund.elect(method);
            const traded = isSale ? toShares(least(shares, fund.book.shares)) : shares;
            (isSale ? fund.sell : fund.buy)(day, traded, valueOf(traded, nav));
            if (!isSale) paid.push(valueOf(traded, nav));
        }
        const { basis, washDisallowed } = totalGains(fund.book.gains);
        expect(toDollars(sum(paid).plus(washDisallowed).minus(basis))).toBe(fund.book.costBasis);
        expect(toShares(sum(fund.book.lots.map((lot) => lot.shares)))).toBe(fund.book.shares);
        expect(fund.book.lots.filter((lot) => lot.basis.startsWith("-"))).toEqual([]);
    });
    fc.assert(conserves, { seed: 550 });
});
