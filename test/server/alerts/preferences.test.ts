import { expect, test } from "vitest";
import { CONSENTS } from "../../../rules/consents";
import { confirmed, mailSubjects, repeat } from "../../support/codes";
import { givenShareholder } from "../../support/fixtures";
import { sharedWorld } from "../../support/world";

const world = await sharedWorld();

async function alertTexts(owner) {
    const bodies = (await world.messages(owner.mobile)).map(({ body }) => body);
    return bodies.filter((body) => !body.includes("is your code"));
}

const changeProfile = (owner, edits) =>
    confirmed(world, owner.mobile, (proof) => owner.patch("/profile", { ...edits, ...proof }));

test("everything starts off, and changes sent at once all land", async () => {
    const owner = await givenShareholder(world);
    await Promise.all([
        owner.put("/preferences", { smsTransactions: true }),
        owner.put("/preferences", { edeliveryTax: true }),
    ]);
    expect((await owner.get("/preferences")).body).toEqual({
        edeliveryStatements: false,
        edeliveryTax: true,
        smsTransactions: true,
        smsMaintenance: false,
        smsProfile: false,
    });
});

test("a profile change is texted only while its alert is on, and e-mailed either way", async () => {
    const owner = await givenShareholder(world);
    const address = { line1: "9 Elm St", city: "Boston", state: "MA", zip: "02134" };
    await changeProfile(owner, { address });
    expect(await alertTexts(owner)).toEqual([]);
    expect(await mailSubjects(world, owner.email)).toEqual(["Your contact details were changed"]);

    await owner.put("/preferences", { smsProfile: true });
    await changeProfile(owner, { address: { ...address, line1: "11 Elm St" } });
    expect((await alertTexts(owner))[0]).toContain("mailing address was changed");
});

test("turning alerts off sends one last text", async () => {
    const owner = await givenShareholder(world);
    const all = (isOn) => ({ smsTransactions: isOn, smsMaintenance: isOn, smsProfile: isOn });
    await owner.put("/preferences", all(true));
    const before = await alertTexts(owner);

    await repeat(2, () => owner.put("/preferences", all(false)));
    expect(await alertTexts(owner)).toEqual([
        "Fourbell: Text alerts for transactions, account maintenance and profile changes were turned off.",
        ...before,
    ]);
});

test("no alert can be turned on while the mobile waits to be verified", async () => {
    const owner = await givenShareholder(world);
    await owner.put("/preferences", { smsProfile: true });
    await changeProfile(owner, { mobile: "+12025550188" });

    const refused = await owner.put("/preferences", { smsTransactions: true, edeliveryTax: true });
    expect(refused.body.code).toBe("mobile_not_verified");
    const { body } = await owner.put("/preferences", {
        smsProfile: true,
        edeliveryStatements: true,
    });
    expect(body).toMatchObject({
        smsTransactions: false,
        edeliveryTax: false,
        edeliveryStatements: true,
    });
});

test("e-delivery consent is recorded with its version, and withdrawing it is confirmed by e-mail", async () => {
    const owner = await givenShareholder(world);
    await repeat(2, () => owner.put("/preferences", { edeliveryTax: true }));
    world.advance(1_000);
    await owner.put("/preferences", { edeliveryTax: false });

    const consents = await world.db
        .selectFrom("consents")
        .selectAll()
        .where("userId", "=", owner.id)
        .orderBy("createdAt")
        .execute();
    const consent = { subject: "edelivery_tax", version: CONSENTS.edelivery_tax.version };
    expect(consents).toMatchObject([
        { ...consent, given: true },
        { ...consent, given: false },
    ]);
    expect(await mailSubjects(world, owner.email)).toEqual(["Your tax forms will come by mail"]);
});

test("audit events come in pages, newest first", async () => {
    const owner = await givenShareholder(world);
    for (const key of ["smsTransactions", "edeliveryStatements", "edeliveryTax"]) {
        await owner.put("/preferences", { [key]: true });
    }
    const first = (await owner.get("/audit-events?limit=2")).body;
    const second = (await owner.get(`/audit-events?limit=2&cursor=${first.next}`)).body;

    expect([...first.items, ...second.items].map(({ detail }) => detail)).toEqual([
        "You agreed to receive tax forms electronically.",
        "You agreed to receive statements electronically.",
        "Text alerts for transactions were turned on.",
    ]);
    expect(second.next).toBeUndefined();
    expect((await owner.get("/audit-events?limit=201")).body.message).toContain("at most 200 rows");
});
