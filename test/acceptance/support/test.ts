// Playwright's `test`, with a server and a copy of the sample data for each test.

import { test as base, expect } from "@playwright/test";
import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { databaseName } from "../../../dev/databases";
import { newDatabaseUrl } from "../../support/testDatabases";
import { START, startServerHost } from "./serverHost";

function serverAt({ port, consolePort }, databaseUrl) {
    const server = {
        url: `http://127.0.0.1:${port}`,
        consoleUrl: `http://127.0.0.1:${consolePort}`,
        /** Calls /api or /dev, expects success, and gives the reply's JSON. */
        async call(method, path, { body, token } = {}) {
            const reply = await fetch(server.url + path, {
                method,
                body: body && JSON.stringify(body),
                headers: {
                    ...(body && { "content-type": "application/json" }),
                    ...(token && { authorization: `Bearer ${token}` }),
                },
            });
            const text = await reply.text();
            expect(reply.ok, text).toBe(true);
            return text.startsWith("{") ? JSON.parse(text) : text;
        },
        /** Runs a staff command. */
        ops: (...words) =>
            promisify(execFile)(process.execPath, ["--import", "tsx", "dev/ops.ts", ...words], {
                env: { ...process.env, NODE_OPTIONS: "", DATABASE_URL: databaseUrl },
            }),
        /** Newest first. */
        messages: async (to) =>
            (await server.call("GET", `/dev/messages?to=${encodeURIComponent(to)}`)).items,
        async latestCode(to) {
            const withCode = (await server.messages(to)).find(({ body }) => /code/i.test(body));
            return /\b\d{6}\b/.exec(withCode.body)[0];
        },
        setClock: (now, keepSignedIn = true) =>
            server.call("PUT", "/dev/clock", { body: { now, keepSignedIn } }),
        /** Moves past the next cutoff, makes up NAVs and closes. */
        closeTheDay: () => server.call("POST", "/dev/close-day"),
    };
    return server;
}

export const test = base.extend({
    serverHost: [
        async ({}, provide) => {
            const host = startServerHost();
            await provide(host);
            host.end();
        },
        { scope: "worker" },
    ],

    server: async ({ serverHost }, provide) => {
        const { TEMPLATE_URL, WEB_ROOT } = process.env;
        const copy = { url: newDatabaseUrl(TEMPLATE_URL), template: databaseName(TEMPLATE_URL) };
        const server = serverAt(
            await serverHost.ask("start", { ...copy, webRoot: WEB_ROOT }),
            copy.url,
        );
        await server.setClock(START);
        await provide(server);
        await serverHost.ask("stop");
    },

    baseURL: ({ server }, provide) => provide(server.url),

    // Every test also shows that the browser's console stays clean. Refused requests are the test's own.
    page: async ({ page }, provide) => {
        const complaints = [];
        page.on("pageerror", (error) => complaints.push(error.message));
        page.on("console", (message) => {
            const isComplaint = ["error", "warning"].includes(message.type());
            if (isComplaint && !message.text().startsWith("Failed to load resource"))
                complaints.push(message.text());
        });
        await provide(page);
        expect(complaints).toEqual([]);
    },
});

export { expect };
