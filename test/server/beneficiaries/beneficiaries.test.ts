import { expect, test } from "vitest";
import { expectRefusal, givenNewInvestor } from "../orders/investor";

const heir = (fullName, percent, type = "primary") => ({
    fullName,
    relationship: "Child",
    birthDate: "2010-03-15",
    type,
    percent,
});

async function givenAccount() {
    const investor = await givenNewInvestor();
    const accountId = investor.account.id;
    return {
        ...investor,
        save: (items) => investor.owner.put("/beneficiaries", { accountId, items }),
        saved: () => investor.list(`/beneficiaries?accountId=${accountId}`),
    };
}

test("a set is saved whole, replaces the last, may be empty, and is always reported", async () => {
    const { save, saved, events, mailSubjects } = await givenAccount();
    const set = [heir("Łucja Nguyễn-Dvořák", 60), heir("Ben", 40), heir("Cy", 100, "contingent")];

    await save([heir("Ann", 100)]);
    expect((await events()).at(-1)).toBe(
        "You changed the beneficiaries of account ••••\u00A04821 to Ann (primary, 100%).",
    );
    expect((await save(set)).body.items).toMatchObject(set);
    expect(await saved()).toMatchObject(set);
    await save([]);

    expect(await saved()).toEqual([]);
    expect(await mailSubjects()).toEqual(Array(3).fill("Your beneficiaries changed"));
});

test("a refused set leaves the saved one as it was", async () => {
    const { save, saved } = await givenAccount();
    await save([heir("Ann", 100)]);

    expect((await save([heir("Ben", 60), heir("Cy", 30)])).body.message).toContain(
        "must total 100%",
    );
    expectRefusal(await save([heir("Ben", 100, "contingent")]), "primary_needed", "primary");
    expectRefusal(
        await save([heir("Ben", 100), heir("Cy", 0)]),
        "invalid_input",
        "items.1.percent",
    );
    expectRefusal(
        await save([{ ...heir("Ben", 100), birthDate: "2027-01-05" }]),
        "invalid_input",
        "items.0.birthDate",
    );
    expectRefusal(await save(Array(25).fill(heir("Ben", 4))), "invalid_input", "items");

    expect(await saved()).toMatchObject([{ fullName: "Ann" }]);
});

test("two sets saved at once never mix", async () => {
    const { save, saved } = await givenAccount();

    const replies = await Promise.all([
        save([heir("Ann", 50), heir("Ann", 50)]),
        save([heir("Ben", 100)]),
    ]);

    expect(replies.map(({ status }) => status)).toEqual([200, 200]);
    expect(["Ann,Ann", "Ben"]).toContain((await saved()).map(({ fullName }) => fullName).join());
});
