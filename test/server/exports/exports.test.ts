import { parse } from "csv-parse/sync";
import { describe, expect, test } from "vitest";
import { sum } from "../../../rules/money";
import { correctNav } from "../../../server/corrections/correctNav";
import { postFee } from "../../../server/corrections/fees";
import { givenFund, givenShareholder } from "../../support/fixtures";
import { addAccount, columns, givenSaver } from "../../support/saver";
import { STAFF } from "../../support/world";
import { startBooks } from "../ledger/books";

async function givenHolder() {
    const world = await startBooks();
    const saver = await givenSaver(world, "5000");
    await world.close("2027-01-04");
    return {
        world,
        saver,
        csv: async (filter = "") =>
            parse(await saver.read(`export?format=csv&${filter}`), { bom: true, columns: true }),
        ofx: (filter = "") => saver.read(`export?format=ofx&${filter}`),
    };
}

/** Each `tag` aggregate, as its innermost elements by name. */
function aggregates(ofx, tag) {
    return [...ofx.matchAll(new RegExp(`<(${tag})>(.*?)</\\1>`, "gs"))].map((aggregate) =>
        Object.fromEntries([...aggregate[2].matchAll(/<(\w+)>(.+)/g)].map((leaf) => leaf.slice(1))),
    );
}

describe("a CSV export", () => {
    test("follows the filter, and its amounts are numbers", async () => {
        const { world, saver, csv } = await givenHolder();
        await saver.buy("GROW", { amount: "500" });
        await saver.sell("GROW", { amount: "125.50" });
        await world.close("2027-01-05");

        const rows = await csv("from=2027-01-05");
        expect(columns(rows, "Date", "Account", "Type", "Ticker", "Shares", "Amount")).toEqual([
            ["2027-01-05", saver.account.accountNo, "purchase", "GROW", "20.0000", "500.00"],
            ["2027-01-05", saver.account.accountNo, "redemption", "GROW", "-5.0200", "-125.50"],
        ]);
        expect(await csv("type=fee")).toEqual([]);
    });

    test("holds every row of a history many pages long", async () => {
        const { saver, csv } = await givenHolder();
        const lots = Array.from({ length: 2500 }, (_, index) => ({
            acquired: "2020-01-02",
            shares: "1.0000",
            basis: `${index + 1}.00`,
        }));
        await saver.bringLots("BOND", lots);
        const amounts = (await csv("to=2026-12-31")).map((row) => row.Amount);
        expect(amounts).toEqual(lots.map((lot) => lot.basis).reverse());
    });
});

describe("an OFX export", () => {
    test("gives an exchange two ids, the same each time", async () => {
        const { world, saver, ofx } = await givenHolder();
        await saver.exchange("GROW", "BOND", { amount: "1000" });
        await world.close("2027-01-05");

        const legs = aggregates(await ofx("type=exchange"), "BUYMF|SELLMF");
        expect(columns(legs, "UNIQUEID", "DTTRADE", "UNITS", "TOTAL")).toEqual([
            ["BOND", "20270105120000", "100.0000", "-1000.00"],
            ["GROW", "20270105120000", "-40.0000", "1000.00"],
        ]);
        expect(legs[0].FITID).not.toBe(legs[1].FITID);
        world.at("2027-02-01");
        expect(aggregates(await ofx(), "BUYMF|SELLMF").slice(0, 2)).toEqual(legs);
    });

    test("adds up to the position through gains, a fee and a correction", async () => {
        const { world, saver, ofx } = await givenHolder();
        await world.declare("GROW", "2027-01-05", "0.11", { shortGain: "0.07", longGain: "1.03" });
        await world.close("2027-01-05", { GROW: "23.77" });
        await postFee(
            world.services,
            { accountNo: saver.account.accountNo, ticker: "GROW", amount: "20" },
            STAFF,
        );
        expect(columns(aggregates(await ofx(), "REINVEST"), "INCOMETYPE", "TOTAL")).toEqual([
            ["DIV", "-22.00"],
            ["CGSHORT", "-14.00"],
            ["CGLONG", "-206.00"],
        ]);

        await correctNav(
            world.services,
            { ticker: "GROW", day: "2027-01-04", nav: "24.53" },
            STAFF,
        );
        const file = await ofx();
        const entries = aggregates(file, "BUYMF|SELLMF|REINVEST");
        expect(new Set(entries.map((entry) => entry.FITID)).size).toBe(entries.length);
        expect(sum(entries.map((entry) => entry.UNITS)).toFixed(4)).toBe(
            aggregates(file, "POSMF")[0].UNITS,
        );
    });

    test("has a statement for each account", async () => {
        const { world, saver } = await givenHolder();
        const ira = await addAccount(world, saver, "2000", { registration: "ira" });
        await world.close("2027-01-05");
        await ira.sell("GROW", { amount: "1000" });
        await world.close("2027-01-06");

        const { body, headers } = await saver.get("/export?format=ofx");
        expect(headers["content-disposition"]).toBe(
            'attachment; filename="fourbell-history-all-2027-01-06.ofx"',
        );
        expect(columns(aggregates(body, "INVSTMTRS"), "ACCTID", "MKTVAL")).toEqual([
            [saver.account.accountNo, "5000.00"],
            [ira.account.accountNo, "1000.00"],
        ]);
        expect(aggregates(body, "SELLMF")).toMatchObject([
            { WITHHOLDING: "100.00", TOTAL: "900.00" },
        ]);
    });
});

test("a reinvestment is one entry with its price, in both formats", async () => {
    const { world, csv, ofx } = await givenHolder();
    await world.declare("GROW", "2027-01-05", "0.45");
    await world.close("2027-01-05", { GROW: "24.55" });

    expect(await csv("type=dividend")).toMatchObject([
        { Amount: "90.00", Shares: "3.6660", Price: "24.5500" },
    ]);
    expect(aggregates(await ofx(), "REINVEST")).toMatchObject([
        { TOTAL: "-90.00", UNITS: "3.6660", UNITPRICE: "24.5500" },
    ]);
});

test("people's text stays text, in both formats", async () => {
    const { world, saver, csv, ofx } = await givenHolder();
    const name = '=SUM(A1), "Café" & </OFX>';
    world.funds.ODDS = await givenFund(world, "ODDS", { name });
    await saver.buy("ODDS", { amount: "1000" });
    await world.close("2027-01-05", { ODDS: "25.00" });
    const fee = { accountNo: saver.account.accountNo, ticker: "ODDS", amount: "5" };
    await postFee(world.services, fee, { ...STAFF, reason: "@wire\n<TOTAL>1" });

    expect(await csv("type=fee")).toMatchObject([
        { Fund: `'${name}`, Note: "'@wire\n<TOTAL>1", Amount: "-5.00" },
    ]);
    const file = await ofx("type=fee");
    expect(file).toContain('<SECNAME>=SUM(A1), "Cafe" &amp; &lt;/OFX&gt;\r\n');
    expect(aggregates(file, "SELLMF")).toMatchObject([
        { MEMO: "Fee. @wire &lt;TOTAL&gt;1", FEES: "5.00", TOTAL: "0.00" },
    ]);
});

test("an export is refused before any of it is sent", async () => {
    const { world, saver } = await givenHolder();
    const path = `/accounts/${saver.account.id}/export`;
    const stranger = await givenShareholder(world);
    expect((await stranger.get(`${path}?format=csv`)).status).toBe(404);
    expect((await saver.get(`${path}?format=pdf`)).status).toBe(400);
    expect((await saver.get(`${path}?format=ofx&from=2027-02-01&to=2027-01-01`)).status).toBe(400);
});
