import { type Profile } from "../../contract/profile";
import { INVITATION_TRIES } from "../../rules/signIn";
import { lockoutName } from "../access/credentials";
import { lockedUntil } from "../access/lockout";
import { loadProfile } from "../profile/profile";
import { type Services } from "../services";

/** A shareholder's profile, and whatever is keeping them from signing in. */
export interface ShareholderStanding extends Profile {
    enrolled: boolean;
    lockedUntil: Date | null;
    /** Null when they hold no invitation that still works. */
    invitationExpiresAt: Date | null;
}

export async function shareholderStanding(
    services: Services,
    userId: string,
): Promise<ShareholderStanding> {
    const profile = await loadProfile(services, userId);
    const invitation = await services.db
        .selectFrom("invitations")
        .select("expiresAt")
        .where("userId", "=", userId)
        .where("expiresAt", ">", services.clock.now())
        .where("failedTries", "<", INVITATION_TRIES)
        .executeTakeFirst();
    return {
        ...profile,
        enrolled: profile.loginId !== "",
        lockedUntil: await lockedUntil(services, lockoutName(profile.loginId)),
        invitationExpiresAt: invitation?.expiresAt ?? null,
    };
}
