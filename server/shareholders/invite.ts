import { checkEmail } from "../../rules/contact";
import { formatCount } from "../../rules/format";
import { forgetChallenges } from "../access/challenges";
import { type Invitee, sendInvitations } from "../access/invitations";
import { CHUNK_SIZE, type Progress } from "../db/batches";
import { lockUser, takeTurn } from "../db/locks";
import { inTransaction } from "../db/transaction";
import { recordStaffAction, type StaffAction } from "../messages/staffActions";
import { saveEdits } from "../profile/changeProfile";
import { loadProfile } from "../profile/profile";
import { accepted, refuse } from "../refusals";
import { type Services } from "../services";

/** Sends a new invitation and voids the last. An `email` replaces the address on file. */
export function inviteShareholder(
    services: Services,
    { userId, email: typedEmail }: { userId: string; email?: string },
    by: StaffAction,
): Promise<void> {
    return inTransaction(services, async (tx) => {
        await lockUser(tx, userId);
        const profile = await loadProfile(tx, userId);
        if (profile.loginId) {
            refuse({
                code: "already_enrolled",
                message: `${profile.name} already has online access.`,
            });
        }
        const email = typedEmail?.trim()
            ? accepted(checkEmail(typedEmail), "email")
            : profile.email;
        if (email !== profile.email) await saveEdits(tx, userId, { email });

        await forgetChallenges(tx, userId);
        await sendInvitations(tx, [{ id: userId, name: profile.name, email }]);
        await recordStaffAction(tx, by, { userId, detail: `Invited ${profile.name} at ${email}.` });
    });
}

async function inviteChunk(
    tx: Services,
    by: StaffAction,
    after: Invitee | undefined,
): Promise<Invitee[]> {
    await takeTurn(tx, "inviting everyone");
    const neverInvited = tx.db
        .selectFrom("users")
        .leftJoin("invitations", "invitations.userId", "users.id")
        .select(["id", "name", "email"])
        .where("loginId", "is", null)
        .where("invitations.userId", "is", null)
        .orderBy("id")
        .limit(CHUNK_SIZE);
    const invitees = await (
        after ? neverInvited.where("id", ">", after.id) : neverInvited
    ).execute();
    if (invitees.length > 0) {
        await sendInvitations(tx, invitees);
        await recordStaffAction(tx, by, {
            detail: `Invited ${formatCount(invitees.length, "shareholder")}.`,
        });
    }
    return invitees;
}

/** Invites all who have never been invited, as after an import. Gives how many. */
export async function inviteEveryone(
    services: Services,
    by: StaffAction,
    onProgress?: Progress,
): Promise<number> {
    let count = 0;
    let chunk: Invitee[] = [];
    do {
        const last = chunk.at(-1);
        chunk = await inTransaction(services, (tx) => inviteChunk(tx, by, last));
        count += chunk.length;
        onProgress?.("Inviting shareholders", count);
    } while (chunk.length === CHUNK_SIZE);
    return count;
}
