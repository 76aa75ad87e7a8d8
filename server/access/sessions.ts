// A session is one sign-in on one device. It ends after ten idle minutes or eight hours, by the
// server's clock, and only a hash of its token is stored.

import { sql } from "kysely";
import { IDLE_LIMIT_MS, SESSION_LIFE_MS } from "../../rules/signIn";
import { type Services } from "../services";
import { hashToken, newToken } from "./tokens";

export interface Session {
    id: string;
    userId: string;
    deviceId: string;
}

/** Activity is written down this often at most, so that a burst of reads stays read-only. */
const RENEWAL_STEP_MS = 10_000;

/** Gives the bearer token. */
export async function startSession(
    tx: Services,
    userId: string,
    deviceId: string,
): Promise<string> {
    const token = newToken();
    const now = tx.clock.now();
    await tx.db
        .insertInto("sessions")
        .values({ tokenHash: hashToken(token), userId, deviceId, startedAt: now, activeAt: now })
        .execute();
    return token;
}

export async function findSession(
    services: Services,
    token: string,
    { renew }: { renew: boolean },
): Promise<Session | undefined> {
    const { rows } = await sql<Session>`
        with live as (
            select id, user_id, device_id, active_at, now
            from sessions, cast(${services.clock.now().toISOString()} as timestamptz) now
            where token_hash = ${hashToken(token)}
                and now - active_at < ${IDLE_LIMIT_MS} * interval '1 ms'
                and now - started_at < ${SESSION_LIFE_MS} * interval '1 ms'
        ), renewed as (
            update sessions set active_at = now from live
            where sessions.id = live.id and ${renew}
                and now - live.active_at >= ${RENEWAL_STEP_MS} * interval '1 ms'
        )
        select id, user_id, device_id from live
    `.execute(services.db);
    return rows[0];
}

/** Whether nothing has ended the session since its request began. */
export async function isLive(tx: Services, { id }: Session): Promise<boolean> {
    const rows = await tx.db.selectFrom("sessions").select("id").where("id", "=", id).execute();
    return rows.length > 0;
}

export async function endSession(services: Services, session: Session): Promise<void> {
    await services.db.deleteFrom("sessions").where("id", "=", session.id).execute();
}

/** Ends all of a user's sessions but `kept`. */
export async function endSessions(tx: Services, userId: string, kept?: Session): Promise<void> {
    await tx.db
        .deleteFrom("sessions")
        .where("userId", "=", userId)
        .where("id", "is distinct from", kept?.id ?? null)
        .execute();
}
