import { describe, expect, test } from "vitest";
import { correctNav } from "../../../server/corrections/correctNav";
import { givenShareholder } from "../../support/fixtures";
import { addAccount, columns, givenSaver } from "../../support/saver";
import { STAFF } from "../../support/world";
import { startBooks } from "../ledger/books";

async function givenDecember() {
    const world = await startBooks();
    world.at("2027-12-29");
    const saver = await givenSaver(world, "5000");
    await world.close("2027-12-29");
    const sale = await saver.sell("GROW", { amount: "125.50" });
    await world.declare("GROW", "2027-12-30", "0.45");
    await world.close("2027-12-30");
    await saver.exchange("GROW", "BOND", { amount: "1000" });
    await world.close("2027-12-31");
    const kinds = async (query) =>
        (await saver.read(`transactions?${query}`)).items.map(({ kind }) => kind);
    return { world, saver, sale, kinds };
}

describe("the transaction history", () => {
    test("lists newest first, with what goes out negative, for one account or all", async () => {
        const { world, saver } = await givenDecember();
        const second = await addAccount(world, saver, "1000");
        await world.close("2028-01-03");

        const { items } = await saver.read("transactions");
        expect(columns(items, "date", "title", "fundName", "shares", "amount", "price")).toEqual([
            ["2027-12-31", "Exchange in", "BOND Fund", "100.0000", "1000.00", "10.0000"],
            ["2027-12-31", "Exchange out", "GROW Fund", "-40.0000", "-1000.00", "25.0000"],
            ["2027-12-30", "Sale", "GROW Fund", "-5.0200", "-125.50", "25.0000"],
            ["2027-12-30", "Dividend reinvested", "GROW Fund", "3.6000", "90.00", "25.0000"],
            ["2027-12-29", "Purchase", "GROW Fund", "200.0000", "5000.00", "25.0000"],
        ]);
        const [newest, ...older] = (await saver.get("/transactions")).body.items;
        expect(newest).toMatchObject({
            accountId: second.account.id,
            orderNo: second.openingOrder.orderNo,
        });
        expect(older).toEqual(items);
    });

    test("filters by type, fund and a range that includes its last day", async () => {
        const { world, kinds } = await givenDecember();
        expect(await kinds("from=2027-12-01&to=2027-12-31")).toHaveLength(5);
        expect(await kinds("from=12/30/2027&to=12/30/2027")).toEqual(["redemption", "dividend"]);
        expect(await kinds("type=dividend")).toEqual(["dividend"]);
        expect(await kinds("type=exchange")).toEqual(["exchange_in", "exchange_out"]);
        expect(await kinds(`fundId=${world.funds.BOND.id}`)).toEqual(["exchange_in"]);
    });

    test("searches funds, kinds, amounts and order numbers, taking the words as text", async () => {
        const { sale, kinds } = await givenDecember();
        const found = (words) => kinds(new URLSearchParams({ search: words }));
        expect(await found(" bond f")).toEqual(["exchange_in"]);
        expect(await found("Divid")).toEqual(["dividend"]);
        expect(await found("$5,000")).toEqual(["purchase"]);
        expect(await found("−$125.50")).toEqual(["redemption"]);
        expect(await found(`#${sale.orderNo}`)).toEqual(["redemption"]);
        for (const words of ["%", "_", "' or true --", "9".repeat(40)]) {
            expect(await found(words)).toEqual([]);
        }
    });

    test("pages without a gap or a repeat while new rows arrive", async () => {
        const { world, saver } = await givenDecember();
        const whole = await saver.read("transactions");
        const first = await saver.read("transactions?limit=3");
        await saver.buy("GROW", { amount: "50" });
        await world.close("2028-01-03");
        const second = await saver.read(`transactions?limit=2&cursor=${first.next}`);

        expect([...first.items, ...second.items]).toEqual(whole.items);
        expect(second.next).toBeUndefined();
    });

    test("shows a correction as the original, its reversal and the new entry", async () => {
        const world = await startBooks();
        const saver = await givenSaver(world, "1000");
        await world.close("2027-01-04", { GROW: "25.43" });
        await correctNav(
            world.services,
            { ticker: "GROW", day: "2027-01-04", nav: "24.53" },
            STAFF,
        );

        const { items } = await saver.read("transactions");
        expect(columns(items, "correction", "shares", "price")).toEqual([
            ["rebooked", "40.7664", "24.5300"],
            ["reversal", "-39.3236", "25.4300"],
            ["reversed", "39.3236", "25.4300"],
        ]);
        expect(items[0].note).toContain("corrected to $24.53");
    });

    test("refuses bad queries by field, and another user's account as not found", async () => {
        const { world, saver } = await givenDecember();
        const path = `/accounts/${saver.account.id}/transactions`;
        for (const [query, field] of [
            ["from=2027-02-30", "from"],
            ["from=2027-03-02&to=2027-03-01", "to"],
            ["limit=201", "limit"],
            ["cursor=2027-01-04_x", "cursor"],
            ["cursor=nonsense", "cursor"],
        ]) {
            const { status, body } = await saver.get(`${path}?${query}`);
            expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
        }
        const stranger = await givenShareholder(world);
        expect((await stranger.get(path)).status).toBe(404);
        expect((await stranger.get("/transactions")).body).toEqual({ items: [] });
    });
});
