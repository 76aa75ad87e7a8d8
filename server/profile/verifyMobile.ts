import { type Challenge, type CodeProof } from "../../contract/access";
import { type Profile } from "../../contract/profile";
import { masked } from "../../rules/format";
import { codeRecipient, voidChallenges } from "../access/challenges";
import { confirmChange } from "../access/confirmChange";
import { recordEvents } from "../messages/events";
import { refuse } from "../refusals";
import { type Services } from "../services";
import { loadProfile } from "./profile";

/** From now on codes and alerts go to `mobile`, and codes sent to the last place are void. */
export async function moveTextsTo(tx: Services, userId: string, mobile: string): Promise<void> {
    await voidChallenges(tx, userId, await codeRecipient(tx, userId));
    await tx.db
        .updateTable("users")
        .set({ mobileE164: mobile, verifiedMobileE164: mobile })
        .where("id", "=", userId)
        .execute();
}

/** Proves the number on file with a code sent to it. */
export async function verifyMobile(
    services: Services,
    userId: string,
    proof: CodeProof,
): Promise<Challenge | Profile> {
    const { mobile, mobileVerified } = await loadProfile(services, userId);
    if (!mobile) refuse({ code: "no_mobile", message: "Add a mobile number first." });
    if (mobileVerified) refuse({ code: "no_change", message: "That number is already verified." });

    const change = {
        userId,
        proof,
        action: "verify this mobile number",
        details: { mobile },
        recipient: mobile,
    };
    return confirmChange(services, change, async (tx) => {
        await moveTextsTo(tx, userId, mobile);
        const detail = `Your mobile number ${masked(mobile)} was verified. Codes and alerts now go to it.`;
        await recordEvents(tx, [
            { userId, category: "profile", detail, mailSubject: "Your mobile number was verified" },
        ]);
        return loadProfile(tx, userId);
    });
}
