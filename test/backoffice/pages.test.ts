import { text } from "node:stream/consumers";
import { sql } from "kysely";
import { describe, expect, it } from "vitest";
import { LIMITS } from "../../rules/limits";
import { inTransaction } from "../../server/db/transaction";
import { lockAllBooks } from "../../server/ledger/locks";
import { startRun } from "../../server/staff/runs";
import { entriesIn, returnsFile, sendBankFile } from "../support/bank";
import { closeDay, sendOrder } from "../support/trading";
import { saved } from "./files";
import { officeWithHolding, startOffice } from "./office";

async function withSaleOn(day) {
    const office = await officeWithHolding();
    const { world, services, owner, account, fund } = office;
    await sendBankFile(services);
    world.at(day);
    const { body: sale } = await sendOrder(owner, {
        type: "sell",
        accountId: account.id,
        fundId: fund.id,
        shares: "10",
    });
    world.at(day, 18);
    return { ...office, sale, clerk: await office.signedIn("kim") };
}

describe("the daily close", () => {
    it("names what blocks it, changes nothing in a preview, and then settles", async () => {
        const { clerk, shares } = await withSaleOn("2027-01-05");
        expect((await clerk.get("/close")).text).toContain(
            "GROW has no NAV for Jan 5, which holds up 1 order.",
        );

        const preview = await clerk.submit("/close", {
            action: "enterNavs",
            subject: "2027-01-05",
            "nav:GROW": "$26",
            choice: "preview",
        });
        expect(preview.text).toMatch(/Orders settled 1 .* Sell orders for Jan 5 \$260.00/);
        expect(await shares()).toBe("40.0000");

        expect((await clerk.submit(preview.url, { action: "close" })).text).toContain(
            "Closed and balanced through Jan 5, 2027.",
        );
        expect(await shares()).toBe("30.0000");
        expect((await clerk.get("/bank-files")).text).toContain(
            "1 payment waits for a purchase’s debit to clear.",
        );
    });

    it("settles an order released after its day, without waiting for the next evening", async () => {
        const { world, signedIn, ops, order } = await officeWithHolding({ amount: "60000.00" });
        world.at("2027-01-05", 9);
        const clerk = await signedIn("kim");
        await ops(`holds release ${order.orderNo} --reason Called`);
        expect((await clerk.get("/close")).text).toContain("1 order was released after the close");

        await clerk.submit("/close", { action: "settle" });
        const { text: page } = await clerk.get("/close");
        expect(page).toContain("1 payment to send");
        expect(page).not.toContain("released after the close");
    });

    it("runs one at a time, and knows a run whose server has died", async () => {
        const { clerk, services, db } = await withSaleOn("2027-01-05");
        const by = { staffId: clerk.id, hands: [clerk.id], actor: "kim", reason: "Daily close" };
        const quiet = { ...services, log: services.log.child({}, { level: "silent" }) };

        const run = await inTransaction(services, async (blocker) => {
            await lockAllBooks(blocker);
            const started = await startRun(quiet, { kind: "close", through: "2027-01-05" }, by);
            const page = () => clerk.get(`/close/runs/${started.id}`);
            expect((await page()).headers.refresh).toBe("1");
            expect((await clerk.post("/close", { action: "prove" })).text).toContain(
                "Another run is going.",
            );

            await sql`select pg_terminate_backend(lease_id, 60000) from runs`.execute(db);
            expect((await page()).text).toContain("This run was cut short.");
            return started;
        });
        await run.finished;
    });

    it("lists the faults of a proof that fails", async () => {
        const { signedIn, db } = await officeWithHolding();
        const clerk = await signedIn("kim");
        await db.updateTable("positions").set({ shares: "41" }).execute();
        expect((await clerk.submit("/close", { action: "prove" })).text).toContain(
            "The proof found",
        );
        expect((await clerk.get("/close")).text).toMatch(/Proof \d+ faults?/);
    });
});

