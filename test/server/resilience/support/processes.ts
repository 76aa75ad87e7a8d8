// Real processes of the production build, on a world's database and at its time.

import { fork } from "node:child_process";
import { once } from "node:events";
import { inject, onTestFailed, onTestFinished } from "vitest";
import { devEnvironment } from "../../../../dev/settings";
import { MINUTE_MS } from "../../../../rules/days";
import { eventually } from "./obstacles";

const STOPPED_CLOCK = new URL("./stoppedClock.js", import.meta.url).href;
const QUICK_MINUTE_MS = 500;
// The mail library times a greeting by the date, which these tests move by leaps.
const PATIENT_MAIL = "connectionTimeout=86400000&greetingTimeout=86400000";

function launch(world, entry, words, settings) {
    const child = fork(`${inject("buildFolder")}/${entry}.js`, words, {
        execArgv: ["--import", STOPPED_CLOCK],
        silent: true,
        env: devEnvironment({
            DATABASE_URL: world.settings.DATABASE_URL,
            STOPPED_AT_MS: String(world.services.clock.now().getTime()),
            HOST: "127.0.0.1",
            PORT: "0",
            CONSOLE_PORT: "0",
            LOG_LEVEL: "info",
            ...world.gateways.settings,
            SMTP_URL: `${world.gateways.settings.SMTP_URL}?${PATIENT_MAIL}`,
            ...settings,
        }),
    });
    const running = {
        child,
        output: "",
        /** The exit code, or the signal that ended it. */
        ended: once(child, "close").then(([code, signal]) => code ?? signal),
        kill(signal = "SIGKILL") {
            child.kill(signal);
            return running.ended;
        },
    };
    for (const stream of [child.stdout, child.stderr]) {
        stream.setEncoding("utf8").on("data", (text) => (running.output += text));
    }
    onTestFinished(() => running.kill());
    onTestFailed(() => console.error(running.output));
    return running;
}

export function startCommand(world, ...words) {
    return launch(world, "ops", words);
}

/** Runs a staff command to its end, and gives `{ code, output }`. */
export async function runCommand(world, ...words) {
    const command = startCommand(world, ...words);
    return { code: await command.ended, output: command.output };
}

/** The console listens first, and the API second. */
function apiAddress(server) {
    return new Promise((resolve, reject) => {
        server.child.stdout.on("data", () => {
            const [, api] = server.output.match(/(?<=listening at )[^"]+(?=")/g) ?? [];
            if (api) resolve(api);
        });
        server.ended.then(() => reject(new Error(server.output)));
    });
}

/** The API, the console and a worker. `call` is like a world's, but over HTTP. */
export async function startServer(world, settings) {
    const server = launch(world, "server", [], settings);
    const address = await apiAddress(server);
    return Object.assign(server, {
        async call(method, path, { body, token } = {}) {
            const reply = await fetch(`${address}/api${path}`, {
                method,
                body: JSON.stringify(body),
                headers: {
                    ...(body && { "content-type": "application/json" }),
                    ...(token && { authorization: `Bearer ${token}` }),
                },
            });
            const isJson = reply.headers.get("content-type")?.includes("json");
            const content = isJson ? await reply.json() : Buffer.from(await reply.arrayBuffer());
            return { status: reply.status, body: content };
        },
    });
}

/** Like `eventually`, while minutes go by quickly and the workers schedule chores at each. */
export function asMinutesPass(world, servers, read) {
    let lastMovedMs = -Infinity;
    return eventually(() => {
        if (performance.now() - lastMovedMs >= QUICK_MINUTE_MS) {
            lastMovedMs = performance.now();
            world.advance(MINUTE_MS);
            for (const { child } of servers) child.send(world.services.clock.now().getTime());
        }
        return read();
    });
}
