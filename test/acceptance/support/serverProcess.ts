// Runs dev servers for one Playwright worker, in a process of its own because Playwright compiles
// JSX its own way. Each message is answered once its work is done.

import { createDatabase } from "../../../dev/databases";
import { fillSampleData } from "../../../dev/sample/fill";
import { startDevServer } from "../../../dev/server";
import { openDevServices } from "../../../dev/services";
import { devEnvironment } from "../../../dev/settings";

let server;

const actions = {
    async fill({ url, now }) {
        const services = await openDevServices(devEnvironment({ DATABASE_URL: url }));
        await services.clock.set(new Date(now));
        await fillSampleData(services);
        await services.db.destroy();
    },
    async start({ url, template, webRoot }) {
        await createDatabase(url, template);
        const environment = devEnvironment({
            DATABASE_URL: url,
            PORT: "0",
            CONSOLE_PORT: "0",
            SMS_URL: "",
            SMTP_URL: "",
        });
        server = await startDevServer({ environment, webRoot });
        return { port: server.port, consolePort: server.consolePort };
    },
    stop: () => server.stop(),
};

process.on("message", ({ action, ...details }) =>
    actions[action](details).then(
        (result) => process.send({ result }),
        (error) => process.send({ error: error.stack }),
    ),
);
process.on("disconnect", () => process.exit());
