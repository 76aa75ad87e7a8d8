import { expect, test } from "vitest";
import { HOUR_MS, MINUTE_MS } from "../../../rules/days";
import {
    askForReset,
    atOnce,
    codeSentTo,
    logIn,
    otherCodeThan,
    repeat,
    resetPasswordTo,
    signInWithCode,
    statuses,
    verifyCode,
} from "../../support/codes";
import { givenShareholder } from "../../support/fixtures";
import { sharedWorld } from "../../support/world";

const world = await sharedWorld();

async function askedForCode() {
    const owner = await givenShareholder(world);
    const { challengeId } = (await logIn(world, owner)).body;
    const code = await codeSentTo(world, owner.mobile);
    return {
        owner,
        challengeId,
        code,
        enter: (entered) => verifyCode(world, { challengeId, code: entered }),
        resend: () => world.call("POST", "/auth/resend-code", { body: { challengeId } }),
    };
}

test("a new device gets no token, only a text that names the action", async () => {
    const owner = await givenShareholder(world, { mobile: "+12025550123" });
    expect((await logIn(world, owner)).body).toEqual({
        mfaRequired: true,
        remembered: false,
        challengeId: expect.any(String),
        sentTo: "••••\u00A00123",
    });

    const [text] = await world.messages(owner.mobile);
    expect(text.body).toMatch(/^Fourbell: \d{6} is your code to sign in\./);
    expect(await world.messages(owner.email)).toEqual([]);
});

test("a code works once, even when it arrives ten times at once", async () => {
    const { code, enter } = await askedForCode();
    const replies = await atOnce(10, () => enter(code));
    expect(statuses(replies).sort()).toEqual([200, ...Array(9).fill(422)]);
});

test("a code lasts ten minutes", async () => {
    const [early, late] = [await askedForCode(), await askedForCode()];
    world.advance(10 * MINUTE_MS - 1);
    expect((await early.enter(early.code)).status).toBe(200);
    world.advance(1);
    expect((await late.enter(late.code)).body.code).toBe("code_expired");
});

test("the fifth try can still be right", async () => {
    const { code, enter } = await askedForCode();
    const wrong = await repeat(4, () => enter(otherCodeThan(code)));
    expect(wrong[3].body.fields.code).toBe("That code isn’t right. You have 1 try left.");
    expect((await enter(` ${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(200);
});

test("twenty wrong codes at once get five tries, and end the code", async () => {
    const { code, enter } = await askedForCode();
    const replies = await atOnce(20, () => enter(otherCodeThan(code)));
    expect(replies.filter(({ body }) => body.code === "wrong_code")).toHaveLength(4);
    expect((await enter(code)).body.code).toBe("code_ended");
});

test("resending waits thirty seconds and voids the old code", async () => {
    const { owner, code, enter, resend } = await askedForCode();
    world.advance(29_000);
    expect((await resend()).body.message).toBe("You can ask for another code in 1 second.");
    world.advance(1_000);
    expect(statuses(await atOnce(3, resend)).sort()).toEqual([200, 429, 429]);

    const newCode = await codeSentTo(world, owner.mobile);
    const oldCode = newCode === code ? otherCodeThan(code) : code;
    expect((await enter(oldCode)).body.code).toBe("wrong_code");
    expect((await enter(newCode)).status).toBe(200);
});

test("resending restores no tries", async () => {
    const { owner, code, enter, resend } = await askedForCode();
    await repeat(4, () => enter(otherCodeThan(code)));
    world.advance(MINUTE_MS);
    await resend();

    const newCode = await codeSentTo(world, owner.mobile);
    await enter(otherCodeThan(newCode));
    expect((await enter(newCode)).body.code).toBe("code_ended");
    world.advance(MINUTE_MS);
    expect((await resend()).body.code).toBe("code_ended");
});

test("an expired code can be resent, but not long after the password was given", async () => {
    const { resend } = await askedForCode();
    world.advance(15 * MINUTE_MS);
    expect((await resend()).status).toBe(200);
    world.advance(15 * MINUTE_MS);
    expect((await resend()).body.code).toBe("code_ended");
});

test("five unused codes an hour are sent at most, resent ones included", async () => {
    const { owner, resend } = await askedForCode();
    world.advance(MINUTE_MS);
    await resend();
    const replies = await atOnce(5, () => logIn(world, owner));

    expect(statuses(replies).sort()).toEqual([200, 200, 200, 429, 429]);
    expect((await owner.patch("/profile", { email: "new@example.com" })).status).toBe(429);
    expect(await world.messages(owner.mobile)).toHaveLength(5);
    world.advance(HOUR_MS);
    expect((await logIn(world, owner)).status).toBe(200);
});

test("codes that were used do not count toward the five", async () => {
    const owner = await givenShareholder(world);
    await repeat(5, () => signInWithCode(world, owner));
    expect((await logIn(world, owner)).status).toBe(200);
});

test("a thief who uses up the sign-in codes cannot stop the owner’s reset", async () => {
    const owner = await givenShareholder(world);
    await repeat(5, () => logIn(world, owner));
    await world.messages();
    expect((await resetPasswordTo(world, owner, "a-new-password-7")).status).toBe(200);
});

test("a code serves only its own purpose", async () => {
    const { owner, challengeId, code } = await askedForCode();
    const asReset = await world.call("POST", "/auth/reset", {
        body: { challengeId, code, newPassword: "a-new-password-7" },
    });
    const asChange = await owner.patch("/profile", { email: "new@example.com", challengeId, code });

    const reset = (await askForReset(world, owner, "email")).body;
    const asSignIn = await verifyCode(world, {
        ...reset,
        code: await codeSentTo(world, owner.email),
    });
    expect(statuses([asReset, asChange, asSignIn])).toEqual([404, 404, 404]);
});
