import { expect, test } from "vitest";
import { DAY_MS, MINUTE_MS } from "../../../rules/days";
import { purgeExpired } from "../../../server/access/purge";
import { isSignedIn, logIn, repeat, signInWithCode, statuses } from "../../support/codes";
import { givenShareholder, signInAs } from "../../support/fixtures";
import { sharedWorld } from "../../support/world";

const world = await sharedWorld();

const newSession = async () => signInAs(world, (await givenShareholder(world)).id);
const stayActive = (token) => world.call("POST", "/auth/activity", { token });

test("a token is 256 bits, and nothing near it signs in", async () => {
    const token = await newSession();
    expect(Buffer.from(token, "base64url")).toHaveLength(32);
    expect(await isSignedIn(world, token)).toBe(true);
    expect(await isSignedIn(world, token.slice(1))).toBe(false);
});

test("ten idle minutes end a session, whatever the app refreshed meanwhile", async () => {
    const token = await newSession();
    world.advance(10 * MINUTE_MS - 1);
    expect(await isSignedIn(world, token)).toBe(true);
    world.advance(1);
    expect((await stayActive(token)).status).toBe(401);
});

test("activity keeps a session for eight hours at most", async () => {
    const token = await newSession();
    const replies = await repeat(60, () => {
        world.advance(8 * MINUTE_MS);
        return stayActive(token);
    });
    expect(statuses(replies)).toEqual([...Array(59).fill(200), 401]);
});

test("signing out ends that session and no other", async () => {
    const owner = await givenShareholder(world);
    const [phone, laptop] = await repeat(2, () => signInAs(world, owner.id));
    await world.call("POST", "/auth/logout", { token: phone });
    expect(await isSignedIn(world, phone)).toBe(false);
    expect(await isSignedIn(world, laptop)).toBe(true);
});

test("the purge leaves only what is still in use", async () => {
    const owner = await givenShareholder(world);
    await signInWithCode(world, owner, { deviceLabel: "Phone" });
    await signInWithCode(world, owner, { deviceLabel: "Library", remember: false });
    world.advance(31 * DAY_MS);
    const token = await signInAs(world, owner.id);
    await logIn(world, { loginId: "someone", password: "wrong" });

    await purgeExpired(world.services);
    const count = async (table) => (await world.db.selectFrom(table).selectAll().execute()).length;
    expect(await Promise.all(["sessions", "challenges", "lockouts"].map(count))).toEqual([1, 0, 1]);
    const devices = (await world.call("GET", "/devices", { token })).body.items;
    expect(devices.map(({ label }) => label)).toEqual(["Test device", "Phone"]);
});
