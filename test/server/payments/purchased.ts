import { givenFund, givenShareholder } from "../../support/fixtures";
import { closeDay, openAccountFor, sendOrder } from "../../support/trading";
import { startWorld } from "../../support/world";

/** An owner whose $2,500 purchase settled on Monday 2027-01-04, and is not yet in a bank file. */
export async function afterFirstPurchase(person) {
    const world = await startWorld();
    const [fund, bond] = [await givenFund(world, "GROW"), await givenFund(world, "BOND")];
    const owner = await givenShareholder(world, person);
    const { account, order } = await openAccountFor(owner, fund, "2500");
    const close = (day) => closeDay(world, day, { GROW: "25", BOND: "25" });
    await close("2027-01-04");

    async function trade(day, details) {
        world.at(day);
        await sendOrder(owner, { accountId: account.id, fundId: fund.id, ...details });
        await close(day);
    }
    return { world, services: world.services, fund, bond, owner, account, order, trade };
}
