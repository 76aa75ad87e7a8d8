import { expect, inject, it } from "vitest";
import { prepareDatabase, recreateDatabase } from "../../dev/devDatabase";
import { withConnection } from "../../server/db/reach";
import { newDatabaseUrl } from "../support/testDatabases";
import { freshDatabase } from "../support/world";

function run(url, statement) {
    return withConnection(url, (client) => client.query(statement));
}

it("resets a database that the dev server made, and never one that it found in use", async () => {
    const [made, found] = [newDatabaseUrl(inject("templateUrl")), await freshDatabase()];
    for (const url of [made, found]) {
        await prepareDatabase(url);
        await run(url, "create table notes as select 'kept' as note");
    }

    await recreateDatabase(made);
    await expect(run(made, "table notes")).rejects.toThrow("does not exist");
    await expect(recreateDatabase(found)).rejects.toThrow("was not reset");
    expect((await run(found, "table notes")).rows).toEqual([{ note: "kept" }]);
});
