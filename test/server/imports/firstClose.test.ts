import { expect, it } from "vitest";
import { issueDueDocuments } from "../../../server/documents/issue";
import { fileOf } from "../../../server/files/sourceFile";
import { loadDistributions } from "../../../server/funds/distributions";
import { importShareholders } from "../../../server/imports/importShareholders";
import { proveBooks } from "../../../server/ledger/proof";
import { sendBankFile } from "../../support/bank";
import { givenFund, givenNavs, signInAs } from "../../support/fixtures";
import { closeDay } from "../../support/trading";
import { STAFF, startWorld } from "../../support/world";

const FILES = {
    shareholders: `Shareholder ID,Name,Birth date,Tax ID,E-mail,Mobile,Address,City,State,ZIP
S1,Omar Haddad,1980-09-02,123456780,omar@example.com,,2 Oak St,Madison,WI,53711`,
    accounts: `Account,Shareholder ID,Registration
A1,S1,Individual`,
    lots: `Account,Ticker,Date acquired,Shares,Cost basis
A1,GROW,2019-03-01,100,2000.00
A1,GROW,2027-01-15,10,260.00`,
};

/** 110 shares arrive on 2027-02-10, in books that have never been closed. */
async function afterImport() {
    const world = await startWorld();
    const [grow, bond] = [await givenFund(world, "GROW"), await givenFund(world, "BOND")];
    world.at("2027-02-10");
    const files = Object.fromEntries(
        Object.entries(FILES).map(([name, content]) => [name, fileOf(`${name}.csv`, content)]),
    );
    await importShareholders(world.services, { files }, STAFF);
    const { id: accountId, userId } = await world.db
        .selectFrom("accounts")
        .selectAll()
        .executeTakeFirst();
    const call = async (method, path, body) =>
        (await world.call(method, path, { body, token: await signInAs(world, userId) })).body;
    return { world, grow, bond, accountId, call };
}

function declareDividend({ services }, exDate, income) {
    const terms = { exDate, payDate: exDate, income, shortGain: "0", longGain: "0" };
    return loadDistributions(services, [{ place: "GROW", ticker: "GROW", ...terms }], STAFF);
}

async function statementsThrough({ services, db }, day) {
    await issueDueDocuments(services, day);
    return db
        .selectFrom("documents")
        .select(["form", "date", "figures"])
        .where("form", "<>", "confirm")
        .execute();
}

it("closes a quarter with no trades, debits nothing, and issues only that quarter's statement", async () => {
    const { world } = await afterImport();

    expect(await closeDay(world, "2027-03-31", { GROW: "26.00" })).toMatchObject({
        lastClosed: "2027-03-31",
        days: [],
    });
    expect((await sendBankFile(world.services)).entries).toEqual([]);
    expect(await statementsThrough(world, "2027-03-31")).toMatchObject([
        {
            form: "statement",
            date: "2027-03-31",
            figures: {
                openingValue: "2500.00",
                additions: "260.00",
                earnings: "100.00",
                closingValue: "2860.00",
            },
        },
    ]);
});

it("issues the first quarter's statement when the first close comes only after its end", async () => {
    const { world } = await afterImport();
    world.at("2027-04-05", 18);
    await givenNavs(world, "2027-03-31", { GROW: "26.00" });
    await closeDay(world, "2027-04-05", { GROW: "27.00" });

    expect(await statementsThrough(world, "2027-04-05")).toMatchObject([
        { date: "2027-03-31", figures: { closingValue: "2860.00" } },
    ]);
});

it("pays only dividends after the import, and sells imported lots at their basis and age", async () => {
    const { world, grow, bond, accountId, call } = await afterImport();
    await givenNavs(world, "2027-01-29", { GROW: "25.00" });
    await declareDividend(world, "2027-01-29", "1.00");
    await declareDividend(world, "2027-02-10", "0.50");
    const exchange = {
        type: "exchange",
        accountId,
        fundId: grow.id,
        toFundId: bond.id,
        shares: "56.1",
    };
    await call("POST", "/orders", { clientId: "first", ...exchange });

    await closeDay(world, "2027-02-10", { GROW: "25.00", BOND: "25.00" });

    // The dividend of $55.00 makes it 112.2 shares that cost $2,315.00, and half of them leave.
    expect((await call("GET", `/accounts/${accountId}/gains`)).items).toMatchObject([
        { term: "long", shares: "56.1000", proceeds: "1402.50", basis: "1157.50" },
    ]);
    await closeDay(world, "2027-03-31", { GROW: "26.00", BOND: "25.00" });
    const [{ figures }] = await statementsThrough(world, "2027-03-31");
    expect(figures).toMatchObject({
        openingValue: "2500.00",
        additions: "260.00",
        withdrawals: "0.00",
        distributions: "55.00",
        earnings: "101.10",
        closingValue: "2861.10",
    });
    expect((await proveBooks(world.services)).faults).toEqual([]);
});
