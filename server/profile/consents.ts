import { type ConsentKind, CONSENTS } from "../../rules/consents";
import { type Services } from "../services";

interface Consent {
    userId: string;
    kind: ConsentKind;
    /** The account or plan that it is given for. */
    subjectId?: string;
    /** False for a withdrawal. */
    given?: boolean;
}

/** Keeps the time, and the version of the text that the app shows. */
export async function recordConsent(tx: Services, { kind, ...consent }: Consent): Promise<void> {
    await tx.db
        .insertInto("consents")
        .values({
            ...consent,
            subject: kind,
            version: CONSENTS[kind].version,
            createdAt: tx.clock.now(),
        })
        .execute();
}
