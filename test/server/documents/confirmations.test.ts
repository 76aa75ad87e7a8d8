import { expect, test } from "vitest";
import { issueConfirmations } from "../../../server/documents/confirmations";
import { givenFund } from "../../support/fixtures";
import { addAccount, givenSaver } from "../../support/saver";
import { startBooks } from "../ledger/books";
import { documentsOf, textOf } from "./reading";

test("settling confirms each order once, with what was withheld and paid", async () => {
    const world = await startBooks();
    const saver = await givenSaver(world, "2500", { registration: "ira" });
    expect(await documentsOf(saver)).toEqual([]);
    await world.close("2027-01-04", { GROW: "24.53" });
    await saver.sell("GROW", { amount: "1000" });
    await world.close("2027-01-05");
    await issueConfirmations(world.services, [saver.openingOrder.id]);
    expect(await documentsOf(saver)).toHaveLength(2);

    const purchase = await textOf(saver, "Purchase confirmation");
    expect(purchase).toContain("Purchase: GROW Fund Shares 101.9160 NAV $24.53 Amount $2,500.00");
    expect(purchase).toContain(`Order number ${saver.openingOrder.orderNo} Trade date Jan 4, 2027`);
    expect(purchase).toContain("Order received Jan 4, 2027, 10:00 am ET IRA contribution for 2027");
    expect(await textOf(saver, "Sale confirmation")).toContain(
        "Federal income tax withheld $100.00 Paid to you $900.00",
    );
});

test("an exchange has one confirmation with both legs, found under either account", async () => {
    const world = await startBooks();
    const saver = await givenSaver(world, "2500");
    const { account } = await addAccount(world, saver, "1000");
    await world.close("2027-01-04");
    await saver.exchange("GROW", "BOND", { allShares: true, toAccountId: account.id });
    await world.close("2027-01-05");

    const text = await textOf(saver, "Exchange confirmation");
    expect(text).toContain("Exchange out: GROW Fund Shares 100.0000 NAV $25.00 Amount $2,500.00");
    expect(text).toContain("Exchange in: BOND Fund Shares 250.0000 NAV $10.00 Amount $2,500.00");
    expect(text).toContain(`Exchanged into account ${account.accountNo}`);
    expect((await documentsOf(saver, `accountId=${account.id}`))[0].title).toBe(
        "Exchange confirmation",
    );
});

test("people's text stays text, whatever was drawn before it", async () => {
    const world = await startBooks();
    const fundName = "A) Tj (B \\ <b> -> 3x4 Fund";
    world.funds.GROW = await givenFund(world, "ODDS", { name: fundName });
    // An accented letter is built from a plain one, which a later document must still spell.
    for (const [day, name, coOwnerName] of [
        ["2027-01-04", "Žofie Ķēniņa", "Ĵan Żak"],
        ["2027-01-05", "Zofia Kizza", "Jan Zak"],
    ]) {
        const coOwner = { name: coOwnerName, birthDate: "1981-02-03", taxId: "234-56-7890" };
        const saver = await givenSaver(world, "1000", {
            person: { name },
            registration: "joint",
            coOwner,
        });
        await world.close(day, { ODDS: "25.00" });
        const text = await textOf(saver, "Purchase confirmation");
        expect(text).toContain(`${name} ${coOwnerName}`);
        expect(text).toContain(fundName);
    }
});
