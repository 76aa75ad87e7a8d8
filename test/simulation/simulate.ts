// About three years of a fund company's life, from a seed, on the real server and database. More
// operations bring more shareholders and busier days. The same seed and count give the same run.

import { sql } from "kysely";
import { issueDueDocuments } from "../../server/documents/issue";
import { proveBooks } from "../../server/ledger/proof";
import { givenShareholder } from "../support/fixtures";
import { agreeOn } from "./auditor/agree";
import { auditOwner } from "./auditor/audit";
import { daysAfter } from "./auditor/calendar";
import { cashWaiting } from "./auditor/payments";
import { clearStaffItems, sendPayments } from "./bank";
import { ACTIONS_PER_VISIT, forOwners, liveDay, setTime } from "./days";
import { FIRST_NAV_DAY, openFunds, publishNavs } from "./market";
import { runClose } from "./office";
import { seededRandom } from "./random";

const YEARS = 3;
const STAFF_OPERATIONS_A_DAY = 6;
const DAYS_TO_CLEAR_DEBITS = 12;

function paceFor(operations) {
    const visitorsAtOnce = Math.ceil(operations / 3_200);
    const operationsADay = 2 * visitorsAtOnce * ACTIONS_PER_VISIT + STAFF_OPERATIONS_A_DAY;
    return {
        visitorsAtOnce,
        ownerCount: 3 + Math.floor(operations / 250),
        daysAYear: operations / operationsADay / YEARS,
        // A short run needs a worse bank to see as many kinds of return.
        returnChance: Math.max(0.02, 0.1 / visitorsAtOnce),
    };
}

/** Besides their sign-in, an owner holds the facts that the auditor works from. */
async function enrollOwner(world, seed, name) {
    return {
        ...(await givenShareholder(world, { name })),
        random: seededRandom(`${seed} ${name}`),
        requestCount: 0,
        accounts: [],
        orders: [],
        plans: [],
        elections: [],
        fees: [],
        centsReceived: 0n,
    };
}

/** Mostly tomorrow. The gaps, in which nobody runs anything, stretch a short run over years. */
function nextDay({ today, random, pace }) {
    const meanDaysSkipped = Math.max(0.1, 365 / pace.daysAYear - 1);
    const longestGap = Math.min(90, Math.max(30, Math.round(8 * meanDaysSkipped)));
    const isGap = random.chance(meanDaysSkipped / (longestGap / 2));
    return daysAfter(today, 1 + (isGap ? random.between(1, longestGap) : 0));
}

async function audit(sim, owners) {
    await issueDueDocuments(sim.world.services, daysAfter(sim.today, 7));
    await forOwners(owners, (owner) => auditOwner(sim, owner));
}

/** Audits one owner whenever the books are up to date, and everyone after each fifth of the run. */
async function liveYears(sim, operations, onAudit) {
    let [auditedAt, analyzedAt] = [0, 100];
    while (sim.operationCount < operations) {
        const { isUpToDate } = await liveDay(sim);
        if (isUpToDate && sim.operationCount - auditedAt >= operations / 5) {
            await audit(sim, sim.owners);
            auditedAt = sim.operationCount;
            onAudit?.(sim);
        } else if (isUpToDate) {
            await audit(sim, [sim.random.pick(sim.owners)]);
        }
        // Years pass here before autovacuum would first look at the tables.
        if (sim.operationCount > 3 * analyzedAt) {
            await sql`analyze`.execute(sim.world.db);
            analyzedAt = sim.operationCount;
        }
        sim.today = nextDay(sim);
    }
}

/** Brings everything up to date, after which no money may still be on its way. */
async function windUp(sim) {
    setTime(sim, "18:00");
    await publishNavs(sim, "9999-12-31");
    await runClose(sim);
    await clearStaffItems(sim);
    for (let round = 0; round < 3; round += 1) {
        await sendPayments(sim);
        sim.today = daysAfter(sim.today, DAYS_TO_CLEAR_DEBITS);
        setTime(sim, "18:00");
    }
    await audit(sim, sim.owners);
    await forOwners(sim.owners, async (owner) =>
        agreeOn(
            `the unsent payments of ${owner.name}`,
            0,
            (await cashWaiting(sim.world, owner)).length,
        ),
    );
    const { faults } = await proveBooks(sim.world.services);
    if (faults.length > 0) throw new Error(`The proof fails: ${JSON.stringify(faults)}`);
}

export async function simulate(world, { seed, operations, onAudit }) {
    const pace = paceFor(operations);
    const names = Array.from({ length: pace.ownerCount }, (_, index) => `Owner ${index + 1}`);
    const sim = {
        world,
        pace,
        random: seededRandom(seed),
        funds: await openFunds(world),
        owners: await forOwners(names, (name) => enrollOwner(world, seed, name)),
        closures: new Set(),
        unloadedNavs: [],
        comingBack: [],
        today: "2027-01-04",
        struckThrough: FIRST_NAV_DAY,
        operationCount: 0,
    };
    try {
        await liveYears(sim, operations, onAudit);
        await windUp(sim);
        return sim;
    } catch (cause) {
        throw new Error(
            `Seed ${seed} failed at ${sim.now}, after ${sim.operationCount} operations.\n` +
                `${cause.message}\n` +
                `Replay it with: npm run simulate -- --seed ${seed} --operations ${operations}`,
            { cause },
        );
    }
}
