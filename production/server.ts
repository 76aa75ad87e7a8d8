// `npm start`: the API, the web app, the console and the worker.

import { fileURLToPath } from "node:url";
import { buildConsole } from "../backoffice/console/buildConsole";
import { buildApi } from "../server/http/buildApi";
import { serveWebApp } from "../server/http/webApp";
import { startWorker } from "../server/jobs/worker";
import { listen, runUntilStopped } from "../server/lifecycle";
import { readProductionSettings } from "../server/settings";
import { openProductionServices } from "./services";

await runUntilStopped(async () => {
    const settings = readProductionSettings(process.env);
    const services = await openProductionServices(settings);
    const api = buildApi(services, settings);
    serveWebApp(api, fileURLToPath(new URL("./web", import.meta.url)));

    const worker = startWorker(services, settings.DATABASE_URL);
    const servers = await listen(api, buildConsole(services, settings), settings);
    return {
        async stop(): Promise<void> {
            await servers.stop();
            await worker.stop();
            await services.db.destroy();
        },
    };
});
