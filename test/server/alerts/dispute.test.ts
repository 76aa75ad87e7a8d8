import { expect, test } from "vitest";
import { clearDispute } from "../../../server/shareholders/recover";
import { codeSentTo, isSignedIn, logIn, signInWithCode, verifyCode } from "../../support/codes";
import { givenFund, givenShareholder } from "../../support/fixtures";
import { closeDay, openAccountFor, sendOrder } from "../../support/trading";
import { sharedWorld, STAFF } from "../../support/world";

const world = await sharedWorld();

test("“This wasn’t me” shuts out every device but the one that said so", async () => {
    const owner = await givenShareholder(world);
    const own = await signInWithCode(world, owner);
    const thief = await signInWithCode(world, owner);
    const secret = (await world.call("POST", "/auth/unlock-secret", thief)).body;
    const { challengeId } = (await logIn(world, owner)).body;
    const code = await codeSentTo(world, owner.mobile);

    const [event] = (await world.call("GET", "/audit-events", own)).body.items;
    await world.call("POST", `/audit-events/${event.id}/dispute`, own);

    expect(await isSignedIn(world, thief.token)).toBe(false);
    expect((await verifyCode(world, { challengeId, code })).body.code).toBe("code_ended");
    expect((await world.call("POST", "/auth/unlock", { body: secret })).status).toBe(401);
    expect((await logIn(world, owner, { deviceToken: thief.deviceToken })).body.mfaRequired).toBe(
        true,
    );
    expect(await isSignedIn(world, own.token)).toBe(true);
    expect((await logIn(world, owner, { deviceToken: own.deviceToken })).body).toHaveProperty(
        "token",
    );
});

test("it holds open and future sales until staff clear it", async () => {
    const owner = await givenShareholder(world);
    const fund = await givenFund(world, "GROW");
    const { account } = await openAccountFor(owner, fund, "2500");
    await closeDay(world, "2027-01-04", { GROW: "25.00" });
    const sell = async () =>
        (
            await sendOrder(owner, {
                type: "sell",
                accountId: account.id,
                fundId: fund.id,
                shares: "1",
            })
        ).body;
    const statusOf = async ({ id }) => (await owner.get(`/orders/${id}`)).body.status;
    const openItems = () =>
        world.db
            .selectFrom("staffItems")
            .select("kind")
            .where("userId", "=", owner.id)
            .where("resolvedAt", "is", null)
            .execute();

    const earlier = await sell();
    const [event] = (await owner.get("/audit-events")).body.items;
    await owner.post(`/audit-events/${event.id}/dispute`);
    expect([earlier.status, await statusOf(earlier), (await sell()).status]).toEqual([
        "submitted",
        "held",
        "held",
    ]);
    expect(await openItems()).toEqual([{ kind: "dispute" }]);

    await clearDispute(world.services, owner.id, STAFF);
    expect([await statusOf(earlier), (await sell()).status]).toEqual(["held", "submitted"]);
    expect(await openItems()).toEqual([]);
    await expect(clearDispute(world.services, owner.id, STAFF)).rejects.toThrow("has no open");
});
