// Migrates one database for the run; each test starts from a copy.

import { createDatabase } from "../../dev/databases";
import { migrate } from "../../server/db/migrate";
import { dropWithCopies, newDatabaseUrl } from "./testDatabases";

export default async function setup(project) {
    const url = newDatabaseUrl();
    await createDatabase(url);
    await migrate(url).catch(async (error) => {
        await dropWithCopies(url);
        throw error;
    });
    project.provide("templateUrl", url);
    return () => dropWithCopies(url);
}
