import { type AddressInfo } from "node:net";
import cors from "@fastify/cors";
import { sql } from "kysely";
import { buildConsole } from "../backoffice/console/buildConsole";
import { buildApi } from "../server/http/buildApi";
import { serveWebApp } from "../server/http/webApp";
import { startWorker } from "../server/jobs/worker";
import { listen, type Running } from "../server/lifecycle";
import { type Environment, readSettings } from "../server/settings";
import { recreateDatabase } from "./devDatabase";
import { mountDevRoutes } from "./routes";
import { fillSampleData } from "./sample/fill";
import { type DevServices, openDevServices } from "./services";
import { type InboxListener } from "./standIns/inbox";

export interface DevServerOptions {
    environment: Environment;
    /** Where Expo serves the app from. */
    appOrigins?: string[];
    /** An exported web app to serve beside the API, as production does. */
    webRoot?: string;
    onMessage?: InboxListener;
}

export interface DevServer extends Running {
    port: number;
    consolePort: number;
}

/** Sample data goes only into a new database. While dev.filling exists, the filling is unfinished. */
async function sampleDataState({ db }: DevServices): Promise<"new" | "unfinished" | "in use"> {
    const marker = await sql`select from pg_class where oid = to_regclass('dev.filling')`.execute(
        db,
    );
    if (marker.rows.length > 0) return "unfinished";
    const used = await sql`select from users union all select from funds limit 1`.execute(db);
    return used.rows.length > 0 ? "in use" : "new";
}

async function fill(services: DevServices): Promise<void> {
    await sql`create table dev.filling ()`.execute(services.db);
    await fillSampleData(services);
    await sql`drop table dev.filling`.execute(services.db);
}

async function empty(services: DevServices, url: string): Promise<void> {
    await recreateDatabase(url);
    await services.clock.set(new Date());
}

export async function startDevServer({
    environment,
    appOrigins,
    webRoot,
    onMessage,
}: DevServerOptions): Promise<DevServer> {
    const settings = readSettings(environment);
    const url = settings.DATABASE_URL;
    const services = await openDevServices(environment, onMessage);
    const wantsSample = environment.SAMPLE_DATA !== "off";

    const state = await sampleDataState(services);
    if (state === "unfinished") await empty(services, url);
    if (state !== "in use" && wantsSample) await fill(services);
    let worker = startWorker(services, url);

    async function reset(): Promise<void> {
        await worker.stop();
        try {
            await empty(services, url);
            if (wantsSample) await fill(services);
        } finally {
            worker = startWorker(services, url);
        }
    }

    const api = buildApi(services, settings, (server) => {
        if (!appOrigins) return;
        server.register(cors, {
            origin: appOrigins,
            methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
            exposedHeaders: ["content-disposition"],
            maxAge: 3600,
        });
    });
    mountDevRoutes(api, services, { reset, consolePort: settings.CONSOLE_PORT });
    if (webRoot) serveWebApp(api, webRoot);
    const staffConsole = buildConsole(services, settings);
    const servers = await listen(api, staffConsole, settings);

    return {
        port: (api.server.address() as AddressInfo).port,
        consolePort: (staffConsole.server.address() as AddressInfo).port,
        async stop(): Promise<void> {
            await servers.stop();
            await worker.stop();
            await services.db.destroy();
        },
    };
}
