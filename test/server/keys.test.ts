import { randomBytes } from "node:crypto";
import { expect, it } from "vitest";
import { createKeyring } from "../../server/keyring";
import { requireKeys } from "../../server/requireKeys";
import { rotateKeys } from "../../server/rotateKeys";
import { givenShareholder } from "../support/fixtures";
import { startWorld } from "../support/world";

it("seals the same text differently each time, and opens nothing that was altered", () => {
    const keys = createKeyring(new Map([[1, randomBytes(32)]]));
    const sealed = keys.seal("123456789");
    expect(keys.seal("123456789")).not.toBe(sealed);
    expect(keys.open(sealed)).toBe("123456789");
    const altered = sealed.slice(0, 20) + (sealed[20] === "A" ? "B" : "A") + sealed.slice(21);
    expect(() => keys.open(altered)).toThrow();
});

it("needs only the new key after a rotation", async () => {
    const world = await startWorld();
    await givenShareholder(world, { taxId: "123-45-6789" });
    const newKey = [2, randomBytes(32)];
    const rotating = {
        ...world.services,
        keys: createKeyring(new Map([...world.settings.ENCRYPTION_KEYS, newKey])),
    };
    expect(await rotateKeys(rotating)).toBe(3);
    expect(await rotateKeys(rotating)).toBe(0);

    const { open } = createKeyring(new Map([newKey]));
    const stored = await world.db
        .selectFrom("users")
        .innerJoin("bankLinks", "bankLinks.userId", "users.id")
        .select(["taxIdSealed", "routingSealed", "accountSealed"])
        .executeTakeFirstOrThrow();
    expect(Object.values(stored).map(open)).toEqual(["123456789", "012345672", "000420042"]);
});

it("refuses to start with a different key, or without an old one until it is rotated out", async () => {
    const world = await startWorld();
    const withKeys = (...keys) => ({ ...world.services, keys: createKeyring(new Map(keys)) });
    const [first, otherFirst, second, otherSecond] = [1, 1, 2, 2].map((version) => [
        version,
        randomBytes(32),
    ]);

    await requireKeys(withKeys(first));
    await expect(requireKeys(withKeys(otherFirst))).rejects.toThrow("knows as version 1");
    await expect(requireKeys(withKeys(otherSecond))).rejects.toThrow("knows as version 1");

    await requireKeys(withKeys(first, second));
    await expect(requireKeys(withKeys(first))).rejects.toThrow("knows as version 2");
    await rotateKeys(withKeys(first, second));
    await expect(requireKeys(withKeys(second))).resolves.toBeUndefined();
});
