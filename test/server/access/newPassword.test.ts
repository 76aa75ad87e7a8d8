import { describe, expect, test } from "vitest";
import { HOUR_MS, MINUTE_MS } from "../../../rules/days";
import {
    askForReset,
    codeSentTo,
    isSignedIn,
    logIn,
    mailSubjects,
    otherCodeThan,
    repeat,
    resetPasswordTo,
    signInWithCode,
    statuses,
    verifyCode,
} from "../../support/codes";
import { givenShareholder, signInAs } from "../../support/fixtures";
import { sharedWorld } from "../../support/world";

const world = await sharedWorld();

const NEW_PASSWORD = "twelve-char5";
const reset = (body) =>
    world.call("POST", "/auth/reset", { body: { newPassword: NEW_PASSWORD, ...body } });

describe("Forgot Password", () => {
    test.each([
        ["sms", "mobile"],
        ["email", "email"],
    ])("a code by %s sets the new password", async (channel, address) => {
        const owner = await givenShareholder(world);
        const { challengeId } = (await askForReset(world, owner, channel)).body;
        const reply = await reset({ challengeId, code: await codeSentTo(world, owner[address]) });

        expect([reply.status, reply.body]).toEqual([200, {}]);
        expect((await logIn(world, owner)).status).toBe(401);
        expect((await logIn(world, { ...owner, password: NEW_PASSWORD })).status).toBe(200);
        expect(await mailSubjects(world, owner.email)).toContain("Your password was reset");
    });

    test("every step answers the same whether or not the ID and tax digits match", async () => {
        const [owner, other] = await repeat(2, () => givenShareholder(world));
        async function answersFor(person) {
            const asked = await askForReset(world, person);
            const { challengeId } = asked.body;
            const resend = () => world.call("POST", "/auth/resend-code", { body: { challengeId } });
            const replies = [asked, await resend()];
            await world.messages();
            world.advance(MINUTE_MS);
            replies.push(await resend());
            const code = otherCodeThan(await codeSentTo(world, owner.mobile));
            replies.push(...(await repeat(6, () => reset({ challengeId, code }))));
            replies.push(...(await repeat(4, () => askForReset(world, person))));
            return replies.map(({ status, body }) => ({
                status,
                ...body,
                challengeId: typeof body.challengeId,
            }));
        }

        const real = await answersFor(owner);
        expect(await answersFor({ ...other, taxId: "9999" })).toEqual(real);
        expect(await answersFor({ loginId: "no-one", taxId: "9999" })).toEqual(real);
        expect(await world.messages(other.mobile)).toEqual([]);
    });

    test("an ID gets five tries an hour at its tax digits", async () => {
        const owner = await givenShareholder(world);
        await repeat(5, (index) => askForReset(world, { ...owner, taxId: `999${index}` }));
        expect(
            (await askForReset(world, { ...owner, loginId: owner.loginId.toUpperCase() })).status,
        ).toBe(429);
        expect(await world.messages(owner.mobile)).toEqual([]);
        world.advance(HOUR_MS);
        expect((await askForReset(world, owner)).status).toBe(200);
    });

    test("a reset clears the lock, and ends every sign-in, finished or not", async () => {
        const owner = await givenShareholder(world);
        const { token } = await signInWithCode(world, owner);
        const { challengeId } = (await logIn(world, owner)).body;
        const code = await codeSentTo(world, owner.mobile);
        await repeat(5, () => logIn(world, { ...owner, password: "wrong" }));

        await resetPasswordTo(world, owner, NEW_PASSWORD);
        expect(await isSignedIn(world, token)).toBe(false);
        expect((await verifyCode(world, { challengeId, code })).body.code).toBe("code_ended");
        expect((await logIn(world, { ...owner, password: NEW_PASSWORD })).status).toBe(200);
    });

    test("a refused password leaves the code good", async () => {
        const owner = await givenShareholder(world, { loginId: "maria.lopez.1961" });
        const { challengeId } = (await askForReset(world, owner)).body;
        const code = await codeSentTo(world, owner.mobile);
        const fault = async (newPassword) =>
            (await reset({ challengeId, code, newPassword })).body.fields?.newPassword;

        expect(await fault("short-1")).toContain("at least 12");
        expect(await fault("a1".repeat(65))).toContain("128 characters or fewer");
        expect(await fault("Maria.Lopez.1961")).toContain("user ID");
        expect((await reset({ challengeId, code })).status).toBe(200);
    });
});

describe("Change Password", () => {
    const change = (owner, currentPassword, newPassword = NEW_PASSWORD) =>
        owner.post("/auth/password", { currentPassword, newPassword });

    test("keeps this sign-in, ends the others, and tells the owner", async () => {
        const owner = await givenShareholder(world);
        const elsewhere = await signInAs(world, owner.id);

        expect((await change(owner, owner.password)).status).toBe(200);
        expect((await owner.get("/profile")).status).toBe(200);
        expect(await isSignedIn(world, elsewhere)).toBe(false);
        expect((await logIn(world, owner)).status).toBe(401);
        expect(await mailSubjects(world, owner.email)).toEqual(["Your password was changed"]);
    });

    test("wrong current passwords sign no one out, but count toward the lockout", async () => {
        const owner = await givenShareholder(world);
        const replies = await repeat(5, () => change(owner, "wrong"));
        expect(statuses(replies)).toEqual([422, 422, 422, 422, 423]);
        expect(replies[0].body.fields).toHaveProperty("currentPassword");
        expect((await logIn(world, owner)).status).toBe(423);
    });

    test("stores Argon2id, and matches an accent however the keyboard spells it", async () => {
        const owner = await givenShareholder(world);
        await change(owner, owner.password, "caf\u00e9 au lait 42");

        const { passwordHash } = await world.db
            .selectFrom("users")
            .select("passwordHash")
            .where("id", "=", owner.id)
            .executeTakeFirst();
        expect(passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
        expect((await logIn(world, { ...owner, password: "cafe\u0301 au lait 42" })).status).toBe(
            200,
        );
    });
});
