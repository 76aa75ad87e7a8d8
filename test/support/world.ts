// A whole server on a database of its own, with a stopped clock and an inbox.

import { afterAll, inject, onTestFinished } from "vitest";
import { createDatabase, databaseName, dropDatabase } from "../../dev/databases";
import { devSettings } from "../../dev/settings";
import { easternInstant } from "../../server/clock";
import { buildApi } from "../../server/http/buildApi";
import { deliverWaiting } from "../../server/messages/deliver";
import { openServices } from "../../server/openServices";
import { newDatabaseUrl } from "./testDatabases";

export const STAFF = { actor: "tester", reason: "A test" };

/** The address of a new, migrated database. */
export async function freshDatabase() {
    const templateUrl = inject("templateUrl");
    const url = newDatabaseUrl(templateUrl);
    await createDatabase(url, databaseName(templateUrl));
    return url;
}

/** The caller stops it. The clock starts on Monday 2027-01-04, 10:00 am Eastern. */
export async function openWorld(environment = {}) {
    const DATABASE_URL = environment.DATABASE_URL ?? (await freshDatabase());
    const settings = devSettings({
        LOG_LEVEL: "error",
        REQUESTS_PER_MINUTE: "1000000",
        ...environment,
        DATABASE_URL,
    });
    let now = easternInstant("2027-01-04", 10);
    const inbox = [];
    const sender = (channel) => ({
        send: async (message) => void inbox.unshift({ channel, ...message }),
    });
    const services = {
        ...openServices(settings),
        clock: { now: () => now },
        sms: sender("sms"),
        mail: sender("email"),
    };
    let server;

    const world = {
        services,
        settings,
        db: services.db,
        /** Built at first use, since tests of operations never need it. */
        get server() {
            return (server ??= buildApi(services, settings));
        },
        /** Sets the clock to an Eastern day and time. */
        at(day, hour = 10, minute = 0) {
            now = easternInstant(day, hour, minute);
        },
        setNow(instant) {
            now = new Date(instant);
        },
        advance(ms) {
            now = new Date(now.getTime() + ms);
        },
        /** Sends what is queued, and returns all that was sent (to one address), newest first. */
        async messages(to) {
            await deliverWaiting(services);
            return inbox.filter((message) => to === undefined || message.to === to);
        },
        /** Calls the API; `path` leaves out /api. Gives `{ status, body, headers, raw }`. */
        async call(method, path, { body, token, headers } = {}) {
            const reply = await world.server.inject({
                method,
                url: `/api${path}`,
                payload: body,
                headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
            });
            const isJson = reply.headers["content-type"]?.includes("json");
            return {
                status: reply.statusCode,
                body: isJson ? reply.json() : reply.body,
                headers: reply.headers,
                raw: reply.rawPayload,
            };
        },
        async stop() {
            await server?.close();
            await services.db.destroy();
            // Left to the end of the run, the copies would fill gigabytes.
            if (!environment.DATABASE_URL) await dropDatabase(DATABASE_URL);
        },
    };
    return world;
}

/** For use inside a test: stopped when the test ends. */
export async function startWorld(environment) {
    const world = await openWorld(environment);
    onTestFinished(() => world.stop());
    return world;
}

/** One world for all of a file's tests. Call it at the top of the file. */
export async function sharedWorld() {
    const world = await openWorld();
    afterAll(() => world.stop());
    return world;
}
