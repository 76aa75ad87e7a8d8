import { describe, expect, it } from "vitest";
import { priceDay } from "../../rules/pricing/day";
import { ordersFreeToPrice } from "../../rules/pricing/waiting";

let ordersPlaced = 0;
const order = (type, fields = {}) => ({
    id: type,
    orderNo: String(++ordersPlaced),
    type,
    amount: null,
    shares: null,
    toPositionKey: null,
    withholdingPercent: null,
    ...fields,
});
const position = (fields) => ({
    positionKey: "A",
    isTaxable: true,
    orders: [],
    fees: [],
    ...fields,
});
const dividend = (income, fields = {}) => ({
    id: "distribution",
    income,
    shortGain: "0",
    longGain: "0",
    payout: "reinvest",
    ...fields,
});
const entriesOf = (...positions) => priceDay("2027-03-01", positions.map(position));
const priced = (...positions) =>
    entriesOf(...positions).map(({ kind, shares, amount }) => [kind, shares, amount]);

describe("orders", () => {
    it("keeps a purchase's dollars rather than rebuilding them from its shares", () => {
        const orders = [order("buy", { amount: "100.00" })];
        expect(priced({ shares: "0.0000", nav: "612.1900", orders })).toEqual([
            ["purchase", "0.1633", "100.00"],
        ]);
    });

    it.each([
        ["41.2496", "1002.78"],
        ["41.2499", "1002.79"],
        ["41.2498", "1002.78"],
    ])("sells all %s shares for their displayed value of %s", (shares, amount) => {
        expect(priced({ shares, nav: "24.3100", orders: [order("sell", { amount })] })).toEqual([
            ["redemption", `-${shares}`, `-${amount}`],
        ]);
    });

    it("takes the distribution, shares, dollars, all shares, purchases and fees in turn", () => {
        const orders = [
            order("buy", { amount: "50.00" }),
            order("sell"),
            order("sell", { amount: "200.00" }),
            order("sell", { shares: "30.0000" }),
        ];
        const fees = [{ id: "fee", amount: "10.00" }];
        const distribution = dividend("0.10");
        expect(priced({ shares: "100.0000", nav: "10.0000", distribution, orders, fees })).toEqual([
            ["dividend", "1.0000", "10.00"],
            ["redemption", "-30.0000", "-300.00"],
            ["redemption", "-20.0000", "-200.00"],
            ["redemption", "-51.0000", "-510.00"],
            ["purchase", "5.0000", "50.00"],
            ["fee", "-1.0000", "-10.00"],
        ]);
    });

    it("gives a sale in dollars at most what is left, and the next one nothing", () => {
        const orders = [order("sell", { amount: "95.00" }), order("sell", { amount: "5.00" })];
        expect(priced({ shares: "10.0000", nav: "9.0000", orders })).toEqual([
            ["redemption", "-10.0000", "-90.00"],
        ]);
    });

    it("withholds the chosen percent of a redemption", () => {
        const orders = [order("sell", { amount: "1000.05", withholdingPercent: 10 })];
        expect(entriesOf({ shares: "500.0000", nav: "10.0000", orders })).toMatchObject([
            { amount: "-1000.05", withheld: "100.01" },
        ]);
    });

    it("prices exchanges that cross on one day, each with matching legs", () => {
        const toB = [order("exchange", { toPositionKey: "B" })];
        const toA = [order("exchange", { toPositionKey: "A" })];
        expect(
            priced(
                { positionKey: "A", shares: "10.0000", nav: "10.0000", orders: toB },
                { positionKey: "B", shares: "1.0000", nav: "30.0000", orders: toA },
            ),
        ).toEqual([
            ["exchange_out", "-10.0000", "-100.00"],
            ["exchange_in", "3.0000", "30.00"],
            ["exchange_out", "-1.0000", "-30.00"],
            ["exchange_in", "3.3333", "100.00"],
        ]);
    });
});

describe("distributions", () => {
    const held = { shares: "200.0000", nav: "24.5500" };

    it("reinvests as one entry with its price", () => {
        expect(entriesOf({ ...held, distribution: dividend("0.45") })).toMatchObject([
            { kind: "dividend", amount: "90.00", shares: "3.6660", price: "24.5500" },
        ]);
    });

    it("pays cash to an owner who chose it", () => {
        const distribution = dividend("0.45", { payout: "cash" });
        expect(priced({ ...held, distribution })).toEqual([["dividend", "0.0000", "90.00"]]);
    });

    it("pays cash rather than strand a few shares with an owner who sold every one", () => {
        const orders = [order("sell", { shares: "200.0000" })];
        expect(priced({ ...held, distribution: dividend("0.45"), orders })).toEqual([
            ["dividend", "0.0000", "90.00"],
            ["redemption", "-200.0000", "-4910.00"],
        ]);
    });

    it("always reinvests in an IRA", () => {
        const orders = [order("sell", { shares: "200.0000" })];
        const [first] = priced({
            ...held,
            isTaxable: false,
            distribution: dividend("0.45"),
            orders,
        });
        expect(first).toEqual(["dividend", "3.6660", "90.00"]);
    });

    it("pays nothing on shares bought on the ex-date", () => {
        const orders = [order("buy", { amount: "100.00" })];
        const day = { shares: "0.0000", nav: "10.0000", distribution: dividend("0.45"), orders };
        expect(priced(day)).toEqual([["purchase", "10.0000", "100.00"]]);
    });

    it("makes the amount the sum of its rounded parts", () => {
        const distribution = dividend("0.105", { shortGain: "0.105", longGain: "0.105" });
        expect(entriesOf({ shares: "1.0000", nav: "10.0000", distribution })).toMatchObject([
            { amount: "0.33", shortGain: "0.11", longGain: "0.11" },
        ]);
    });
});

it("holds up only what comes after a stuck exchange, through every position it reaches", () => {
    const placed = (id, type, positionKey, fields) => order(type, { id, positionKey, ...fields });
    const orders = [
        placed("stuck", "exchange", "A", { amount: "5.00", toPositionKey: "X" }),
        placed("before it", "sell", "A", { shares: "1.0000" }),
        placed("after it", "exchange", "A", { toPositionKey: "B" }),
        placed("after that", "buy", "B", { amount: "5.00" }),
        placed("before that", "sell", "B"),
        placed("elsewhere", "buy", "C", { amount: "5.00" }),
    ];
    const free = ordersFreeToPrice(orders, ({ id }) => id === "stuck");
    expect(free.map(({ id }) => id)).toEqual(["before it", "before that", "elsewhere"]);
});