it("writes a bank file, gives it again, and pays a returned credit once more", async () => {
    const { world, owner, clerk } = await withSaleOn("2027-01-12");
    await closeDay(world, "2027-01-12", { GROW: "25.00" });
    expect((await clerk.get("/bank-files")).text).toContain("Credits, money out $250.00");
    expect((await clerk.submit("/bank-files", { action: "write" })).text).toContain(
        "File 2 is ready",
    );

    const download = async () =>
        (await clerk.post("/bank-files", { action: "download", subject: "2" })).html;
    const content = await download();
    expect(await download()).toBe(content);

    const file = new File(
        [await text(returnsFile([[entriesIn(content)[0], "R02"]]).open())],
        "returns.ach",
    );
    const previewed = await clerk.post("/bank-files", { action: "upload", file });
    expect(previewed.text).toMatch(/Nothing has been changed yet.*Returned payment/);
    expect((await clerk.get("/bank-files")).text).toContain("Nothing to follow up");
    expect((await clerk.confirm("/bank-files", previewed)).text).toContain(
        "0 purchases reversed, and 1 item to follow up",
    );
    expect((await clerk.post("/bank-files", { action: "upload", file })).text).toContain(
        "Already read",
    );

    const [item] = /\/bank-files\/items\/[\w-]+/.exec((await clerk.get("/bank-files")).html);
    const paid = await clerk.submit(item, {
        action: "settle",
        choice: "pay",
        bankLinkId: owner.bankLinkId,
        reason: "Account reopened",
    });
    expect(paid.text).toMatch(/Due now .* Credits, money out \$250.00 .* Nothing to follow up/);
});

describe("a distribution for a closed day", () => {
    async function afterTwoCloses() {
        const office = await officeWithHolding();
        await closeDay(office.world, "2027-01-05", { GROW: "25.00" });
        return { ...office, clerk: await office.signedIn("kim") };
    }
    // Longer than an ordinary form may be.
    const longFile = `ex date,income\n2027-01-05,0.625${"\n".repeat(LIMITS.requestBytes)}`;

    it.each([
        ["typed", { action: "declare", exDate: "2027-01-05", income: "0.625" }],
        ["uploaded", { action: "upload", file: new File([longFile], "late.csv") }],
    ])("is paid only once its preview is confirmed, when %s", async (_how, form) => {
        const { clerk, shares } = await afterTwoCloses();

        const previewed = await clerk.post("/distributions/new", { ticker: "GROW", ...form });
        expect(previewed.text).toMatch(
            /2.50% of NAV.*\$25.00 will be paid at once.*41.0000 from 40.0000/,
        );
        expect(await shares()).toBe("40.0000");

        expect((await clerk.confirm("/distributions/new", previewed)).text).toContain(
            "1 holding was paid.",
        );
        expect(await shares()).toBe("41.0000");
    });

    it("can be previewed, and corrected once paid, by command", async () => {
        const { ops, shares } = await afterTwoCloses();
        const path = await saved("late.csv", "ticker,ex date,income\nGROW,2027-01-05,0.625");

        expect((await ops("distributions load --preview", path)).out).toMatch(
            /2.50% +\$25.00 +at once[^]*41.0000/,
        );
        expect(await shares()).toBe("40.0000");
        await ops("distributions load", path);
        expect(await shares()).toBe("41.0000");
        await ops(
            "distributions correct --fund grow --date 2027-01-05 --income .0625 --short-gain 0 --long-gain 0 --reason Typo",
        );
        expect(await shares()).toBe("40.1000");
    });
});

