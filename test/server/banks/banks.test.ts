import { beforeAll, describe, expect, test } from "vitest";
import { DAY_MS } from "../../../rules/days";
import { insertBankLink } from "../../../server/banks/links";
import { atOnce, codeSentTo, confirmed, mailSubjects, repeat, statuses } from "../../support/codes";
import { givenFund, givenShareholder } from "../../support/fixtures";
import { openAccountFor } from "../../support/trading";
import { sharedWorld } from "../../support/world";

const world = await sharedWorld();

const BANK = {
    bankName: "Harbor Savings",
    routingNumber: "0123 4567 2",
    accountNumber: "0007-7310",
    accountType: "savings",
};
const NOT_THE_DEPOSITS = { first: "1.01", second: "1.02" };

const withCode = (owner, path, body) =>
    confirmed(world, owner.mobile, (proof) => owner.post(path, { ...body, ...proof }));
const depositsTo = ({ id }) =>
    world.db.selectFrom("payments").selectAll().where("bankLinkId", "=", id).execute();

async function bankChangedAt({ id }) {
    const user = await world.db
        .selectFrom("users")
        .selectAll()
        .where("id", "=", id)
        .executeTakeFirst();
    return user.bankChangedAt;
}

async function addedBank() {
    const owner = await givenShareholder(world);
    const link = (await withCode(owner, "/bank-links", { ...BANK, verified: true })).body;
    const [first, second] = (await depositsTo(link)).map(({ amount }) => amount);
    const verify = (amounts = { first, second }) =>
        owner.post(`/bank-links/${link.id}/verify`, amounts);
    return { owner, link, first, second, verify };
}

describe("adding a bank", () => {
    test("leaves it unverified, sends two deposits, counts as a bank change and tells the owner", async () => {
        const { owner, link } = await addedBank();
        expect(link).toEqual({
            id: expect.any(String),
            bankName: "Harbor Savings",
            last4: "7310",
            accountType: "savings",
            verified: false,
            triesLeft: 3,
            planCount: 0,
        });

        const deposit = {
            direction: "credit",
            purpose: "verification",
            status: "due",
            amount: expect.stringMatching(/^0\.\d\d$/),
        };
        expect(await depositsTo(link)).toMatchObject([deposit, deposit]);
        expect(await bankChangedAt(owner)).toEqual(world.services.clock.now());
        expect(await mailSubjects(world, owner.email)).toEqual(["A bank was added"]);
    });

    test("takes a code that names the account, and is good for no other", async () => {
        const owner = await givenShareholder(world);
        const { challengeId } = (await owner.post("/bank-links", BANK)).body;
        const code = await codeSentTo(world, owner.mobile);
        expect((await world.messages(owner.mobile))[0].body).toContain(
            "add a bank (savings account x7310)",
        );

        const swapped = await owner.post("/bank-links", {
            ...BANK,
            accountNumber: "99997310",
            challengeId,
            code,
        });
        expect(swapped.body.code).toBe("code_mismatch");
        expect((await owner.get("/bank-links")).body.items).toHaveLength(1);
    });

    test("refuses a bad routing number, or an account that is already linked", async () => {
        const { owner } = await addedBank();
        expect(
            (await owner.post("/bank-links", { ...BANK, routingNumber: "012345673" })).body.fields,
        ).toHaveProperty("routingNumber");
        expect((await owner.post("/bank-links", BANK)).body.code).toBe("bank_already_linked");
    });

    test("stops at ten, also when two are confirmed at once", async () => {
        const owner = await givenShareholder(world);
        const numbered = (index) => ({ ...BANK, accountNumber: `1000${index}` });
        await repeat(8, (index) => insertBankLink(world.services, owner.id, numbered(index)));
        const lastTwo = await repeat(2, async (index) => {
            const { challengeId } = (await owner.post("/bank-links", numbered(8 + index))).body;
            return {
                ...numbered(8 + index),
                challengeId,
                code: await codeSentTo(world, owner.mobile),
            };
        });

        const replies = await atOnce(2, (index) => owner.post("/bank-links", lastTwo[index]));
        expect(statuses(replies).sort()).toEqual([200, 422]);
        expect((await owner.post("/bank-links", BANK)).body.message).toContain("at most 10 banks");
    });
});

describe("verifying a bank", () => {
    test("takes both amounts, in either order", async () => {
        const { first, second, verify } = await addedBank();
        expect((await verify({ first, second: first })).body.message).toContain("2 tries left");
        expect((await verify({ first: `$${second}`, second: first.slice(1) })).body.verified).toBe(
            true,
        );
    });

    test("gives three tries, however many come at once", async () => {
        const { owner, link, verify } = await addedBank();
        await atOnce(10, () => verify(NOT_THE_DEPOSITS));
        expect((await verify()).body.code).toBe("verification_ended");
        expect((await owner.get("/bank-links")).body.items).toContainEqual({
            ...link,
            triesLeft: 0,
        });
    });
});

describe("removing a bank", () => {
    let fund;
    beforeAll(async () => {
        fund = await givenFund(world, "GROW");
    });

    async function givenPlan(owner) {
        const { account } = await openAccountFor(owner, fund, "1000");
        const plan = {
            accountId: account.id,
            fundId: fund.id,
            kind: "aip",
            amount: "100",
            frequency: "monthly",
            startDate: "2027-03-01",
        };
        await owner.post("/plans", { ...plan, bankLinkId: owner.bankLinkId });
    }

    test("cancels its unsent deposits, counts as a bank change, and frees it to be added again", async () => {
        const { owner, link, verify } = await addedBank();
        world.advance(DAY_MS);
        await withCode(owner, `/bank-links/${link.id}/remove`);

        expect((await depositsTo(link)).map(({ status }) => status)).toEqual([
            "cancelled",
            "cancelled",
        ]);
        expect(await bankChangedAt(owner)).toEqual(world.services.clock.now());
        expect(await mailSubjects(world, owner.email)).toContain("A bank was removed");
        expect((await verify()).status).toBe(404);
        expect((await owner.post("/bank-links", BANK)).status).toBe(202);
    });

    test("moves its plans, but only to a verified bank", async () => {
        const { owner, link, verify } = await addedBank();
        await givenPlan(owner);
        const path = `/bank-links/${owner.bankLinkId}/remove`;
        expect((await owner.post(path, { movePlansTo: link.id })).body.fields).toHaveProperty(
            "movePlansTo",
        );

        await verify();
        await withCode(owner, path, { movePlansTo: link.id });
        expect((await owner.get("/bank-links")).body.items).toMatchObject([
            { id: link.id, planCount: 1 },
        ]);
        expect((await owner.get("/plans")).body.items).toMatchObject([{ status: "active" }]);
    });

    test("pauses its plans when they have nowhere to go", async () => {
        const owner = await givenShareholder(world);
        await givenPlan(owner);
        await withCode(owner, `/bank-links/${owner.bankLinkId}/remove`);
        expect((await owner.get("/plans")).body.items).toMatchObject([{ status: "paused" }]);
    });
});
