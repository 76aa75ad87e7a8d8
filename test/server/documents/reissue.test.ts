import { describe, expect, test } from "vitest";
import { correctNav } from "../../../server/corrections/correctNav";
import { reversePurchase } from "../../../server/corrections/reversePurchase";
import { inTransaction } from "../../../server/db/transaction";
import { issueDueDocuments } from "../../../server/documents/issue";
import { reissueDocuments } from "../../../server/documents/reissue";
import { givenNavs } from "../../support/fixtures";
import { columns, givenSaver } from "../../support/saver";
import { STAFF } from "../../support/world";
import { startBooks } from "../ledger/books";
import { documentsOf, download, pagesOf, textOf } from "./reading";

/** $1,000 bought at 25.43 and $500 at 25.00, with the fourth quarter's statement issued. */
async function givenIssued(yearEndNavs = { GROW: "25.00" }) {
    const world = await startBooks();
    world.at("2027-12-29");
    const saver = await givenSaver(world, "1000");
    await world.close("2027-12-29", { GROW: "25.43" });
    const secondOrder = await saver.buy("GROW", { amount: "500" });
    await world.close("2027-12-30");
    await world.close("2027-12-31", yearEndNavs);
    await issueDueDocuments(world.services, "2027-12-31");
    return {
        world,
        saver,
        secondOrder,
        correct: (day, nav) => correctNav(world.services, { ticker: "GROW", day, nav }, STAFF),
        corrected: async () =>
            (await documentsOf(saver)).filter((each) => each.corrected).map((each) => each.period),
    };
}

describe("a correction", () => {
    test("reissues only what changed, and leaves the originals as they were issued", async () => {
        const { world, saver, correct } = await givenIssued();
        await correct("2027-12-29", "24.53");

        const documents = await documentsOf(saver);
        expect(columns(documents, "period", "title", "corrected")).toEqual([
            ["2027-Q4", "Q4 2027 statement", true],
            ["2027-Q4", "Q4 2027 statement (replaced)", false],
            ["2027-12-30", "Purchase confirmation", false],
            ["2027-12-29", "Purchase confirmation", true],
            ["2027-12-29", "Purchase confirmation (replaced)", false],
        ]);
        const [current] = await pagesOf(await download(saver, documents[0]));
        const [original] = await pagesOf(await download(saver, documents[1]));
        expect(current).toMatch(/CORRECTED.*Closing value \$1,519\.16/);
        expect(original).toContain("Closing value $1,483.09");

        const restated = [{ accountId: saver.account.id, from: "2027-01-01" }];
        expect(await inTransaction(world.services, (tx) => reissueDocuments(tx, restated))).toBe(0);
    });

    test("of a quarter's closing NAV reaches holders who did not trade at it", async () => {
        const { saver, correct, corrected } = await givenIssued();
        await correct("2027-12-31", "26.00");
        expect(await corrected()).toEqual(["2027-Q4"]);
        expect(await textOf(saver, "Q4 2027 statement")).toContain("Closing value $1,542.41");
    });

    test("follows a closing NAV that was loaded late", async () => {
        const { world, saver } = await givenIssued({ BOND: "10.00" });
        await givenNavs(world, "2027-12-31", { GROW: "26.00" });
        expect(await textOf(saver, "Q4 2027 statement")).toContain("Closing value $1,542.41");
    });

    test("takes a reversed purchase off its confirmation and statement", async () => {
        const { world, saver, secondOrder, corrected } = await givenIssued();
        const reverse = ({ id }) =>
            inTransaction(world.services, (tx) => reversePurchase(tx, id, "It was not paid."));
        await reverse(secondOrder);
        expect(await corrected()).toEqual(["2027-Q4", "2027-12-30"]);
        expect(await textOf(saver, "Purchase confirmation")).toContain("This order was reversed");
        expect(await textOf(saver, "Q4 2027 statement")).toContain("Additions $1,000.00");

        await reverse(saver.openingOrder);
        expect(await textOf(saver, "Q4 2027 statement")).toContain("Closing value $0.00");
    });

    test("issues a tax form that was not needed before", async () => {
        const { world, saver } = await givenIssued();
        await issueDueDocuments(world.services, "2028-01-15");
        expect(await documentsOf(saver, "kind=tax_form")).toEqual([]);
        await world.declare("GROW", "2027-12-31", "1.00");
        expect(await documentsOf(saver, "kind=tax_form")).toMatchObject([
            { title: "2027 Form 1099-DIV", period: "2027", corrected: false },
        ]);
    });
});
