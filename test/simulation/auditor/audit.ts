// The auditor imports nothing of the product. From the server it takes only ids, and whether a
// request was accepted, held or refused. Every date, share and cent is its own.

import { booksOf } from "./books";
import { auditPayments } from "./payments";
import { auditPlans } from "./plans";
import { auditGains, auditOrders, auditPositions, auditTransactions } from "./positions";
import { auditStatements } from "./statements";

/** Every NAV must be in, the close up to date, and the documents that are due issued. */
export async function auditOwner(sim, owner) {
    const books = booksOf(owner, sim.funds, sim.closedThrough);
    await auditPlans(sim, books);
    await auditTransactions(sim.world, books);
    await auditOrders(sim.world, books);
    await auditGains(sim.world, books);
    await auditPositions(books);
    await auditPayments(sim.world, books);
    await auditStatements(sim, books);
}
