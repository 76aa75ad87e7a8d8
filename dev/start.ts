// `npm run dev`: the API, the worker and the console on stand-ins, and Expo for the app.

import { type ChildProcess, spawn } from "node:child_process";
import { networkInterfaces } from "node:os";
import { fileURLToPath } from "node:url";
import { parseArgs } from "node:util";
import { runUntilStopped } from "../server/lifecycle";
import { refuse } from "../server/refusals";
import { SAMPLE_SHAREHOLDERS, SAMPLE_STAFF, TEST_PASSWORD } from "./sample/logins";
import { type DevServer, startDevServer } from "./server";
import { devEnvironment } from "./settings";
import { type InboxMessage } from "./standIns/inbox";

const APP_PORT = process.env.APP_PORT ?? "8081";

const { values: flags } = parseArgs({
    options: { lan: { type: "boolean" }, "no-app": { type: "boolean" } },
});

function lanAddress(): string {
    const address = Object.values(networkInterfaces())
        .flat()
        .find((each) => each?.family === "IPv4" && !each.internal)?.address;
    return (
        address ??
        refuse({
            code: "no_network",
            message: "This machine is on no network that a phone could reach.",
        })
    );
}

function printMessage({ channel, to, subject, body }: InboxMessage): void {
    const kind = channel === "sms" ? "Text" : "Mail";
    const code = /\b\d{6}\b/.exec(body)?.[0];
    console.log(`${kind} to ${to}: ${subject ? [subject, code].join(" ") : body}`);
}

function printWelcome(server: DevServer, appUrl: string): void {
    const addresses = [
        `  App       ${flags["no-app"] ? "not started" : appUrl}`,
        `  Dev page  http://localhost:${server.port}/dev  (codes, the clock, close the day)`,
        `  Console   http://localhost:${server.consolePort}`,
        `  API       http://localhost:${server.port}/api`,
    ];
    const logins = [
        `\nTest logins, all with the password ${TEST_PASSWORD}. Codes are printed here.`,
        ...SAMPLE_SHAREHOLDERS.map(({ loginId, about }) => `  ${loginId.padEnd(12)}${about}`),
        `  Console: ${SAMPLE_STAFF.map(({ loginId }) => loginId).join(", ")}; authenticator codes are on the dev page.`,
    ];
    console.log(
        [
            "\nFourbell is running.",
            ...addresses,
            ...(process.env.SAMPLE_DATA === "off" ? [] : logins),
            "",
        ].join("\n"),
    );
}

function startExpo(apiUrl: string): ChildProcess {
    const cli = fileURLToPath(import.meta.resolve("expo/bin/cli"));
    const expo = spawn(
        process.execPath,
        [cli, "start", "--web", "--port", APP_PORT, flags.lan ? "--lan" : "--localhost"],
        {
            stdio: "inherit",
            env: {
                EXPO_OFFLINE: "1",
                EXPO_NO_TELEMETRY: "1",
                BROWSER: "none",
                ...(process.stdout.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: "1" }),
                ...process.env,
                EXPO_PUBLIC_API_URL: apiUrl,
            },
        },
    );
    // Expo takes Ctrl-C for itself, so its exit is the signal to stop the rest.
    return expo.on("exit", () => process.emit("SIGINT"));
}

await runUntilStopped(async () => {
    const host = flags.lan ? lanAddress() : "localhost";
    const appUrl = `http://${host}:${APP_PORT}`;
    console.log("Preparing the database…");
    const server = await startDevServer({
        environment: devEnvironment({ APP_URL: appUrl, HOST: flags.lan ? "0.0.0.0" : "127.0.0.1" }),
        appOrigins: [host, "localhost", "127.0.0.1"].map((name) => `http://${name}:${APP_PORT}`),
        onMessage: printMessage,
    });
    printWelcome(server, appUrl);
    const expo = flags["no-app"] ? undefined : startExpo(`http://${host}:${server.port}`);
    return {
        stop(): Promise<void> {
            expo?.kill();
            return server.stop();
        },
    };
});
