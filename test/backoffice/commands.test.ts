import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { describe, expect, it } from "vitest";
import { runOps } from "../../backoffice/cli/runOps";
import { entriesIn, returnsFile } from "../support/bank";
import { givenFund } from "../support/fixtures";
import { openAccountFor, sendOrder } from "../support/trading";
import { newFolder, saved } from "./files";
import { officeWithHolding, startOffice } from "./office";

const says = (words) => ({ code: 0, out: expect.stringContaining(words) });
const refuses = (words) => ({ code: 1, err: expect.stringContaining(words) });

describe("the staff commands", () => {
    it("give help, and refuse bad arguments, before reading any setting", async () => {
        async function run(words) {
            let said = "";
            const stream = { write: (text) => (said += text) };
            const entry = {
                databaseUrl: expect.unreachable,
                open: expect.unreachable,
                stdout: stream,
                stderr: stream,
            };
            return [await runOps(words.split(" "), entry), said];
        }
        expect(await run("--help")).toEqual([0, expect.stringContaining("bank-file")]);
        expect(await run("close --through 2027-02-30")).toEqual([
            1,
            expect.stringContaining("Enter a real date"),
        ]);
        expect(await run("holds release 10000001")).toEqual([
            1,
            expect.stringContaining("--reason"),
        ]);
        expect(await run("navs load nowhere.csv")).toEqual([
            1,
            expect.stringContaining("no such file"),
        ]);
    });

    it("load NAVs whole or not at all, naming the file and line", async () => {
        const { ops, world } = await startOffice();
        await ops(
            "funds add --ticker GROW --min-initial 1000 --min-subsequent 50 --name",
            "Growth Fund",
        );
        world.at("2027-01-05", 18);
        const garbled = await saved("navs.csv", "date,nav\n2027-01-04,25.00\n2027-01-05,n/a");
        const jumpy = await saved("navs.csv", "date,nav\n2027-01-04,25.00\n2027-01-05,30.00");

        expect(await ops("navs load --fund GROW", garbled)).toMatchObject(
            refuses("navs.csv, line 3"),
        );
        expect(await ops("navs load --fund GROW", jumpy)).toMatchObject(refuses("--accept-moves"));
        expect(await ops("navs load --fund GROW --accept-moves", jumpy)).toMatchObject(
            says("Loaded 2 NAVs."),
        );
        await ops("funds update grow --status closed --reason Full");
        expect((await ops("funds list")).out.split("\n")).toEqual([
            "Ticker  Name             NAV  As of       First buy  Later buys  Status",
            "------  -----------  -------  ----------  ---------  ----------  ------",
            "GROW    Growth Fund  30.0000  2027-01-05     $1,000         $50  closed",
            "",
        ]);
    });

    it("preview and run the close, with progress apart from the result", async () => {
        const { ops, world, owner, account, fund, shares } = await officeWithHolding();
        await sendOrder(owner, {
            type: "buy",
            accountId: account.id,
            fundId: fund.id,
            amount: "500",
        });
        await ops(
            "distributions load",
            await saved("paid.csv", "ticker,ex date,income\nGROW,2027-01-05,0.625"),
        );
        expect(await ops("close --through 2027-01-05")).toMatchObject(refuses("before its cutoff"));

        world.at("2027-01-05", 18);
        expect(await ops("close --through 2027-01-05")).toMatchObject(
            says("holds up 1 order and a distribution"),
        );
        await ops("navs load", await saved("navs.csv", "ticker,date,nav\nGROW,2027-01-05,25"));
        expect(await ops("close --through 2027-01-05 --preview")).toMatchObject(
            says("Nothing was changed."),
        );
        expect(await shares()).toBe("40.0000");

        const closed = await ops("close --through 1/5/2027");
        expect(closed).toMatchObject({
            ...says("Closed through 2027-01-05."),
            err: expect.stringMatching(/\d of \d/),
        });
        expect(await shares()).toBe("61.0000");
    });

    it("correct a NAV and post a fee, recording who and why, and prove the books", async () => {
        const { ops, account, shares, staffActions, db } = await officeWithHolding({
            nav: "25.43",
        });
        const correct = "navs correct --fund GROW --date 2027-01-04 --nav 24.53 --reason Typo";
        expect(await ops(`${correct} --preview`)).toMatchObject(says("40.7664"));
        expect(await shares()).toBe("39.3236");
        await ops(correct);
        expect((await staffActions())[0]).toMatchObject({
            actor: expect.stringContaining("command line"),
            reason: "Typo",
        });

        await ops(
            `fees post --account ${account.accountNo} --fund GROW --amount 24.53 --reason Wire`,
        );
        expect(await shares()).toBe("39.7664");
        expect(await ops("proof")).toMatchObject(says("The books balance across 1 position."));
        await db.updateTable("positions").set({ shares: "41" }).execute();
        expect(await ops("proof")).toMatchObject(refuses(account.accountNo));
    });

    it("release and reject held orders with no second person", async () => {
        const { ops, owner, fund, order, shares } = await officeWithHolding({ amount: "60000.00" });
        const { order: second } = await openAccountFor(owner, fund, "70000.00");
        expect((await ops("holds list")).out).toMatch(
            new RegExp(`${order.orderNo} .* Over \\$50,000`),
        );

        expect(await ops(`holds release ${order.orderNo} --reason Called`)).toMatchObject(
            says("priced at 25.0000"),
        );
        expect(await ops(`holds reject ${order.orderNo} --reason Late`)).toMatchObject(
            refuses("not held"),
        );
        await ops(`holds reject ${second.orderNo} --reason Fraud`);
        expect(await ops("holds list")).toMatchObject(says("No orders are held."));
        expect(await shares()).toBe("2400.0000");
    });

    it("write a bank file over nothing else, give it again, and read its return", async () => {
        const { ops, shares } = await officeWithHolding();
        const folder = await newFolder();
        expect(
            await ops("bank-file write --out", await saved("old.ach", "not yet sent")),
        ).toMatchObject(refuses("already exists"));
        expect(await ops("bank-file write --out", join(folder, "nowhere", "a.ach"))).toMatchObject(
            refuses("nowhere"),
        );
        expect(await ops("bank-file list")).toMatchObject(says("No bank file"));

        expect(await ops("bank-file write --out", join(folder, "a.ach"))).toMatchObject(
            says("$1,000.00"),
        );
        expect(await ops("bank-file write --out", join(folder, "b.ach"))).toMatchObject(
            says("No payments are due"),
        );
        await ops("bank-file again 1 --out", join(folder, "copy.ach"));
        expect(await readdir(folder)).toEqual(["a.ach", "copy.ach"]);
        const content = await readFile(join(folder, "a.ach"), "utf8");
        expect(await readFile(join(folder, "copy.ach"), "utf8")).toBe(content);

        const returns = await saved(
            "returns.ach",
            returnsFile([[entriesIn(content)[0], "R01"]]).open(),
        );
        expect(await ops("bank-file returns --preview", returns)).toMatchObject(says("40.0000"));
        expect(await shares()).toBe("40.0000");
        expect(await ops("bank-file returns", returns)).toMatchObject(says("Purchase reversed"));
        expect(await shares()).toBeUndefined();
    });

    it("issue the documents that are due, and print those that go by post", async () => {
        const { ops, world } = await officeWithHolding();
        world.at("2027-04-05", 18);
        await ops("navs load --fund GROW", await saved("navs.csv", "date,nav\n2027-03-31,25.50"));
        await ops("close --through 2027-04-05");
        expect(await ops("documents issue --through 2027-04-05")).toMatchObject(
            says("Issued 1 document."),
        );

        const folder = await newFolder();
        expect(await ops("documents print --out", folder)).toMatchObject(
            says("2 documents to print."),
        );
        expect(await readdir(folder)).toEqual([expect.stringMatching(/\.pdf$/)]);
    });

    it("add, invite and recover shareholders", async () => {
        const { ops, world, owner } = await officeWithHolding();
        await ops(
            "shareholders add --birth-date 5/14/1980 --tax-id 987-65-4320 --email ann@example.com --city Boston --state MA --zip 02134 --street",
            "1 Elm St",
            "--name",
            "Ann Ito",
        );
        await ops("shareholders invite ann@example.com --email ito@example.com");
        expect(await ops("shareholders find ann ito")).toMatchObject(says("ito@example.com"));

        await ops(`shareholders unlock ${owner.loginId} --reason Called`);
        await ops(
            `shareholders recover-phone ${owner.loginId} --mobile 608-555-0199 --reason Letter`,
        );
        const subjects = (await world.messages(owner.email)).map(({ subject }) => subject);
        expect(subjects).toEqual(
            expect.arrayContaining(["Your sign-in is unlocked", "Your mobile number was changed"]),
        );
        expect(
            await ops(`shareholders clear-dispute ${owner.loginId} --reason Called`),
        ).toMatchObject(refuses("no open"));
    });

    it("import after a dry run that lists every bad line", async () => {
        const { ops, world } = await startOffice();
        await givenFund(world, "GROW");
        const people = await saved(
            "people.csv",
            "shareholder id,name,birth date,tax id,email,address,city,state,zip\n" +
                "S1,Ann Ito,1980-05-14,987654320,ann@example.com,1 Elm St,Boston,MA,02134",
        );
        const accounts = await saved(
            "accounts.csv",
            "account,shareholder id,registration\nA1,S1,ira",
        );
        async function importLots(row, ...flags) {
            const lots = await saved(
                "lots.csv",
                `account,ticker,date acquired,shares,cost basis${row.repeat(30)}`,
            );
            return ops(
                "import --shareholders",
                people,
                "--accounts",
                accounts,
                "--lots",
                lots,
                ...flags,
            );
        }
        const goodLot = "\nA1,GROW,2020-03-02,10,200";

        const faulty = await importLots("\nA1,GROW,2020-03-02,ten,200", "--dry-run");
        expect([faulty.code, faulty.err.match(/lots.csv, line/g).length]).toEqual([1, 30]);
        await importLots(goodLot, "--dry-run");
        expect(await ops("shareholders invite-all")).toMatchObject(says("Invited 0 shareholders."));
        expect((await importLots(goodLot)).out).toMatch(/GROW +300.0000 +\$6,000.00/);
        expect(await ops("shareholders invite-all")).toMatchObject(says("Invited 1 shareholder."));
    });

    it("keep the calendar, IRA limits, tables and keys", async () => {
        const { ops } = await startOffice();
        await ops("calendar close 2027-01-06 --reason Blizzard");
        expect(await ops("calendar list")).toMatchObject(says("2027-01-06  Blizzard"));
        expect(await ops("calendar reopen 2027-01-06 --reason Thaw")).toMatchObject(
            says("open on Jan 6"),
        );
        await ops("ira-limits set --year 2028 --contribution 8,000 --catch-up 1200");
        expect((await ops("ira-limits list")).out).toMatch(/2028 +\$8,000 +\$1,200/);
        expect(await ops("migrate")).toMatchObject(says("up to date"));
        expect(await ops("keys rotate")).toMatchObject(says("under key 1"));
    });
});
