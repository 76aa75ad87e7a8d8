import { expect, test, vi } from "vitest";
import { MINUTE_MS } from "../../../rules/days";
import { tryUnderLockout } from "../../../server/access/lockout";
import {
    atOnce,
    codeSentTo,
    logIn,
    mailSubjects,
    repeat,
    statuses,
    verifyCode,
} from "../../support/codes";
import { givenShareholder } from "../../support/fixtures";
import { sharedWorld } from "../../support/world";

const world = await sharedWorld();

const guess = ({ loginId }) => logIn(world, { loginId, password: "not-the-password-1" });

test("the fifth wrong password locks for fifteen minutes, and the owner is told once", async () => {
    world.at("2027-01-04", 10);
    const owner = await givenShareholder(world);
    const replies = await repeat(6, () => guess(owner));

    expect(statuses(replies)).toEqual([401, 401, 401, 401, 423, 423]);
    expect(replies[4].body.locked_until).toBe("2027-01-04T15:15:00.000Z");
    expect(replies[4].body.message).toContain("10:15 am ET");
    expect(await mailSubjects(world, owner.email)).toEqual(["Your sign-in is locked"]);
});

test("the right password is refused during the lock, and no try extends it", async () => {
    const owner = await givenShareholder(world);
    const locked = (await repeat(5, () => guess(owner))).at(-1);

    world.advance(15 * MINUTE_MS - 1);
    expect((await guess(owner)).body).toEqual(locked.body);
    expect((await logIn(world, owner)).body).toEqual(locked.body);

    world.advance(1);
    expect(statuses(await repeat(4, () => guess(owner)))).toEqual([401, 401, 401, 401]);
    expect((await logIn(world, owner)).status).toBe(200);
});

test("the right password starts the count again", async () => {
    const owner = await givenShareholder(world);
    await repeat(4, () => guess(owner));
    await logIn(world, owner);
    expect(statuses(await repeat(5, () => guess(owner)))).toEqual([401, 401, 401, 401, 423]);
});

test("an unknown user ID gets the same answers as a real one, and is not stored", async () => {
    const owner = await givenShareholder(world);
    const answers = async (person) =>
        (await repeat(6, () => guess(person))).map(({ status, body }) => ({ status, body }));

    expect(await answers({ loginId: "my-password-by-mistake" })).toEqual(await answers(owner));
    const stored = await world.db.selectFrom("lockouts").selectAll().execute();
    expect(JSON.stringify(stored)).not.toContain("my-password-by-mistake");
});

test("a user ID ignores case and outer spaces, for signing in and for the count", async () => {
    const owner = await givenShareholder(world, { loginId: "maria" });
    expect((await logIn(world, { ...owner, loginId: " MARIA " })).status).toBe(200);

    const spellings = ["maria", "Maria", " maria", "MARIA ", "mAria"];
    const replies = await repeat(5, (index) => guess({ loginId: spellings[index] }));
    expect(replies.at(-1).status).toBe(423);
});

test("of twenty guesses at once, five are tried", async () => {
    const isRight = vi.fn(async () => false);
    await atOnce(20, () => tryUnderLockout(world.services, "anyone", isRight));
    expect(isRight).toHaveBeenCalledTimes(5);

    const owner = await givenShareholder(world);
    const replies = await atOnce(20, () => guess(owner));
    expect(statuses(replies).sort()).toEqual([...Array(4).fill(401), ...Array(16).fill(423)]);
});

test("twenty right passwords at once lock no one out", async () => {
    const attempts = await atOnce(20, () =>
        tryUnderLockout(world.services, "someone", async () => true),
    );
    expect(new Set(attempts.map(({ outcome }) => outcome))).toEqual(new Set(["right"]));
});

test("a code asked for before the lock does not get past it", async () => {
    const owner = await givenShareholder(world);
    const { challengeId } = (await logIn(world, owner)).body;
    const code = await codeSentTo(world, owner.mobile);
    await repeat(5, () => guess(owner));
    expect((await verifyCode(world, { challengeId, code })).status).toBe(423);
});
