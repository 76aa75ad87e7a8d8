// `npm run dev:ops`: the staff commands, on the dev server's database and clock.

import { runOps } from "../backoffice/cli/runOps";
import { openDevServices } from "./services";
import { devEnvironment, devSettings } from "./settings";

process.exitCode = await runOps(process.argv.slice(2), {
    databaseUrl: () => devSettings().DATABASE_URL,
    open: () => openDevServices(devEnvironment()),
});
