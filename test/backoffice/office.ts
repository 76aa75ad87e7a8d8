// The console and the commands on a test's world, with browsers that keep their cookies.

import { onTestFinished } from "vitest";
import { runOps } from "../../backoffice/cli/runOps";
import { buildConsole } from "../../backoffice/console/buildConsole";
import { connect } from "../../server/db/connect";
import { authenticatorCode } from "../../server/staff/authenticator";
import { setStaffCredentials } from "../../server/staff/credentials";
import { addStaff } from "../../server/staff/members";
import { startStaffSession } from "../../server/staff/sessions";
import { givenFund, givenShareholder, PASSWORD } from "../support/fixtures";
import { closeDay, openAccountFor } from "../support/trading";
import { STAFF, startWorld } from "../support/world";

export const SECRET = "JBSWY3DPEHPK3PXPJBSWY3DPEHPK3PXP";

function encode(fields) {
    if (fields.file) {
        const form = new FormData();
        for (const [name, value] of Object.entries(fields)) form.set(name, value);
        return { payload: form };
    }
    return {
        payload: String(new URLSearchParams(fields)),
        headers: { "content-type": "application/x-www-form-urlencoded" },
    };
}

function openBrowser(server, cookies = {}) {
    async function send(request) {
        const reply = await server.inject({ ...request, cookies });
        for (const { name, value } of reply.cookies) cookies[name] = value;
        const text = reply.body.replace(/<[^>]*>/g, " ").replace(/\s+/g, " ");
        return {
            status: reply.statusCode,
            headers: reply.headers,
            cookies: reply.cookies,
            html: reply.body,
            text,
        };
    }

    const browser = {
        cookies,
        get: (url) => send({ url }),
        formToken: async () =>
            /name="formToken" value="([^"]+)"/.exec((await browser.get("/sign-in")).html)[1],
        async post(url, fields, headers = {}) {
            const form = encode({ formToken: await browser.formToken(), ...fields });
            return send({ method: "POST", url, ...form, headers: { ...form.headers, ...headers } });
        },
        /** Posts and follows the redirect, reloading as a browser would while a run is going. */
        async submit(url, fields) {
            const reply = await browser.post(url, fields);
            if (!reply.headers.location) return reply;
            let page;
            do page = await browser.get(reply.headers.location);
            while (page.headers.refresh);
            return { ...page, url: reply.headers.location };
        },
        /** Sends the form that ends a preview. */
        confirm(url, { html }) {
            const hidden = [...html.matchAll(/type="hidden" name="(\w+)" value="([^"]*)"/g)];
            const fields = Object.fromEntries(hidden.map(([, name, value]) => [name, value]));
            return browser.submit(url, { ...fields, choice: "confirm" });
        },
    };
    return browser;
}

export async function startOffice() {
    const world = await startWorld();
    const { services, settings } = world;
    let server;
    const browser = (cookies) =>
        openBrowser((server ??= buildConsole(services, settings)), cookies);
    const hire = (loginId, role) =>
        addStaff(services, { loginId, name: `Staff ${loginId}`, role }, STAFF);
    onTestFinished(() => server?.close());

    return {
        world,
        services,
        db: world.db,
        browser,
        async givenLogin(loginId, role = "operator") {
            const { id } = await hire(loginId, role);
            await setStaffCredentials(services, id, { password: PASSWORD, secret: SECRET });
            return { loginId, password: PASSWORD };
        },
        code: (secret = SECRET) => authenticatorCode(secret, services.clock.now()),
        /** A browser signed in as a new member of staff, skipping the password and the code. */
        async signedIn(loginId, role = "operator") {
            const { id } = await hire(loginId, role);
            return { ...browser({ fourbell_staff: await startStaffSession(services, id) }), id };
        },
        staffActions: () =>
            world.db.selectFrom("staffActions").selectAll().orderBy("seq", "desc").execute(),
        /** Runs a command: its words split at spaces, then any that hold spaces themselves. */
        async ops(words, ...more) {
            const output = { out: "", err: "" };
            const code = await runOps([...words.split(" "), ...more], {
                databaseUrl: () => settings.DATABASE_URL,
                open: async () => ({
                    ...services,
                    db: connect(settings.DATABASE_URL, services.log),
                }),
                stdout: { write: (text) => (output.out += text) },
                stderr: { write: (text) => (output.err += text) },
            });
            return { code, ...output };
        },
    };
}

/** The evening of Monday 2027-01-04, with one purchase of GROW settled. */
export async function officeWithHolding({ amount = "1000.00", nav = "25.00", ...person } = {}) {
    const office = await startOffice();
    const fund = await givenFund(office.world, "GROW");
    const owner = await givenShareholder(office.world, person);
    const { account, order } = await openAccountFor(owner, fund, amount);
    await closeDay(office.world, "2027-01-04", { GROW: nav });
    const shares = async () => (await owner.get("/accounts")).body.items[0].positions[0]?.shares;
    return { ...office, fund, owner, account, order, shares };
}
