import { randomBytes } from "node:crypto";
import { databaseName, dropDatabase, listDatabases, siblingUrl } from "../../dev/databases";
import { devSettings } from "../../dev/settings";
import { chunksOf } from "../../server/db/batches";

/** An unused address whose database's name starts with that of `parentUrl`. */
export function newDatabaseUrl(
    parentUrl = siblingUrl(devSettings().DATABASE_URL, "fourbell_test"),
) {
    return siblingUrl(parentUrl, `${databaseName(parentUrl)}_${randomBytes(4).toString("hex")}`);
}

/** Drops a run's template and every copy of it. */
export async function dropWithCopies(templateUrl) {
    const names = (await listDatabases(templateUrl)).filter((name) =>
        name.startsWith(databaseName(templateUrl)),
    );
    // Each drop waits for a checkpoint, which drops made together share.
    for (const chunk of chunksOf(names, 20)) {
        await Promise.all(chunk.map((name) => dropDatabase(siblingUrl(templateUrl, name))));
    }
}
