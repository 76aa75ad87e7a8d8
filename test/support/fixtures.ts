// Funds, prices and shareholders for a test's world, made by the real operations.

import { enrollShareholder } from "../../dev/shareholders";
import { startSession } from "../../server/access/sessions";
import { inTransaction } from "../../server/db/transaction";
import { saveDevice } from "../../server/devices/devices";
import { addFund } from "../../server/funds/funds";
import { loadNavs } from "../../server/funds/navs";
import { STAFF } from "./world";

export const PASSWORD = "correct-horse-42";

let peopleMade = 0;

/** Loads NAVs by ticker, as in `{ GROW: "25.00" }`. The day's cutoff must have passed. */
export function givenNavs(world, day, navs) {
    const entries = Object.entries(navs).map(([ticker, nav]) => ({
        place: ticker,
        ticker,
        day,
        nav,
    }));
    return loadNavs(world.services, { entries, acceptMoves: true }, STAFF);
}

/** A fund with $1,000 and $50 minimums, priced on 2026-12-31 unless `nav` is null. */
export async function givenFund(
    world,
    ticker,
    { nav = "25.00", navDate = "2026-12-31", ...details } = {},
) {
    const defaults = { ticker, name: `${ticker} Fund`, minInitial: "1000", minSubsequent: "50" };
    const fund = await addFund(world.services, { ...defaults, ...details }, STAFF);
    if (nav) await givenNavs(world, navDate, { [ticker]: nav });
    return fund;
}

/** A new sign-in's token, skipping the password and code. */
export function signInAs(world, userId) {
    return inTransaction(world.services, async (tx) => {
        const { deviceId } = await saveDevice(tx, userId, { label: "Test device", trusted: false });
        return startSession(tx, userId, deviceId);
    });
}

/**
 * An enrolled shareholder with a verified mobile and bank. `get`, `post`, `put`, `patch` and
 * `delete` call the API as them, signing in afresh whenever the clock has moved.
 */
export async function givenShareholder(world, details = {}) {
    const number = String((peopleMade += 1)).padStart(4, "0");
    const person = {
        loginId: `owner${number}`,
        password: PASSWORD,
        name: "Dana Whitfield",
        email: `owner${number}@example.com`,
        mobile: `+1608555${number}`,
        taxId: `123-45-${number}`,
        birthDate: "1980-05-14",
        ...details,
    };
    const { id, bankLinkId } = await enrollShareholder(world.services, person);

    let signIn;
    const caller = (method) => async (path, body) => {
        const now = world.services.clock.now().getTime();
        if (signIn?.at !== now) signIn = { at: now, token: signInAs(world, id) };
        return world.call(method, path, { body, token: await signIn.token });
    };
    return {
        ...person,
        id,
        bankLinkId,
        get: caller("GET"),
        post: caller("POST"),
        put: caller("PUT"),
        patch: caller("PATCH"),
        delete: caller("DELETE"),
    };
}
