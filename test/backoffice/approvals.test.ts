import { describe, expect, it } from "vitest";
import { givenFund, PASSWORD } from "../support/fixtures";
import { officeWithHolding, startOffice } from "./office";

async function withTwoClerks(office) {
    const [kim, lee] = [await office.signedIn("kim"), await office.signedIn("lee")];
    const approvals = () =>
        office.db.selectFrom("approvals").selectAll().orderBy("seq", "desc").execute();
    const decide = async (clerk, choice, reason = "") =>
        clerk.post("/approvals", {
            action: "decide",
            subject: (await approvals())[0].id,
            choice,
            reason,
        });
    return { ...office, kim, lee, approvals, decide };
}

const RELEASE = { action: "decide", choice: "release", reason: "Called the owner" };

describe("releasing a held order", () => {
    it("over $50,000 waits for someone other than the asker, and is carried out once", async () => {
        const { kim, lee, order, decide, shares, staffActions } = await withTwoClerks(
            await officeWithHolding({ amount: "60000.00" }),
        );
        await kim.post(`/holds/${order.orderNo}`, RELEASE);
        expect((await decide(kim, "approve")).status).toBe(403);
        expect(await shares()).toBeUndefined();

        const replies = await Promise.all([
            decide(lee, "approve"),
            decide(lee, "approve"),
            decide(lee, "approve"),
        ]);
        expect(replies.map(({ status }) => status).sort()).toEqual([303, 409, 409]);
        expect(await shares()).toBe("2400.0000");
        expect((await staffActions()).filter(({ approver }) => approver)).toMatchObject([
            { actor: "kim", approver: "lee", reason: "Called the owner" },
        ]);
    });

    it("does nothing once declined, or once the order is rejected", async () => {
        const { kim, lee, order, decide, shares, approvals } = await withTwoClerks(
            await officeWithHolding({ amount: "60000.00" }),
        );
        await kim.post(`/holds/${order.orderNo}`, RELEASE);
        expect((await decide(lee, "decline")).text).toContain("Give a reason.");
        await decide(lee, "decline", "The voice did not match");
        await kim.post(`/holds/${order.orderNo}`, RELEASE);
        await lee.post(`/holds/${order.orderNo}`, { ...RELEASE, choice: "reject" });

        expect((await decide(lee, "approve")).status).toBe(409);
        expect((await approvals()).map(({ status }) => status)).toEqual(["withdrawn", "declined"]);
        expect(await shares()).toBeUndefined();
    });
});

describe("logins whose set-up links one person has held", () => {
    async function withAdministrator() {
        const office = await withTwoClerks(await officeWithHolding({ amount: "60000.00" }));
        const ada = await office.signedIn("ada", "administrator");
        async function setUpFrom(page) {
            const [link] = /\/set-up\/[\w-]+/.exec(page);
            const browser = office.browser();
            const [, secret] = /<code>(.*)<\/code>/.exec((await browser.get(link)).html);
            await browser.post(link, {
                password: PASSWORD,
                code: office.code(secret.replaceAll(" ", "")),
            });
            return browser;
        }
        return {
            ...office,
            ada,
            setUpFrom,
            ask: (asker) => asker.post(`/holds/${office.order.orderNo}`, RELEASE),
            add: async (maker, loginId) =>
                setUpFrom(
                    (
                        await maker.post("/staff", {
                            action: "add",
                            name: "Pat Lee",
                            loginId,
                            role: "administrator",
                        })
                    ).html,
                ),
        };
    }

    it("cannot approve each other, however many there are", async () => {
        const { ada, kim, add, ask, decide, shares } = await withAdministrator();
        const [first, second] = [await add(ada, "first"), await add(ada, "second")];
        const third = await add(first, "third");

        for (const [asker, approver] of [
            [ada, first],
            [first, ada],
            [first, second],
            [ada, third],
            [third, second],
        ]) {
            await ask(asker);
            expect((await decide(approver, "approve")).status).toBe(403);
        }
        expect((await second.get("/approvals")).text).toContain("Staff kim or Staff lee can.");
        await decide(kim, "approve");
        expect(await shares()).toBe("2400.0000");
    });

    it("include one reset in the console, until it is reset by command", async () => {
        const { ada, kim, ops, setUpFrom, ask, decide, shares } = await withAdministrator();
        const reset = await ada.post(`/staff/${kim.id}`, { action: "reset", reason: "Lost phone" });
        const takenOver = await setUpFrom(reset.html);
        await ask(ada);
        expect((await decide(takenOver, "approve")).status).toBe(403);

        await ask(takenOver);
        const restored = await setUpFrom((await ops("staff reset kim --reason Locked")).out);
        expect((await decide(ada, "approve")).status).toBe(403);
        await ask(ada);
        await decide(restored, "approve");
        expect(await shares()).toBe("2400.0000");
    });
});

