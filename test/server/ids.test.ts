import { setTimeout } from "node:timers/promises";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { z } from "zod";
import { orderedId } from "../../server/db/ids";
import { startWorld } from "../support/world";

test("ids are version 7 UUIDs that sort by when they were made, in SQL too", async () => {
    const { db } = await startWorld();
    const inSql = async () => (await sql`select ordered_id() as id`.execute(db)).rows[0].id;

    for (const makeId of [orderedId, inSql]) {
        const ids = [];
        while (ids.length < 10) ids.push(await setTimeout(3).then(makeId));
        expect(z.array(z.uuidv7()).parse(ids).toSorted()).toEqual(ids);
    }
});
