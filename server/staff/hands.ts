// Whoever adds or resets a login in the console sees its set-up link, and could use it themselves.
// So two logins count as two people only if no one person could be behind both.

import { unique } from "../../rules/collections";
import { type StaffMember } from "./roles";

/** Every login whose owner could be the one acting as `member`. */
export function handsBehind({ id, linkHolders }: StaffMember): string[] {
    return unique([id, ...linkHolders]);
}

export function isSecondPerson(member: StaffMember, firstHands: readonly string[]): boolean {
    return !handsBehind(member).some((id) => firstHands.includes(id));
}
