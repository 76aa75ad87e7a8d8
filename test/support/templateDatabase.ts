// Migrates one database for the run; each test starts from a copy. All are dropped at the end.

import { randomBytes } from "node:crypto";
import { createDatabase, dropDatabase, listDatabases, siblingUrl } from "../../dev/databases";
import { devSettings } from "../../dev/settings";
import { chunksOf } from "../../server/db/batches";
import { migrate } from "../../server/db/migrate";

export default async function setup(project) {
    const name = `fourbell_test_${randomBytes(4).toString("hex")}`;
    const url = siblingUrl(devSettings().DATABASE_URL, name);
    await createDatabase(url);
    await migrate(url).catch(async (error) => {
        await dropDatabase(url);
        throw error;
    });
    project.provide("templateUrl", url);

    return async () => {
        const ours = (await listDatabases(url)).filter((each) => each.startsWith(name));
        // Each drop waits for a checkpoint, which drops made together share.
        for (const chunk of chunksOf(ours, 20)) {
            await Promise.all(chunk.map((each) => dropDatabase(siblingUrl(url, each))));
        }
    };
}
