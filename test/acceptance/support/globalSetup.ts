// Builds the web app for production, and fills one database with the sample data. Each test runs
// against a copy of it. Set WEB_ROOT to a finished export, such as dist/web, to skip the build.

import { execFile } from "node:child_process";
import { resolve } from "node:path";
import { promisify } from "node:util";
import { dropWithCopies, newDatabaseUrl } from "../../support/testDatabases";
import { START, startServerHost } from "./serverHost";

async function exportWebApp() {
    const root = resolve(".cache/web");
    // Minifying would double the time that this takes.
    const options = ["--platform", "web", "--no-minify", "--output-dir", root];
    await promisify(execFile)(
        process.execPath,
        ["node_modules/expo/bin/cli", "export", ...options],
        {
            env: {
                ...process.env,
                NODE_OPTIONS: "",
                EXPO_OFFLINE: "1",
                EXPO_NO_TELEMETRY: "1",
                EXPO_PUBLIC_API_URL: undefined,
            },
        },
    );
    return root;
}

export default async function setup() {
    const url = newDatabaseUrl();
    const host = startServerHost();
    try {
        const [webRoot] = await Promise.all([
            process.env.WEB_ROOT ?? exportWebApp(),
            host.ask("fill", { url, now: START }),
        ]);
        Object.assign(process.env, { WEB_ROOT: resolve(webRoot), TEMPLATE_URL: url });
    } catch (error) {
        await dropWithCopies(url);
        throw error;
    } finally {
        host.end();
    }
    return () => dropWithCopies(url);
}