describe("a NAV that moves over 5%", () => {
    async function evening() {
        const office = await startOffice();
        for (const ticker of ["GROW", "BOND"]) await givenFund(office.world, ticker);
        office.world.at("2027-01-04", 18);
        const navs = async () =>
            (await office.db.selectFrom("funds").select("nav").orderBy("ticker").execute()).map(
                ({ nav }) => nav,
            );
        return { ...(await withTwoClerks(office)), navs };
    }

    it("holds up only its own fund, until approved", async () => {
        const { kim, lee, decide, navs } = await evening();
        const file = new File(
            ["ticker,date,nav\nGROW,2027-01-04,26.26\nBOND,2027-01-04,26.25"],
            "navs.csv",
        );
        const page = await kim.submit("/close/navs", { action: "upload", ticker: "", file });
        expect(page.text).toContain("GROW Fund moved more than 5%.");
        expect(await navs()).toEqual(["26.2500", "25.0000"]);

        // The form shows the waiting NAV, so sending it back must not make Lee the one who asked.
        await lee.post("/close", {
            action: "enterNavs",
            subject: "2027-01-04",
            "nav:GROW": "26.2600",
        });
        await decide(lee, "approve");
        expect(await navs()).toEqual(["26.2500", "26.2600"]);
    });

    it("needs no one once it is typed right", async () => {
        const { kim, approvals, navs } = await evening();
        for (const nav of ["52.10", "25.10"]) {
            await kim.post("/close", {
                action: "enterNavs",
                subject: "2027-01-04",
                "nav:GROW": nav,
                "nav:BOND": "",
            });
        }
        expect(await navs()).toEqual(["25.0000", "25.1000"]);
        expect(await approvals()).toMatchObject([{ status: "withdrawn" }]);
    });
});

it("previews a NAV correction, and restates only on approval", async () => {
    const { kim, lee, decide, shares } = await withTwoClerks(
        await officeWithHolding({ nav: "25.43" }),
    );
    const preview = await kim.submit("/funds/GROW", {
        action: "previewCorrection",
        day: "2027-01-04",
        nav: "24.53",
    });
    expect(preview.text).toContain("40.7664 from 39.3236");
    await kim.post(preview.url, { action: "ask", reason: "Digits swapped" });
    expect((await lee.get("/approvals")).text).toContain("40.7664 from 39.3236");
    expect(await shares()).toBe("39.3236");

    await decide(lee, "approve");
    expect(await shares()).toBe("40.7664");
});

it("recovers a phone only on approval", async () => {
    const { kim, lee, decide, owner } = await withTwoClerks(await officeWithHolding());
    const mobile = async () => (await owner.get("/profile")).body.mobile;
    await kim.post(`/shareholders/${owner.id}`, {
        action: "recoverPhone",
        mobile: "(608) 555-0199",
        reason: "Notarised letter",
    });
    expect(await mobile()).toBe(owner.mobile);

    await decide(lee, "approve");
    expect((await owner.get("/profile")).status).toBe(401);
    expect((await kim.get(`/shareholders/${owner.id}`)).text).toContain("(608) 555-0199");
});
