import { type Checked, invalid, valid } from "../../rules/refusal";

export const LONGEST_REASON = 300;

/** Why a member of staff acts, as the audit trail will keep it. */
export function checkReason(text: string): Checked<string> {
    const reason = text.replace(/[\s\p{Cc}]+/gu, " ").trim();
    if (reason === "") return invalid("Give a reason. It goes in the audit trail.");
    return reason.length <= LONGEST_REASON
        ? valid(reason)
        : invalid(`Keep the reason to ${LONGEST_REASON} characters.`);
}
