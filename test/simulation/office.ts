// The back office's routine: plan runs, holds, fees and the close.

import { closeThrough } from "../../server/close/closeDays";
import { postFee } from "../../server/corrections/fees";
import { preview } from "../../server/db/transaction";
import { rejectHold, releaseHold } from "../../server/holds/holds";
import { runTodaysPlans } from "../../server/plans/runPlans";
import { STAFF } from "../support/world";
import { agreeOn } from "./auditor/agree";
import { dollarText } from "./auditor/numbers";
import { followPlans } from "./auditor/plans";
import { pickPosition } from "./trading";

const FEE_REFUSALS = ["not_closed", "no_nav", "fee_too_large", "fee_too_small"];

export async function runPlans(sim) {
    await runTodaysPlans(sim.world.services);
    await followPlans(sim);
}

/** Leaves most for another day, so that many are released after their trade date has closed. */
export async function reviewHolds(sim) {
    const held = sim.owners.flatMap(({ orders }) => orders.filter(({ state }) => state === "held"));
    for (const order of held.filter(() => sim.random.chance(0.3))) {
        const isApproved = sim.random.chance(0.8);
        await (isApproved ? releaseHold : rejectHold)(sim.world.services, order.orderNo, STAFF);
        order.state = isApproved ? "accepted" : "rejected";
    }
}

export async function chargeFee(sim) {
    const owner = sim.random.pick(sim.owners);
    const { account, fund } = (await pickPosition(sim, owner)) ?? {};
    if (!account) return;
    const cents = BigInt(sim.random.between(1, 75_00));
    const fee = { accountNo: account.accountNo, ticker: fund.ticker, amount: dollarText(cents) };
    try {
        await postFee(sim.world.services, fee, STAFF);
        owner.fees.push({ account, fund, cents, day: sim.closedThrough });
    } catch (error) {
        if (!FEE_REFUSALS.includes(error.refusal?.code)) throw error;
    }
}

/** Sometimes previewed first, run twice, run from two places at once, or in small chunks. */
export async function runClose(sim) {
    const { services } = sim.world;
    const chunkSize = sim.random.chance(0.1) ? sim.owners.length : undefined;
    const close = (on = services) =>
        closeThrough(on, sim.struckThrough, STAFF, undefined, chunkSize);
    const { lastClosed } = await sim.random.weighted([
        [17, close],
        [1, () => preview(services, close).then(() => close())],
        [1, () => close().then(() => close())],
        [1, () => Promise.all([close(), close()]).then(() => close())],
    ])();
    if (sim.unloadedNavs.length === 0)
        agreeOn("the last closed day", sim.struckThrough, lastClosed);
    sim.closedThrough = lastClosed;
    await followPlans(sim);
}
