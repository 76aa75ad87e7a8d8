// `npm run ops`: the staff commands.

import { runOps } from "../backoffice/cli/runOps";
import { readDatabaseUrl, readProductionSettings } from "../server/settings";
import { openProductionServices } from "./services";

process.exitCode = await runOps(process.argv.slice(2), {
    databaseUrl: () => readDatabaseUrl(process.env),
    open: () => openProductionServices(readProductionSettings(process.env)),
});
