import { expect, it } from "vitest";
import { preview } from "../../../server/db/transaction";
import { fileOf } from "../../../server/files/sourceFile";
import { importShareholders } from "../../../server/imports/importShareholders";
import { proveBooks } from "../../../server/ledger/proof";
import { givenFund, signInAs } from "../../support/fixtures";
import { STAFF, startWorld } from "../../support/world";

const CLEAN = {
    shareholders: `Shareholder ID,Name,Birth date,Tax ID,E-mail,Mobile,Address,City,State,ZIP
S1,"Nguyễn, Łucja",4/19/52,123-45-6789,lucja@example.com,(608) 555-0142,1 Elm St,Boston,Massachusetts,02134
S2,Omar Haddad,1980-09-02,123456780,omar@example.com,,2 Oak St,Madison,wi,53711`,
    accounts: `Account,Shareholder ID,Registration,Co-owner name,Co-owner birth date,Co-owner tax ID
A1,S1,Individual,,,
A2,s2,joint,Nadia Haddad,2/3/1982,123-45-6781`,
    lots: `Open lots at year end\n\nAccount;Ticker;Date acquired;Shares;Cost basis
A1;grow;3/1/2019;100;$2,000.00
A2;GROW;2026-06-01;0.5;12.00
A1;GROW;2026-11-02;10;310`,
};

async function importing() {
    const world = await startWorld();
    await givenFund(world, "GROW");
    const run = (changes = {}, services = world.services, onFault) => {
        const files = Object.entries({ ...CLEAN, ...changes }).map(([name, content]) => [
            name,
            fileOf(`${name}.csv`, content),
        ]);
        return importShareholders(services, { files: Object.fromEntries(files), onFault }, STAFF);
    };
    return {
        world,
        run,
        users: () => world.db.selectFrom("users").selectAll().orderBy("importRef").execute(),
    };
}

it("brings lots over with their dates and basis, and totals each fund", async () => {
    const { world, run, users } = await importing();
    expect(await run()).toMatchObject({
        lots: { added: 3 },
        funds: [{ ticker: "GROW", shares: "110.5000", basis: "2322.00" }],
    });

    const [first] = await users();
    expect(first).toMatchObject({
        name: "Nguyễn, Łucja",
        birthDate: "1952-04-19",
        state: "MA",
        zip: "02134",
        mobileVerified: false,
    });
    const { body } = await world.call("GET", "/accounts", {
        token: await signInAs(world, first.id),
    });
    expect(body.items).toMatchObject([
        { status: "active", value: "2750.00", costBasis: "2310.00" },
    ]);
    expect((await proveBooks(world.services)).faults).toEqual([]);
});

it("keeps each lot's own cost, and cash dividends, for an account that had chosen them", async () => {
    const { world, run, users } = await importing();
    await run({
        accounts:
            "Account,Owner ID,Type,Basis method,Dividends\nA1,S1,individual,FIFO,Cash\nA2,S2,IRA,,",
    });

    const token = await signInAs(world, (await users())[0].id);
    const [{ id, positions }] = (await world.call("GET", "/accounts", { token })).body.items;
    const { body } = await world.call("GET", `/accounts/${id}/holdings/${positions[0].fundId}`, {
        token,
    });
    expect(body).toMatchObject({
        basisMethod: "fifo",
        payout: "cash",
        lots: [{ basis: "2000.00" }, { basis: "310.00" }],
    });
});

it("adds nothing when repeated, and refuses a repeat that differs", async () => {
    const { run } = await importing();
    await run();
    expect(await run()).toMatchObject({
        shareholders: { added: 0, alreadyImported: 2 },
        accounts: { added: 0, alreadyImported: 2 },
        lots: { added: 0, alreadyImported: 3 },
    });
    await expect(run({ lots: `${CLEAN.lots}\nA1;GROW;2026-12-01;1;25` })).rejects.toThrow(
        /A1 was imported before with other lots/,
    );
});

it("lists every bad line, without those that merely follow from one, and keeps nothing", async () => {
    const { world, run, users } = await importing();
    const faults = [];
    const changes = {
        shareholders: CLEAN.shareholders.replace("02134", "2134"),
        accounts: `${CLEAN.accounts}\nA3,S9,IRA,,,\nA4,S2,Roth,,,\nA2,S2,IRA,,,`,
        lots: `${CLEAN.lots}\nA2;NONE;2026-06-01;1;1\nA2;GROW;2027-06-01;1;1\nA2;GROW;2026-06-01;1.00005;1`,
    };
    await expect(run(changes, world.services, (fault) => faults.push(fault))).rejects.toThrow(
        /Nothing was loaded/,
    );
    expect(faults.map((fault) => fault.split(":")[0])).toEqual([
        "shareholders.csv, line 2",
        "accounts.csv, line 4",
        "accounts.csv, line 5",
        "accounts.csv, line 6",
        "lots.csv, line 7",
        "lots.csv, line 8",
        "lots.csv, line 9",
    ]);
    expect(await users()).toEqual([]);
});

it("keeps nothing of a dry run, and refuses names that are not UTF-8", async () => {
    const { world, run, users } = await importing();
    expect((await preview(world.services, (tx) => run({}, tx))).shareholders.added).toBe(2);
    expect(await users()).toEqual([]);
    const shareholders = Buffer.from(CLEAN.shareholders.replace("Nguyễn, Łucja", "José"), "latin1");
    await expect(run({ shareholders })).rejects.toThrow(/line 2: The name is not UTF-8/);
});
