import { readFileSync, readdirSync } from "node:fs";
import { sql } from "kysely";
import { expect, it } from "vitest";
import { startWorld } from "../support/world";
import { countCases } from "./coverage";
import { simulate } from "./simulate";

it("agrees with the auditor to the cent through years of trading and mishaps", async () => {
    const world = await startWorld();
    const { today } = await simulate(world, { seed: 2, operations: 600 });

    expect(today > "2029").toBe(true);
    const neverMet = Object.entries(await countCases(world)).filter(([, count]) => count === 0);
    expect(neverMet).toEqual([]);
});

it("fails on a wrong figure that the proof accepts, and says how to replay the run", async () => {
    const world = await startWorld();
    await sql`
        create function skim() returns trigger language plpgsql
            as 'begin new.amount = new.amount + 0.01; return new; end';
        create trigger skim before insert on orders for each row execute function skim()
    `.execute(world.db);

    await expect(simulate(world, { seed: 7, operations: 30 })).rejects.toThrow(
        /^Seed 7 failed.*The auditor disagrees.*npm run simulate -- --seed 7 --operations 30$/s,
    );
});

it("has an auditor that imports nothing of the product", () => {
    const folder = new URL("auditor/", import.meta.url);
    const imported = readdirSync(folder).flatMap(
        (name) => readFileSync(new URL(name, folder), "utf8").match(/(?<=from ")[^"]+/g) ?? [],
    );
    expect(imported.filter((path) => !/^\.\/\w+$/.test(path))).toEqual(["kysely"]);
});
