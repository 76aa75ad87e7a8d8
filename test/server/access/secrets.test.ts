import { sql } from "kysely";
import { pino } from "pino";
import { expect, test } from "vitest";
import { codeSentTo, confirmed, logIn, signInWithCode } from "../../support/codes";
import { givenShareholder } from "../../support/fixtures";
import { startWorld } from "../../support/world";

/** Every row of every table as text, queued jobs included. */
async function dump(db) {
    const tables = await db.introspection.getTables();
    const contents = await Promise.all(
        tables.map(({ schema, name }) =>
            sql`select stored::text from ${sql.id(schema, name)} as stored`.execute(db),
        ),
    );
    return contents.flatMap(({ rows }) => rows.map(({ stored }) => stored)).join("\n");
}

test("no secret can be read in the database, the log or a later reply", async () => {
    const world = await startWorld();
    const log = [];
    world.services.log = pino({ level: "trace", base: null }, { write: (line) => log.push(line) });

    const owner = await givenShareholder(world, { taxId: "078051120" });
    const { token, deviceToken } = await signInWithCode(world, owner);
    const { unlockSecret } = (await world.call("POST", "/auth/unlock-secret", { token })).body;
    const bank = {
        bankName: "Harbor Savings",
        routingNumber: "011000015",
        accountNumber: "555000777310",
        accountType: "savings",
    };
    await confirmed(world, owner.mobile, (proof) =>
        owner.post("/bank-links", { ...bank, ...proof }),
    );
    await logIn(world, owner);

    const stored = await dump(world.db);
    const waitingCode = await codeSentTo(world, owner.mobile);
    const replies = await Promise.all(
        ["/profile", "/bank-links", "/devices", "/audit-events"].map((path) => owner.get(path)),
    );
    const readable = [stored, ...log, ...replies.map(({ raw }) => raw)].join("\n");

    expect(stored).toContain("Harbor Savings");
    expect(log.join()).toContain("/auth/login");
    for (const secret of [
        owner.password,
        owner.taxId,
        bank.routingNumber,
        bank.accountNumber,
        token,
        deviceToken,
        unlockSecret,
    ]) {
        expect(readable).not.toContain(secret);
        expect(readable).not.toContain(Buffer.from(secret).toString("hex"));
    }
    // Six digits can turn up by chance inside a hash, or as the microseconds of a time.
    expect(readable).not.toMatch(new RegExp(`(?<![\\w.])${waitingCode}\\b`));
});
