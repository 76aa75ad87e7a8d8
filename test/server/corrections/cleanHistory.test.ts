// Each correction must leave the books of a history in which the mistake was never made.

import { expect, it } from "vitest";
import { closeThrough } from "../../../server/close/closeDays";
import { correctNav } from "../../../server/corrections/correctNav";
import { postFee } from "../../../server/corrections/fees";
import { reversePurchase } from "../../../server/corrections/reversePurchase";
import { inTransaction } from "../../../server/db/transaction";
import { releaseHold } from "../../../server/holds/holds";
import { STAFF } from "../../support/world";
import { startBooks } from "../ledger/books";

/** Dividends in shares and cash, a change of method, wash sales, a fee and a chain of exchanges. */
async function liveThrough(mistakes = {}) {
    const world = await startBooks();
    const { services } = world;
    const owner = await world.investor("GROW", "9000.00");
    const fixes = {
        wrongNav: () =>
            correctNav(services, { ticker: "GROW", day: "2027-01-05", nav: "24.53" }, STAFF),
        returnedDebit: () =>
            inTransaction(services, (tx) => reversePurchase(tx, unpaid.id, "It was returned.")),
        lateRelease: () => releaseHold(services, large.orderNo, STAFF),
        lateDistribution: () => world.declare("GROW", "2027-01-07", "0.3117", { longGain: "0.8" }),
    };
    await world.close("2027-01-04", { GROW: "26.10" });

    const large = await owner.buy("GROW", { amount: "50000.01" });
    const unpaid = mistakes.returnedDebit && (await owner.buy("GROW", { amount: "700.00" }));
    await owner.buy("GROW", { amount: "1000.00" });
    await owner.sell("GROW", { shares: "20.0000" });
    if (!mistakes.lateRelease) await fixes.lateRelease();
    await world.close("2027-01-05", { GROW: mistakes.wrongNav ? "25.43" : "24.53" });

    if (!mistakes.lateDistribution) await fixes.lateDistribution();
    await owner.electMethod("GROW", "fifo");
    await world.close("2027-01-07", { GROW: "23.71" });
    await postFee(
        services,
        { accountNo: owner.account.accountNo, ticker: "GROW", amount: "25" },
        STAFF,
    );
    await owner.exchange("GROW", "BOND", { amount: "4000.00" });
    await world.close("2027-01-08", { GROW: "23.90", BOND: "10.07" });

    await owner.exchange("BOND", "INTL", { shares: "150.0000" });
    const rest = await owner.exchange("GROW", "BOND", { allShares: true });
    if (rest.status === "held") await releaseHold(services, rest.orderNo, STAFF);
    await world.close("2027-01-11", { GROW: "24.02", BOND: "10.01", INTL: "40.55" });

    await owner.electPayout("BOND", "cash");
    await world.declare("BOND", "2027-01-12", "0.031");
    await world.close("2027-01-12", { BOND: "9.98" });
    await owner.electPayout("BOND", "reinvest");
    return { world, owner, fixes };
}

async function duePayments(owner) {
    return (await owner.payments()).filter(([, , , status]) => status === "due");
}

it.each([
    [["wrongNav"]],
    [["returnedDebit"]],
    [["lateRelease"]],
    [["lateDistribution"]],
    [["lateRelease", "returnedDebit", "lateDistribution"]],
    [["lateDistribution", "wrongNav", "returnedDebit", "lateRelease"]],
])("puts right %j", async (mistakes) => {
    const [clean, { world, owner, fixes }] = await Promise.all([
        liveThrough(),
        liveThrough(Object.fromEntries(mistakes.map((mistake) => [mistake, true]))),
    ]);
    expect(await owner.books()).not.toEqual(await clean.owner.books());

    for (const mistake of mistakes) {
        await fixes[mistake]();
        await world.expectProof();
    }
    expect(await owner.books()).toEqual(await clean.owner.books());

    await closeThrough(world.services, "2027-01-12", STAFF);
    expect(await duePayments(owner)).toEqual(await duePayments(clean.owner));
});
