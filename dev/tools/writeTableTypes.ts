// Writes server/db/tables.ts from the migrations, by way of a scratch database.

import { execSync } from "node:child_process";
import { migrate } from "../../server/db/migrate";
import { createDatabase, dropDatabase, siblingUrl } from "../databases";
import { devSettings } from "../settings";

const OUT_FILE = "server/db/tables.ts";
const url = siblingUrl(devSettings().DATABASE_URL, `fourbell_types_${process.pid}`);

await createDatabase(url);
try {
    await migrate(url);
    execSync(
        `kysely-codegen --camel-case --date-parser string --include-pattern "public.*" --out-file ${OUT_FILE}` +
            ` && prettier --write ${OUT_FILE}`,
        { stdio: "inherit", env: { ...process.env, DATABASE_URL: url } },
    );
} finally {
    await dropDatabase(url);
}
