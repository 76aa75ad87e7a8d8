import { expect, test } from "vitest";
import { DAY_MS } from "../../../rules/days";
import { addShareholder } from "../../../server/shareholders/add";
import { inviteEveryone, inviteShareholder } from "../../../server/shareholders/invite";
import { insertShareholder } from "../../../server/shareholders/records";
import { shareholderStanding } from "../../../server/shareholders/standing";
import { atOnce, codeSentTo, logIn, mailSubjects, repeat, verifyCode } from "../../support/codes";
import { givenShareholder } from "../../support/fixtures";
import { sharedWorld, STAFF } from "../../support/world";

const world = await sharedWorld();

let peopleMade = 0;

function newPerson() {
    const number = 1000 + (peopleMade += 1);
    return {
        name: "Łucja Nguyễn-Dvořák",
        birthDate: "3/9/1961",
        taxId: `078-05-${number}`,
        email: `lucja${number}@example.com`,
        address: { line1: "9 Elm St", city: "Boston", state: "massachusetts", zip: "02134" },
    };
}

async function invitationSentTo(email) {
    const mails = await world.messages(email);
    return /invitation=(\S+)/.exec(mails.map(({ body }) => body).join("\n"))[1];
}

/** Someone staff have added, and the form they would send to enroll. */
async function invited() {
    const person = newPerson();
    const { id } = await addShareholder(world.services, person, STAFF);
    const taxIdLast4 = person.taxId.slice(-4);
    const form = {
        invitation: await invitationSentTo(person.email),
        taxIdLast4,
        loginId: `Lucja${taxIdLast4}`,
        password: "four bells at 4",
        mobile: `+1617555${taxIdLast4}`,
    };
    return { ...person, id, form };
}

const enroll = (body) => world.call("POST", "/auth/enroll", { body });

async function begun(form) {
    const { challengeId } = (await enroll(form)).body;
    const code = await codeSentTo(world, form.mobile);
    return () => verifyCode(world, { challengeId, code });
}

test("enrolling sends one e-mail, which names the device", async () => {
    const { email, form } = await invited();
    const finish = await begun({ ...form, deviceLabel: "Łucja’s phone" });
    await finish();

    expect(await world.messages(email)).toMatchObject([
        {
            subject: "Your online access is ready",
            body: expect.stringContaining("from Łucja’s phone"),
        },
        { subject: "Set up your online access" },
    ]);
});

test("an invitation, the tax digits and a code lead to a login with a verified mobile", async () => {
    const { id, form } = await invited();
    const finish = await begun(form);
    expect((await logIn(world, form)).status).toBe(401);

    const { token, deviceToken } = (await finish()).body;
    expect((await world.call("GET", "/profile", { token })).body).toMatchObject({
        id,
        loginId: form.loginId.toLowerCase(),
        birthDate: "1961-03-09",
        address: { state: "MA" },
        mobile: form.mobile,
        mobileVerified: true,
    });
    expect((await logIn(world, form, { deviceToken })).body).toHaveProperty("token");
    expect((await enroll({ ...form, loginId: "second" })).body.code).toBe("invalid_invitation");
});

test("an invitation can be typed loosely, or pasted as its link", async () => {
    const { form } = await invited();
    for (const invitation of [
        form.invitation.toLowerCase().replaceAll("-", " "),
        `https://example.com/enroll?invitation=${form.invitation}`,
    ]) {
        expect((await enroll({ ...form, invitation })).status).toBe(200);
    }
});

test("a mistyped mobile can be corrected, and its code is then no use to whoever got it", async () => {
    const { form } = await invited();
    const stranger = await begun({ ...form, mobile: "+16175550199" });
    const finish = await begun(form);
    expect((await finish()).status).toBe(200);
    expect((await stranger()).body.code).toBe("code_ended");
});

test("five wrong tax digits end an invitation, however many come at once", async () => {
    const { id, form } = await invited();
    const replies = await atOnce(12, () => enroll({ ...form, taxIdLast4: "9999" }));
    expect(replies.filter(({ body }) => body.code === "wrong_tax_id")).toHaveLength(5);
    expect((await enroll(form)).body.code).toBe("invalid_invitation");
    expect(await shareholderStanding(world.services, id)).toMatchObject({
        enrolled: false,
        invitationExpiresAt: null,
    });
});

test("an invitation lasts fourteen days", async () => {
    const { form } = await invited();
    world.advance(14 * DAY_MS - 1);
    expect((await enroll(form)).status).toBe(200);
    world.advance(1);
    expect((await enroll(form)).body.code).toBe("invalid_invitation");
});

test("inviting at a corrected address voids all that the first invitation began", async () => {
    const { id, form } = await invited();
    const stranger = await begun(form);
    await inviteShareholder(world.services, { userId: id, email: "Right@example.com" }, STAFF);

    expect((await stranger()).status).toBe(404);
    expect((await enroll(form)).body.code).toBe("invalid_invitation");
    const finish = await begun({
        ...form,
        invitation: await invitationSentTo("right@example.com"),
    });
    expect((await finish()).status).toBe(200);
    await expect(inviteShareholder(world.services, { userId: id }, STAFF)).rejects.toThrow(
        "already has online access",
    );
});

test("a weak password or a taken user ID is refused beside its field", async () => {
    const [{ form }, rival] = await repeat(2, invited);
    expect((await enroll({ ...form, password: "short" })).body.fields).toHaveProperty("password");

    const finish = await begun(form);
    await (
        await begun({ ...rival.form, loginId: form.loginId })
    )();
    expect((await finish()).body.fields).toHaveProperty("loginId");
    expect((await enroll(form)).body.fields).toHaveProperty("loginId");
});

test("staff hear of every bad field, and cannot add one person twice", async () => {
    const add = (details) => addShareholder(world.services, details, STAFF);
    const person = newPerson();
    const { refusal } = await add({ ...person, birthDate: "2061-03-09", email: "lucja" }).catch(
        (error) => error,
    );
    expect(Object.keys(refusal.fields)).toEqual(["birthDate", "email"]);

    await add({ ...person, mobile: "" });
    await expect(add({ ...person, taxId: person.taxId.replaceAll("-", "") })).rejects.toThrow(
        "already has that tax ID",
    );
});

test("inviting everyone reaches, once, only those who were never invited", async () => {
    await givenShareholder(world);
    await invited();
    const imported = newPerson();
    await insertShareholder(world.services, { ...imported, birthDate: "1961-03-09" });

    const counts = await atOnce(2, () => inviteEveryone(world.services, STAFF));
    expect(counts.sort()).toEqual([0, 1]);
    expect(await mailSubjects(world, imported.email)).toEqual(["Set up your online access"]);
});
