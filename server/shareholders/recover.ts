// What staff do for a shareholder who cannot get in, once they have checked who is calling.
// None of it signs anyone in or sets a password.

import { masked } from "../../rules/format";
import { checkMobile } from "../../rules/mobile";
import { forgetChallenges } from "../access/challenges";
import { lockoutName } from "../access/credentials";
import { clearLockout } from "../access/lockout";
import { revokeAccess } from "../access/revoke";
import { DISPUTE_ITEM } from "../alerts/dispute";
import { lockUser } from "../db/locks";
import { inTransaction } from "../db/transaction";
import { untrustDevices } from "../devices/devices";
import { recordEvents } from "../messages/events";
import { recordStaffAction, type StaffAction } from "../messages/staffActions";
import { loadProfile } from "../profile/profile";
import { moveTextsTo } from "../profile/verifyMobile";
import { accepted, refuse } from "../refusals";
import { type Services } from "../services";

/** Also gives back the hour's allowance of codes. */
export function unlockShareholder(
    services: Services,
    userId: string,
    by: StaffAction,
): Promise<void> {
    return inTransaction(services, async (tx) => {
        await lockUser(tx, userId);
        const { name, loginId } = await loadProfile(tx, userId);
        if (!loginId)
            refuse({
                code: "not_enrolled",
                message: `${name} has not set up online access. Invite them instead.`,
            });

        await forgetChallenges(tx, userId);
        await clearLockout(tx, lockoutName(loginId));
        const detail = "Our staff unlocked your sign-in.";
        await recordEvents(tx, [
            { userId, category: "security", detail, mailSubject: "Your sign-in is unlocked" },
        ]);
        await recordStaffAction(tx, by, { userId, detail: `Unlocked the sign-in of ${name}.` });
    });
}

/**
 * Shuts out every device, and sends codes to `mobile` from now on. Staff vouch for the number, since
 * falling back to e-mail would let one stolen mailbox both reset the password and pass the code.
 */
export function recoverPhone(
    services: Services,
    { userId, mobile: typedMobile }: { userId: string; mobile: string },
    by: StaffAction,
): Promise<void> {
    return inTransaction(services, async (tx) => {
        const mobile = accepted(checkMobile(typedMobile), "mobile");
        await lockUser(tx, userId);
        const { name } = await loadProfile(tx, userId);

        // Recorded first, so that the text reaches the old number in case it was never lost.
        const detail = `Our staff set your mobile number to ${masked(mobile)} and signed out all your devices.`;
        await recordEvents(tx, [
            {
                userId,
                category: "profile",
                detail,
                text: true,
                mailSubject: "Your mobile number was changed",
            },
        ]);
        await moveTextsTo(tx, userId, mobile);
        await revokeAccess(tx, userId);
        await untrustDevices(tx, userId);
        await recordStaffAction(tx, by, {
            userId,
            detail: `Recovered the phone of ${name}, now ${masked(mobile)}.`,
        });
    });
}

/** New sales flow again. Those already held are still released or rejected one by one. */
export function clearDispute(services: Services, userId: string, by: StaffAction): Promise<void> {
    return inTransaction(services, async (tx) => {
        await lockUser(tx, userId);
        const { name, disputed } = await loadProfile(tx, userId);
        if (!disputed)
            refuse({ code: "no_dispute", message: `${name} has no open “This wasn’t me” report.` });

        await tx.db
            .updateTable("users")
            .set({ disputedAt: null })
            .where("id", "=", userId)
            .execute();
        await tx.db
            .updateTable("staffItems")
            .set({ resolvedAt: tx.clock.now() })
            .where("userId", "=", userId)
            .where("kind", "=", DISPUTE_ITEM)
            .where("resolvedAt", "is", null)
            .execute();
        const detail = "We reviewed your “This wasn’t me” report. It no longer holds new sales.";
        await recordEvents(tx, [
            { userId, category: "security", detail, mailSubject: "We reviewed your report" },
        ]);
        await recordStaffAction(tx, by, {
            userId,
            detail: `Cleared the “This wasn’t me” report of ${name}.`,
        });
    });
}