describe("a shareholder's page", () => {
    it("clears a report, after which one person may release a small sale", async () => {
        const { clerk, owner, sale } = await withSaleOn("2027-01-05");
        const [event] = (await owner.get("/audit-events")).body.items;
        await owner.post(`/audit-events/${event.id}/dispute`);
        const release = () =>
            clerk.submit(`/holds/${sale.orderNo}`, {
                action: "decide",
                choice: "release",
                reason: "Called",
            });

        expect((await release()).status).toBe(409);
        await clerk.post(`/shareholders/${owner.id}`, {
            action: "clearDispute",
            reason: "It was their spouse",
        });
        expect((await release()).text).toContain(`Order ${sale.orderNo} is released.`);
    });

    it("charges a fee once for a double click", async () => {
        const { signedIn, owner, account, shares } = await officeWithHolding();
        const clerk = await signedIn("kim");
        const post = (formId) =>
            clerk.post(`/shareholders/${owner.id}`, {
                action: "postFee",
                formId,
                holding: `${account.accountNo} GROW`,
                amount: "25",
                reason: "Wire fee",
            });

        await Promise.all([post("first"), post("first")]);
        expect(await shares()).toBe("39.0000");
        await post("second");
        expect(await shares()).toBe("38.0000");
    });

    it("is made by adding someone, who is then invited and can be found", async () => {
        const { signedIn, world } = await startOffice();
        const clerk = await signedIn("kim");
        const page = await clerk.submit("/shareholders/new", {
            action: "add",
            name: "Łucja Nguyễn",
            birthDate: "1980-05-14",
            taxId: "123-45-6789",
            email: "lucja@example.com",
            "address.line1": "1 Elm St",
            "address.city": "Boston",
            "address.state": "MA",
            "address.zip": "02134",
        });
        expect(page.text).toContain("Their invitation works until");
        expect(await world.messages("lucja@example.com")).toHaveLength(1);
        expect((await clerk.get("/shareholders?words=nguyen")).html).toContain(page.url);
    });
});

it("lists a message that cannot be sent until it is discarded", async () => {
    const { signedIn, world, services, owner } = await officeWithHolding();
    const clerk = await signedIn("kim");
    await world.messages();
    services.mail.send = () => Promise.reject(new Error("550 No such mailbox"));
    await clerk.post(`/shareholders/${owner.id}`, { action: "unlock", reason: "Called" });
    await world.messages();

    const page = await clerk.get("/messages");
    expect(page.text).toContain("550 No such mailbox");
    const [, subject] = /name="subject" value="([^"]+)"/.exec(page.html);
    expect(
        (await clerk.submit("/messages", { action: "discard", subject, reason: "Dead address" }))
            .text,
    ).toContain("Everything has been sent");
});

it("keeps funds, distributions and the calendar", async () => {
    const { signedIn, db } = await startOffice();
    const clerk = await signedIn("kim");
    const fund = {
        action: "save",
        ticker: "bond",
        name: "Core Bond",
        minInitial: "1,000",
        minSubsequent: "50",
        expenseRatio: "",
    };
    await clerk.post("/funds/new", fund);
    const edited = await clerk.submit("/funds/BOND/edit", {
        ...fund,
        expenseRatio: "0.18",
        objective: "Steady\r\nincome.",
        reason: "Prospectus",
    });
    expect(edited.text).toContain("Expense ratio 0.18% Steady income.");

    await clerk.post("/distributions/new", {
        action: "declare",
        ticker: "BOND",
        exDate: "2027-01-06",
        payDate: "",
        income: "$.45",
        choice: "confirm",
    });
    await clerk.post("/calendar", { action: "declare", date: "2027-01-06", reason: "Blizzard" });
    expect((await clerk.get("/distributions")).text).toContain("Jan 7, 2027 Jan 7, 2027 $0.4500");
    expect(
        (
            await clerk.submit("/calendar", {
                action: "remove",
                date: "2027-01-06",
                reason: "It passed",
            })
        ).text,
    ).not.toContain("Blizzard");

    const { id } = await db.selectFrom("distributions").select("id").executeTakeFirst();
    expect(
        (await clerk.submit("/distributions", { action: "withdraw", id, reason: "Wrong fund" }))
            .text,
    ).not.toContain("$0.4500");
});

it("searches the audit trail by words, names and days", async () => {
    const { clerk, sale } = await withSaleOn("2027-01-05");
    const search = async (query) => (await clerk.get(`/audit?${new URLSearchParams(query)}`)).text;

    expect(await search({ words: "TESTER bank wrote" })).toContain("Wrote bank file 1");
    expect(await search({ words: "wrote", from: "2027-01-05" })).toContain("No entry matches");
    expect(await search({ words: "wr_te" })).toContain("No entry matches");
    expect(
        await search({ trail: "shareholders", words: "whitfield sell", to: "2027-01-05" }),
    ).toContain(sale.orderNo);
});

it("keeps a browser's choice of theme", async () => {
    const viewer = await (await startOffice()).signedIn("val", "viewer");
    await viewer.post("/me", { action: "appearance", choice: "dark" });
    expect((await viewer.get("/funds")).html).toContain('data-appearance="dark"');
});
