// Sign-ins to the console, under the same idle limit and longest life as a shareholder's.

import { sql } from "kysely";
import { IDLE_LIMIT_MS, SESSION_LIFE_MS } from "../../rules/signIn";
import { hashToken, newToken } from "../access/tokens";
import { type Services } from "../services";
import { type StaffMember } from "./roles";

function before(now: Date, ms: number): Date {
    return new Date(now.getTime() - ms);
}

export async function startStaffSession(tx: Services, staffId: string): Promise<string> {
    const now = tx.clock.now();
    const token = newToken();
    await tx.db
        .deleteFrom("staffSessions")
        .where("startedAt", "<=", before(now, SESSION_LIFE_MS))
        .execute();
    await tx.db
        .insertInto("staffSessions")
        .values({ tokenHash: hashToken(token), staffId, startedAt: now, activeAt: now })
        .execute();
    await tx.db.updateTable("staff").set({ signedInAt: now }).where("id", "=", staffId).execute();
    return token;
}

/** The role is read afresh each time, so a change of role takes hold at once. */
export function findSignedInStaff(
    services: Services,
    token: string,
    { renew }: { renew: boolean },
): Promise<StaffMember | undefined> {
    const now = services.clock.now();
    return services.db
        .updateTable("staffSessions")
        .from("staff")
        .set({ activeAt: renew ? now : sql`active_at` })
        .whereRef("staff.id", "=", "staffId")
        .where("tokenHash", "=", hashToken(token))
        .where("activeAt", ">", before(now, IDLE_LIMIT_MS))
        .where("startedAt", ">", before(now, SESSION_LIFE_MS))
        .where("staff.active", "=", true)
        .returning(["staff.id", "loginId", "name", "role", "linkHolders"])
        .executeTakeFirst();
}

export async function endStaffSession(services: Services, token: string): Promise<void> {
    await services.db
        .deleteFrom("staffSessions")
        .where("tokenHash", "=", hashToken(token))
        .execute();
}

export async function endSessionsOf(tx: Services, staffId: string): Promise<void> {
    await tx.db.deleteFrom("staffSessions").where("staffId", "=", staffId).execute();
}
