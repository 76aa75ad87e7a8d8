// Setting up online access. Nothing is saved until the code sent to the mobile is entered, so
// someone who mistypes their number can start again with the same invitation.

import { type Challenge, type EnrollRequest } from "../../contract/access";
import { masked } from "../../rules/format";
import { checkPassword } from "../../rules/passwords";
import { recordEvents } from "../messages/events";
import { accepted } from "../refusals";
import { type Services } from "../services";
import { issueChallenge, voidChallenges } from "./challenges";
import { type NewCredentials, requireFreeLoginId, setCredentials } from "./credentials";
import { proveInvitation, spendInvitation } from "./invitations";
import { hashPassword } from "./passwords";

export interface PendingEnrollment {
    deviceLabel: string;
    credentials: NewCredentials;
}

export async function beginEnrollment(
    services: Services,
    request: Required<EnrollRequest>,
): Promise<Challenge> {
    const { loginId, mobile, deviceLabel } = request;
    const password = accepted(checkPassword(request.password, loginId), "password");
    const userId = await proveInvitation(services, request.invitation, request.taxIdLast4);
    await requireFreeLoginId(services, loginId);

    const credentials = { loginId, passwordHash: await hashPassword(password), mobile };
    return issueChallenge(services, {
        userId,
        purpose: "sign_in",
        recipient: mobile,
        action: "set up online access",
        subject: { deviceLabel, credentials } satisfies PendingEnrollment,
    });
}

export async function completeEnrollment(
    tx: Services,
    userId: string,
    { credentials, deviceLabel }: PendingEnrollment,
): Promise<void> {
    await spendInvitation(tx, userId);
    await setCredentials(tx, userId, credentials);
    await voidChallenges(tx, userId);
    const detail = `Online access was set up from ${deviceLabel}, with the mobile number ${masked(credentials.mobile)}.`;
    await recordEvents(tx, [
        { userId, category: "security", detail, mailSubject: "Your online access is ready" },
    ]);
}
