// Changing where a shareholder is reached. One code to the last verified number approves the change.
// A new mobile number gets no texts until a second code, sent to it, has verified it.

import { isDeepStrictEqual } from "node:util";
import { type Challenge, type CodeProof } from "../../contract/access";
import { type Profile } from "../../contract/profile";
import { maskedContact } from "../../rules/contact";
import { formatList } from "../../rules/formatList";
import { voidChallenges } from "../access/challenges";
import { confirmChange } from "../access/confirmChange";
import { type AuditEntry, recordEvents } from "../messages/events";
import { refuse } from "../refusals";
import { type Services } from "../services";
import { addressColumns, loadProfile, type NewAddress } from "./profile";

interface Edits {
    email?: string;
    mobile?: string;
    address?: NewAddress;
}

/** A form may send fields that it left alone. Those are no change, and start no hold on sales. */
function differences(current: Profile, { email, mobile, address }: Edits): Edits {
    const isSameAddress =
        address && isDeepStrictEqual(addressColumns(address), addressColumns(current.address));
    return {
        email: email === current.email ? undefined : email,
        mobile: mobile === current.mobile ? undefined : mobile,
        address: isSameAddress ? undefined : address,
    };
}

function described({ email, mobile, address }: Edits): { what: string; to: string }[] {
    const parts = [];
    if (email) parts.push({ what: "e-mail address", to: maskedContact(email) });
    if (mobile) parts.push({ what: "mobile number", to: maskedContact(mobile) });
    if (address) parts.push({ what: "mailing address", to: `one with ZIP code ${address.zip}` });
    return parts;
}

export async function saveEdits(tx: Services, userId: string, edits: Edits): Promise<Profile> {
    const { email, mobile, address } = edits;
    const before = await loadProfile(tx, userId);
    const moved = address && { ...addressColumns(address), addressChangedAt: tx.clock.now() };
    await tx.db
        .updateTable("users")
        .set({ email, mobileE164: mobile, ...moved })
        .where("id", "=", userId)
        .execute();
    if (email) await voidChallenges(tx, userId, before.email);

    const event: AuditEntry = {
        userId,
        category: "profile",
        detail: described(edits)
            .map(({ what, to }) => `Your ${what} was changed to ${to}.`)
            .join(" "),
        mailSubject: "Your contact details were changed",
        replacedEmail: before.email,
    };
    // The old number hears of its replacement whatever the toggle says.
    await recordEvents(tx, [mobile ? { ...event, text: true } : event]);
    return loadProfile(tx, userId);
}

export async function changeProfile(
    services: Services,
    userId: string,
    request: Edits & CodeProof,
): Promise<Challenge | Profile> {
    const edits = differences(await loadProfile(services, userId), request);
    const parts = described(edits).map(({ what, to }) => `your ${what} to ${to}`);
    if (parts.length === 0 && !request.challengeId) {
        refuse({ code: "no_change", message: "That is what we already have on file." });
    }
    const change = {
        userId,
        proof: request,
        action: `change ${formatList(parts)}`,
        details: edits,
    };
    return confirmChange(services, change, (tx) => saveEdits(tx, userId, edits));
}
