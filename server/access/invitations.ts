// An invitation is a secret, sent by e-mail, that lets one shareholder set up online access.
// Each has one at most: inviting again voids the last.

import { randomInt } from "node:crypto";
import { fieldRefusal } from "../../rules/refusal";
import { INVITATION_LIFE_MS, INVITATION_TRIES } from "../../rules/signIn";
import { formatEastern } from "../clock";
import { inTransaction } from "../db/transaction";
import { type Message, sendMessages } from "../messages/outbox";
import { mailBody } from "../messages/wording";
import { refuse } from "../refusals";
import { type Services } from "../services";
import { type CompanySettings } from "../settings";
import { hashToken } from "./tokens";

export interface Invitee {
    id: string;
    name: string;
    email: string;
}

/** With no 0, O, 1 or I to confuse, since on a phone it may be typed by hand. */
const ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ";
/** 100 bits. */
const PATTERN = "xxxxx-xxxxx-xxxxx-xxxxx";

function newInvitation(): string {
    return PATTERN.replace(/x/g, () => ALPHABET.charAt(randomInt(ALPHABET.length)));
}

/** The same in any case or grouping, and for the whole link pasted in. */
function hashInvitation(text: string): Buffer {
    return hashToken(text.replace(/^.*invitation=|[\s-]/g, "").toUpperCase());
}

function invitationMail(
    company: CompanySettings,
    invitee: Invitee & { invitation: string },
    expiresAt: Date,
): Message {
    const body = mailBody(company, [
        `Hello ${invitee.name},`,
        `You can now manage your ${company.name} accounts online. To choose a user ID and password, open this link:`,
        `${company.appUrl}/enroll?invitation=${invitee.invitation}`,
        `In the Fourbell phone app, choose “Set up online access” and enter this invitation code: ${invitee.invitation}`,
        `Have your mobile phone and the last 4 digits of your tax ID at hand. The invitation lasts until ${formatEastern(expiresAt)}.`,
    ]);
    return { channel: "email", to: invitee.email, subject: "Set up your online access", body };
}

export async function sendInvitations(tx: Services, invitees: readonly Invitee[]): Promise<void> {
    const expiresAt = new Date(tx.clock.now().getTime() + INVITATION_LIFE_MS);
    const invited = invitees.map((invitee) => ({ ...invitee, invitation: newInvitation() }));
    const fresh = { failedTries: 0, expiresAt };
    await tx.db
        .insertInto("invitations")
        .values(
            invited.map(({ id, invitation }) => ({
                ...fresh,
                userId: id,
                tokenHash: hashInvitation(invitation),
            })),
        )
        .onConflict((conflict) =>
            conflict
                .column("userId")
                .doUpdateSet(({ ref }) => ({ ...fresh, tokenHash: ref("excluded.tokenHash") })),
        )
        .execute();
    await sendMessages(
        tx,
        invited.map((invitee) => invitationMail(tx.company, invitee, expiresAt)),
    );
}

function refuseInvitation({ supportPhone }: CompanySettings): never {
    const message = `That invitation is mistyped, used or expired. For a new one, call ${supportPhone}.`;
    refuse(fieldRefusal("invalid_invitation", "invitation", message));
}

/** Gives the invited user's id. Wrong tax digits use up a try, so call it outside any transaction. */
export async function proveInvitation(
    services: Services,
    invitation: string,
    taxIdLast4: string,
): Promise<string> {
    const invited = await inTransaction(services, async (tx) => {
        const found = await tx.db
            .selectFrom("invitations")
            .innerJoin("users", "users.id", "invitations.userId")
            .select(["userId", "taxIdLast4", "failedTries"])
            .where("tokenHash", "=", hashInvitation(invitation))
            .where("expiresAt", ">", tx.clock.now())
            .where("failedTries", "<", INVITATION_TRIES)
            .forUpdate("invitations")
            .executeTakeFirst();
        if (found && found.taxIdLast4 !== taxIdLast4) {
            const failedTries = found.failedTries + 1;
            await tx.db
                .updateTable("invitations")
                .set({ failedTries })
                .where("userId", "=", found.userId)
                .execute();
        }
        return found;
    });

    if (!invited) refuseInvitation(services.company);
    if (invited.taxIdLast4 !== taxIdLast4) {
        refuse(fieldRefusal("wrong_tax_id", "taxIdLast4", "Those digits don’t match our records."));
    }
    return invited.userId;
}

/** Refuses the second time, so that no one can enroll over someone who already has. */
export async function spendInvitation(tx: Services, userId: string): Promise<void> {
    const { numDeletedRows } = await tx.db
        .deleteFrom("invitations")
        .where("userId", "=", userId)
        .executeTakeFirst();
    if (numDeletedRows === 0n) refuseInvitation(tx.company);
}
