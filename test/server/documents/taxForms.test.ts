import { expect, test } from "vitest";
import { issueDueDocuments } from "../../../server/documents/issue";
import { givenSaver } from "../../support/saver";
import { startBooks } from "../ledger/books";
import { documentsOf, textOf } from "./reading";

async function startYearEnd() {
    const world = await startBooks();
    world.at("2027-12-28");
    return world;
}

async function closeAndIssue(world, day) {
    await world.close(day);
    return issueDueDocuments(world.services, day);
}

async function taxFormsOf(owner) {
    return (await documentsOf(owner, "kind=tax_form")).map(({ title }) => title).sort();
}

test("Form 1099-DIV counts short gains as ordinary, from $10, outside IRAs", async () => {
    const world = await startYearEnd();
    const saver = await givenSaver(world, "5000");
    const small = await givenSaver(world, "1000");
    const ira = await givenSaver(world, "5000", { registration: "ira" });
    await world.close("2027-12-28");
    await world.declare("GROW", "2027-12-29", "0.10", {
        shortGain: "0.02",
        longGain: "0.11",
        payDate: "2028-01-05",
    });
    await world.close("2027-12-29");
    await world.declare("GROW", "2028-01-03", "0.50");
    await world.close("2028-01-03");
    await closeAndIssue(world, "2028-01-18");

    const text = await textOf(saver, "2027 Form 1099-DIV");
    expect(text).toContain("1a Total ordinary dividends $24.00");
    expect(text).toContain("1b Qualified dividends See below");
    expect(text).toContain("2a Total capital gain distributions $22.00");
    expect(text).toContain(`Your TIN XXX-XX-${saver.taxId.slice(-4)}`);
    expect(text).toContain(`Payer’s TIN ${world.services.company.taxId}`);
    expect([await taxFormsOf(small), await taxFormsOf(ira)]).toEqual([[], []]);
});

test("Form 1099-B waits out January's wash sales, and splits by term and cover", async () => {
    const world = await startYearEnd();
    const saver = await givenSaver(world, "5000");
    await saver.bringLots("BOND", [
        { acquired: "2010-06-01", shares: "50.0000", basis: "300.00" },
        { acquired: "2015-06-01", shares: "60.0000", basis: "400.00" },
        { acquired: "2016-06-01", shares: "40.0000", basis: "350.00" },
    ]);
    await world.close("2027-12-28");
    await saver.sell("GROW", { allShares: true });
    await saver.exchange("BOND", "INTL", { allShares: true });
    await world.close("2027-12-29", { GROW: "24.00", BOND: "10.00", INTL: "40.00" });
    await closeAndIssue(world, "2028-01-27");
    expect(await taxFormsOf(saver)).toEqual([]);
    await saver.buy("GROW", { amount: "1250" });
    await world.close("2028-01-28");
    await issueDueDocuments(world.services, "2028-01-30");

    const text = await textOf(saver, "2027 Form 1099-B");
    expect(text).toContain(
        "Proceeds $6,300.00 − Cost basis $6,050.00 + Wash sale loss $50.00 = Gain or loss $300.00",
    );
    const [, short, long, noncovered] = text.split(/(?:Short|Long)-term, /);
    expect(short).toContain(
        "200.0000 shares 12/28/2027 12/29/2027 $4,800.00 $5,000.00 $50.00 −$150.00",
    );
    expect(long).toContain("100.0000 shares Various 12/29/2027 $1,000.00 $700.00 $0.00 $300.00");
    expect(noncovered).toContain(
        "50.0000 shares 06/01/2010 12/29/2027 $500.00 $350.00 $0.00 $150.00",
    );
});

test("Form 1099-R reports each side of age 59½ apart, and no exchange", async () => {
    const world = await startYearEnd();
    const saver = await givenSaver(world, "7000", {
        registration: "ira",
        person: { birthDate: "1968-06-30" },
    });
    await world.close("2027-12-28");
    await saver.sell("GROW", { amount: "1000" });
    await world.close("2027-12-29");
    await saver.sell("GROW", { amount: "400", withholdingPercent: 0 });
    await saver.exchange("GROW", "BOND", { amount: "1000" });
    await world.close("2027-12-30");
    await closeAndIssue(world, "2028-01-31");

    expect(await taxFormsOf(saver)).toEqual(["2027 Form 1099-R"]);
    const [, early, normal] = (await textOf(saver, "2027 Form 1099-R")).split("age 59½");
    expect(early).toContain("1 Gross distribution $1,000.00");
    expect(early).toContain("4 Federal income tax withheld $100.00 7a Distribution code 1");
    expect(normal).toContain("1 Gross distribution $400.00");
    expect(normal).toContain("4 Federal income tax withheld $0.00 7a Distribution code 7");
});

test("Form 5498 takes contributions until filing day, and gives the required distribution", async () => {
    const world = await startYearEnd();
    const saver = await givenSaver(world, "40000", {
        registration: "ira",
        contribution: "rollover",
        person: { birthDate: "1954-03-09" },
    });
    await saver.bringLots("BOND", [
        { acquired: "2015-06-01", shares: "26400.0000", basis: "200000.00" },
    ]);
    await saver.buy("GROW", { amount: "2000" });
    await world.close("2027-12-28");
    await closeAndIssue(world, "2027-12-31");
    expect(await textOf(saver, "Q4 2027 statement")).toContain(
        "required minimum distribution for 2028 is $12,000.00",
    );

    world.at("2028-01-03");
    await saver.buy("GROW", { amount: "1500", contribution: 2027 });
    await saver.buy("GROW", { amount: "700", contribution: 2028 });
    await saver.buy("GROW", { amount: "900", contribution: "rollover" });
    const newcomer = await givenSaver(world, "1000", { registration: "ira" });
    await newcomer.bringLots("BOND", [{ acquired: "2015-06-01", shares: "1.0000", basis: "9.00" }]);
    await world.close("2028-01-03");
    await closeAndIssue(world, "2028-04-17");
    expect(await taxFormsOf(saver)).toEqual([]);
    await closeAndIssue(world, "2028-04-18");
    expect(await taxFormsOf(newcomer)).toEqual([]);

    const text = await textOf(saver, "2027 Form 5498");
    expect(text).toContain("1 IRA contributions $3,500.00 2 Rollover contributions $40,000.00");
    expect(text).toContain("5 Fair market value of account $306,000.00");
    expect(text).toContain("12a RMD date Dec 31, 2028 12b RMD amount $12,000.00");
});
