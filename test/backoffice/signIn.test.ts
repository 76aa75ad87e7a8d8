import { describe, expect, it } from "vitest";
import { DAY_MS, MINUTE_MS } from "../../rules/days";
import { givenShareholder, PASSWORD, signInAs } from "../support/fixtures";
import { SECRET, startOffice } from "./office";

describe("signing in to the console", () => {
    it("needs the password and a code, and takes no code twice", async () => {
        const { browser, givenLogin, code, world } = await startOffice();
        const login = await givenLogin("kim");
        const statusOf = async (fields) =>
            (await browser().post("/sign-in", { ...login, ...fields })).status;
        const first = code();

        expect(await statusOf({ code: "" })).toBe(401);
        expect(await statusOf({ code: first, password: "not-the-password-1" })).toBe(401);
        const racing = await Promise.all([statusOf({ code: first }), statusOf({ code: first })]);
        expect(racing.sort()).toEqual([303, 401]);

        world.advance(30_000);
        expect(await statusOf({ code: first })).toBe(401);
        expect(await statusOf({ code: code(), loginId: " KIM " })).toBe(303);
        world.advance(30_000);
        const stale = code();
        world.advance(MINUTE_MS);
        expect(await statusOf({ code: stale })).toBe(401);
    });

    it("locks known and unknown logins alike at the fifth wrong try, for fifteen minutes", async () => {
        const { browser, givenLogin, code, world, staffActions } = await startOffice();
        const login = await givenLogin("kim");
        for (const loginId of ["kim", "nobody"]) {
            const statuses = [];
            for (let tries = 0; tries < 5; tries++) {
                statuses.push(
                    (await browser().post("/sign-in", { ...login, loginId, code: "12345" })).status,
                );
            }
            expect(statuses).toEqual([401, 401, 401, 401, 423]);
        }
        expect((await staffActions())[0]).toMatchObject({
            actor: "kim",
            detail: expect.stringContaining("locked out"),
        });
        expect((await browser().post("/sign-in", { ...login, code: code() })).text).toContain(
            "locked until 10:15 am ET",
        );

        world.advance(15 * MINUTE_MS);
        expect((await browser().post("/sign-in", { ...login, code: code() })).status).toBe(303);
    });

    it("keeps its token in a guarded cookie, stores no readable secret, and returns only to its own pages", async () => {
        const { browser, givenLogin, code, db } = await startOffice();
        const login = await givenLogin("kim");
        expect((await browser().post("/sign-in", { ...login, code: "" })).html).not.toContain(
            PASSWORD,
        );

        const reply = await browser().post("/sign-in?next=//example.com", {
            ...login,
            code: code(),
        });
        expect(reply.headers.location).toBe("/close");
        expect(reply.cookies).toMatchObject([{ httpOnly: true, sameSite: "Strict" }]);
        const stored = JSON.stringify(
            await db.selectFrom(["staff", "staffSessions"]).selectAll().execute(),
        );
        for (const secret of [PASSWORD, SECRET, reply.cookies[0].value])
            expect(stored).not.toContain(secret);
    });

    it("ends after ten idle minutes, or at signing out", async () => {
        const { signedIn, browser, world } = await startOffice();
        const [busy, idle] = [await signedIn("kim"), await signedIn("lee")];
        world.advance(9 * MINUTE_MS);
        await busy.get("/me");
        world.advance(MINUTE_MS);
        expect((await idle.get("/funds")).headers.location).toBe("/sign-in?next=%2Ffunds");
        expect((await busy.get("/funds")).status).toBe(200);

        const copied = browser({ ...busy.cookies });
        await busy.post("/me", { action: "signOut" });
        expect((await copied.get("/funds")).status).toBe(303);
    });

    it("shares no login or sign-in with the shareholders' app", async () => {
        const { world, browser, signedIn, code } = await startOffice();
        const owner = await givenShareholder(world);
        const clerk = await signedIn("kim");

        expect(
            (
                await browser().post("/sign-in", {
                    loginId: owner.loginId,
                    password: PASSWORD,
                    code: code(),
                })
            ).status,
        ).toBe(401);
        expect(
            (await browser({ fourbell_staff: await signInAs(world, owner.id) }).get("/close"))
                .status,
        ).toBe(303);
        expect(
            (await world.call("GET", "/accounts", { token: clerk.cookies.fourbell_staff })).status,
        ).toBe(401);
    });
});

describe("a staff login", () => {
    const linkIn = ({ out }) => out.trim().split("\n").at(-1);

    it("is made by command, set up once from its link, and can be reset", async () => {
        const { ops, browser, code, world } = await startOffice();
        const link = linkIn(
            await ops("staff add --login Ada --role administrator --name", "Ada Park"),
        );
        const ada = browser();
        const secret = /<code>(.*)<\/code>/.exec((await ada.get(link)).html)[1].replaceAll(" ", "");

        expect((await ada.post(link, { password: "short1", code: code(secret) })).text).toContain(
            "at least 12",
        );
        expect((await ada.post(link, { password: PASSWORD, code: "" })).status).toBe(422);
        expect((await ada.submit(link, { password: PASSWORD, code: code(secret) })).text).toContain(
            "No funds yet",
        );
        expect((await browser().get(link)).status).toBe(410);

        const [, ownPage] = /href="(\/staff\/[^"]+)"/.exec((await ada.get("/staff")).html);
        const stepDown = await ada.post(ownPage, {
            action: "change",
            role: "viewer",
            access: "on",
            reason: "Leaving",
        });
        expect(stepDown.text).toContain("Make someone else an administrator first.");

        const newLink = linkIn(await ops("staff reset ada --reason", "Lost phone"));
        expect((await ada.get("/staff")).status).toBe(303);
        world.advance(MINUTE_MS);
        expect(
            (
                await browser().post("/sign-in", {
                    loginId: "ada",
                    password: PASSWORD,
                    code: code(secret),
                })
            ).status,
        ).toBe(401);
        world.advance(DAY_MS);
        expect((await browser().get(newLink)).status).toBe(410);
    });

    it("follows a change of role or access at once", async () => {
        const { signedIn } = await startOffice();
        const [admin, clerk] = [await signedIn("ada", "administrator"), await signedIn("kim")];
        const change = (role, access) =>
            admin.post(`/staff/${clerk.id}`, {
                action: "change",
                role,
                access,
                reason: "Moved desks",
            });

        await change("viewer", "on");
        expect((await clerk.get("/funds/new")).status).toBe(403);
        await change("viewer", "off");
        await change("viewer", "on");
        expect((await clerk.get("/funds")).status).toBe(303);
    });
});
