import { DAY_MS } from "../../rules/days";
import { RISKY_ABSENCE_MS, SESSION_LIFE_MS } from "../../rules/signIn";
import { type Services } from "../services";

/** Deletes what can no longer let anyone in, or count against anyone. */
export async function purgeExpired({ db, clock }: Services): Promise<void> {
    function ago(ms: number): Date {
        return new Date(clock.now().getTime() - ms);
    }

    await db.deleteFrom("sessions").where("startedAt", "<", ago(SESSION_LIFE_MS)).execute();
    await db.deleteFrom("challenges").where("sentAt", "<", ago(DAY_MS)).execute();
    await db.deleteFrom("lockouts").where("updatedAt", "<", ago(RISKY_ABSENCE_MS)).execute();
    // A device that was not remembered stays listed for a while, for its owner to notice.
    await db
        .deleteFrom("devices")
        .where("trusted", "=", false)
        .where("lastSeen", "<", ago(RISKY_ABSENCE_MS))
        .where("id", "not in", db.selectFrom("sessions").select("deviceId"))
        .execute();
}
