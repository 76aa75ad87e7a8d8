// The bank's view. It knows only the text of the files, and keeps each owner's running total.

import { readReturns } from "../../server/payments/returns";
import { listStaffItems, payStaffItem, resolveStaffItem } from "../../server/payments/staffItems";
import { returnsFile, sendBankFile } from "../support/bank";
import { STAFF } from "../support/world";
import { daysAfter } from "./auditor/calendar";
import { centsOf } from "./auditor/numbers";

const CHECKING_DEBIT = "27";

export async function sendPayments(sim) {
    const { entries } = await sendBankFile(sim.world.services);
    const ownerNamed = new Map(sim.owners.map((owner) => [owner.name.toUpperCase(), owner]));
    const transfers = entries.map((entry) => {
        const owner = ownerNamed.get(entry.line.slice(54, 76).trim().toUpperCase());
        const cash = BigInt(entry.code === CHECKING_DEBIT ? -entry.cents : entry.cents);
        const place = owner.orders.findLastIndex(({ orderNo }) => orderNo === entry.reference);
        return { entry, owner, cash, place };
    });
    // The file's own order follows random ids, which a replay would not repeat.
    transfers.sort(
        (first, second) => first.place - second.place || Number(first.cash - second.cash),
    );
    for (const { entry, owner, cash, place } of transfers) {
        owner.centsReceived += cash;
        if (!owner.random.chance(sim.pace.returnChance)) continue;
        const arrives = daysAfter(
            sim.today,
            owner.random.pick([2, 4, owner.random.between(5, 60)]),
        );
        sim.comingBack.push({ entry, owner, cash, order: owner.orders[place], arrives });
    }
}

export async function takeReturns(sim) {
    const returned = sim.comingBack.filter(({ arrives }) => arrives <= sim.today);
    if (returned.length === 0) return;
    sim.comingBack = sim.comingBack.filter(({ arrives }) => arrives > sim.today);

    const file = returnsFile(returned.map(({ entry, cash }) => [entry, cash < 0n ? "R01" : "R03"]));
    await readReturns(sim.world.services, file, STAFF);
    if (sim.random.chance(0.2)) await readReturns(sim.world.services, file, STAFF);
    for (const { owner, cash, order } of returned) {
        owner.centsReceived -= cash;
        if (cash > 0n) continue;
        order.state = "rejected";
        if (order.plan?.state === "active") order.plan.state = "paused";
    }
}

/** Staff send returned credits again, and collect by hand what a correction left overpaid. */
export async function clearStaffItems(sim) {
    const { services } = sim.world;
    const items = await listStaffItems(services);
    for (const { id, userId, isPayable, amount } of items) {
        const owner = sim.owners.find((each) => each.id === userId);
        if (isPayable) {
            await payStaffItem(services, { id, bankLinkId: owner.bankLinkId }, STAFF);
        } else {
            await resolveStaffItem(services, id, STAFF);
            owner.centsReceived -= centsOf(amount);
        }
    }
    if (items.length > 0) await clearStaffItems(sim);
}
