import { availableParallelism } from "node:os";
import { hash, verify } from "@node-rs/argon2";
import pLimit from "p-limit";

/** The library's default variant is Argon2id. */
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

/** Leaves cores for other requests, and half of Node's four pool threads for file reads. */
const HASHES_IN_FLIGHT = availableParallelism() >= 4 ? 2 : 1;

const inTurn = pLimit(HASHES_IN_FLIGHT);

/** Keyboards spell an accented letter in more than one way. */
function comparable(password: string): string {
    return password.normalize("NFC");
}

export function hashPassword(password: string): Promise<string> {
    return inTurn(() => hash(comparable(password), COST));
}

/** Takes as long with no stored hash as with one, so that timing does not tell who exists. */
export async function verifyPassword(
    storedHash: string | null | undefined,
    password: string,
): Promise<boolean> {
    if (storedHash) return inTurn(() => verify(storedHash, comparable(password)));
    await hashPassword(password);
    return false;
}
