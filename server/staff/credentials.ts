// How a member of staff gets a password and an authenticator: from a link that works once, so that
// nobody hands either of them over.

import { DAY_MS } from "../../rules/days";
import { checkPassword } from "../../rules/passwords";
import { fieldRefusal } from "../../rules/refusal";
import { hashPassword } from "../access/passwords";
import { hashToken, newToken } from "../access/tokens";
import { inTransaction } from "../db/transaction";
import { recordStaffAction } from "../messages/staffActions";
import { accepted, refuse } from "../refusals";
import { type Services } from "../services";
import { newAuthenticatorSecret, stepOfCode } from "./authenticator";
import { startStaffSession } from "./sessions";

/** Followed by a set-up token, this is the link's path in the console. */
export const SET_UP_PATH = "/set-up/";
const SET_UP_LIFE_MS = DAY_MS;

export interface SetUp {
    id: string;
    loginId: string;
    name: string;
    secret: string;
}

interface BlankCredentials {
    setUpToken: string;
    columns: {
        passwordHash: null;
        secretSealed: string;
        setUpHash: Buffer;
        setUpExpiresAt: Date;
        linkHolders: string[];
    };
}

/** What a login holds while it waits to be set up, and the token that sets it up. */
export function blankCredentials(services: Services, linkHolders: string[] = []): BlankCredentials {
    const setUpToken = newToken();
    return {
        setUpToken,
        columns: {
            passwordHash: null,
            secretSealed: services.keys.seal(newAuthenticatorSecret()),
            setUpHash: hashToken(setUpToken),
            setUpExpiresAt: new Date(services.clock.now().getTime() + SET_UP_LIFE_MS),
            linkHolders,
        },
    };
}

export async function setStaffCredentials(
    services: Services,
    staffId: string,
    credentials: { password: string; secret: string; usedSteps?: number[] },
): Promise<void> {
    await services.db
        .updateTable("staff")
        .set({
            passwordHash: await hashPassword(credentials.password),
            secretSealed: services.keys.seal(credentials.secret),
            usedSteps: credentials.usedSteps ?? [],
            setUpHash: null,
            setUpExpiresAt: null,
        })
        .where("id", "=", staffId)
        .execute();
}

export async function findSetUp(services: Services, setUpToken: string): Promise<SetUp> {
    const member = await services.db
        .selectFrom("staff")
        .select(["id", "loginId", "name", "secretSealed"])
        .where("setUpHash", "=", hashToken(setUpToken))
        .where("setUpExpiresAt", ">", services.clock.now())
        .where("active", "=", true)
        .forUpdate()
        .executeTakeFirst();
    if (!member) {
        const message =
            "This link has expired or was already used. Ask an administrator for a new one.";
        refuse({ code: "link_expired", message }, 410);
    }
    const { secretSealed, ...named } = member;
    return { ...named, secret: services.keys.open(secretSealed) };
}

/** Signs the person in, and gives the token of that sign-in. */
export function finishSetUp(
    services: Services,
    entered: { setUpToken: string; password: string; code: string },
): Promise<string> {
    return inTransaction(services, async (tx) => {
        const { id, loginId, secret } = await findSetUp(tx, entered.setUpToken);
        const password = accepted(checkPassword(entered.password, loginId), "password");
        const step = stepOfCode(secret, entered.code, tx.clock.now());
        if (step === undefined) {
            refuse(fieldRefusal("wrong_code", "code", "Enter the code that your app shows now."));
        }
        await setStaffCredentials(tx, id, { password, secret, usedSteps: [step] });
        const by = { actor: loginId, reason: "Set-up link" };
        await recordStaffAction(tx, by, { detail: "Chose a password and an authenticator." });
        return startStaffSession(tx, id);
    });
}
