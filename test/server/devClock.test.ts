import { expect, it } from "vitest";
import { liveUntil } from "../../dev/moveClock";
import { easternInstant, today } from "../../server/clock";
import { listBankFiles } from "../../server/payments/bankFiles";
import { givenNewInvestor } from "./orders/investor";

it("dates each day's events on that day when the dev clock lives through several", async () => {
    const { world, plan, list } = await givenNewInvestor();
    await plan({ startDate: "2027-01-06" });
    const clock = { ...world.services.clock, set: async (instant) => world.setNow(instant) };

    await liveUntil({ ...world.services, clock }, easternInstant("2027-01-11", 10));

    const settlements = (await list("/audit-events")).filter(({ detail }) =>
        detail.includes("settled"),
    );
    expect(settlements.map(({ createdAt }) => createdAt.slice(0, 10))).toEqual([
        "2027-01-06",
        "2027-01-04",
    ]);
    expect((await listBankFiles(world.services)).map(({ writtenOn }) => writtenOn)).toEqual([
        "2027-01-06",
        "2027-01-04",
    ]);
    expect(today(clock)).toBe("2027-01-11");
});
