import { describe, expect, it } from "vitest";
import { ROUTES } from "../../backoffice/console/routes";
import { LIMITS } from "../../rules/limits";
import { officeWithHolding, startOffice } from "./office";

const LIMIT = {
    action: "set",
    year: "2031",
    contribution: "8000",
    catchUp: "1200",
    reason: "Notice 1",
};

const NEED_NO_INPUT = ["/close prove", "/close settle", "/bank-files write"];
const addressOf = (route) => route.path.replace(/:\w+/, "unknown");
const ACTIONS = ROUTES.flatMap((route) =>
    Object.keys(route.actions ?? {}).map((action) => [addressOf(route), action]),
);

describe("every route of the console", () => {
    it("is closed to strangers, and no action is open to a viewer", async () => {
        const { browser, signedIn } = await startOffice();
        const viewer = await signedIn("val", "viewer");
        for (const route of ROUTES) {
            expect((await browser().get(addressOf(route))).headers.location, route.path).toMatch(
                /^\/sign-in/,
            );
        }
        for (const [url, action] of ACTIONS) {
            expect((await browser().post(url, { action })).headers.location, url).toMatch(
                /^\/sign-in.*unsaved/,
            );
            expect((await viewer.post(url, { action })).status, url).toBe(403);
        }
    });

    it("shows a viewer no form to send, and keeps staff for administrators", async () => {
        const { signedIn, owner } = await officeWithHolding();
        const viewer = await signedIn("val", "viewer");
        const pages = ROUTES.filter(({ path, config }) => !path.includes(":") && !config?.role).map(
            ({ path }) => path,
        );
        for (const url of [...pages, "/funds/GROW", `/shareholders/${owner.id}`]) {
            const { status, html } = await viewer.get(url);
            expect([url, status, /method="post".*<button/.test(html)]).toEqual([url, 200, false]);
        }
        expect((await (await signedIn("kim")).get("/staff")).status).toBe(403);
    });

    it("refuses blank or garbled input without failing or changing anything", async () => {
        const { signedIn, staffActions } = await startOffice();
        const admin = await signedIn("ada", "administrator");
        const before = await staffActions();
        const garbled = {
            subject: "1e99",
            ticker: "\0",
            day: "2027-02-30",
            date: "soon",
            year: "-1",
            id: "x",
            cursor: "x",
            reason: "Because",
        };

        for (const [url, action] of ACTIONS.filter(
            ([url, action]) => !NEED_NO_INPUT.includes(`${url} ${action}`),
        )) {
            for (const fields of [{}, garbled]) {
                expect(
                    String((await admin.post(url, { action, ...fields })).status),
                    `${url} ${action}`,
                ).toMatch(/^4/);
            }
        }
        for (const route of ROUTES) {
            expect(
                (await admin.get(`${addressOf(route)}?${new URLSearchParams(garbled)}`)).status,
                route.path,
            ).toBeLessThan(500);
        }
        expect(await staffActions()).toEqual(before);
    });
});

describe("a form", () => {
    it("is taken only with this sign-in's token, and only from the console's own pages", async () => {
        const { signedIn, browser, givenLogin, code } = await startOffice();
        const [clerk, other] = [await signedIn("kim"), await signedIn("lee")];
        const signIn = { ...(await givenLogin("max")), code: code() };

        const forged = [
            await clerk.post("/ira-limits", { ...LIMIT, formToken: "" }),
            await clerk.post("/ira-limits", { ...LIMIT, formToken: await other.formToken() }),
            await clerk.post("/ira-limits", LIMIT, { "sec-fetch-site": "same-site" }),
            await browser().post("/sign-in", { ...signIn, formToken: await browser().formToken() }),
        ];
        expect(forged.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
        expect((await clerk.get("/ira-limits")).text).not.toContain("2031");
        expect((await clerk.submit("/ira-limits", LIMIT)).text).toContain(
            "2031 $8,000 $1,200 $9,200",
        );
    });

    it("comes back with what was typed when refused, and records who and why when not", async () => {
        const { signedIn, staffActions, db } = await startOffice();
        const clerk = await signedIn("kim");

        const refused = await clerk.post("/ira-limits", { ...LIMIT, reason: " " });
        expect(refused.text).toContain("Give a reason.");
        expect(refused.html).toContain('value="8000"');

        await clerk.post("/ira-limits", LIMIT);
        expect((await staffActions())[0]).toMatchObject({ actor: "kim", reason: "Notice 1" });
        await expect(
            db.updateTable("staffActions").set({ actor: "lee" }).execute(),
        ).rejects.toThrow("cannot be changed");
        await expect(db.deleteFrom("staffActions").execute()).rejects.toThrow("cannot be changed");
    });

    it("may carry a file of 20 MB at most, and only where a page takes one", async () => {
        const clerk = await (await startOffice()).signedIn("kim");
        const upload = (url, bytes) =>
            clerk.post(url, {
                action: "upload",
                file: new File([Buffer.alloc(bytes)], "navs.csv"),
            });

        expect(await upload("/close/navs", LIMITS.uploadBytes + 1)).toMatchObject({
            status: 413,
            text: expect.stringContaining("at most 20 MB"),
        });
        expect((await upload("/sign-in", 10)).status).toBe(415);
    });
});

it("keeps people's text as text, under a policy that allows no script", async () => {
    const name = `<script>alert("x")</script>`;
    const { signedIn, owner } = await officeWithHolding({ name });
    const clerk = await signedIn("kim");
    await clerk.post(`/shareholders/${owner.id}`, { action: "unlock", reason: name });

    for (const url of [
        `/shareholders/${owner.id}`,
        `/shareholders?words=${encodeURIComponent(`">${name}`)}`,
        "/audit",
    ]) {
        const { html, headers } = await clerk.get(url);
        expect(html).toContain("&lt;script&gt;alert(&quot;x&quot;)");
        expect(html).not.toContain("<script");
        expect(headers["content-security-policy"]).toMatch(
            /^default-src 'none';(?!.*(script|unsafe))/,
        );
        expect(headers["cache-control"]).toBe("no-store");
    }
});
