// What makes a user ID and a password acceptable. The app shows the password rule as a live
// checklist, and the server refuses by the same list.

import { type Checked, invalid, valid } from "./refusal";

export const SHORTEST_PASSWORD = 12;
const LONGEST_PASSWORD = 128;
const SHORTEST_LOGIN_ID = 3;
export const LONGEST_LOGIN_ID = 64;

interface PasswordRequirement {
    label: string;
    met: boolean;
    /** What to say when it is not met. */
    message: string;
}

/** User IDs ignore case and outer spaces. */
export function normalLoginId(text: string): string {
    return text.trim().toLowerCase();
}

/** For choosing a user ID. Signing in takes any text, so that it reveals nothing. */
export function checkLoginId(text: string): Checked<string> {
    const loginId = normalLoginId(text);
    if (loginId.length < SHORTEST_LOGIN_ID || loginId.length > LONGEST_LOGIN_ID) {
        return invalid(
            `Use ${SHORTEST_LOGIN_ID} to ${LONGEST_LOGIN_ID} characters for the user ID.`,
        );
    }
    return /^[a-z0-9._@+-]+$/.test(loginId)
        ? valid(loginId)
        : invalid("Use only letters, digits and . _ - + @ in the user ID, with no spaces.");
}

export function passwordChecklist(password: string, loginId: string): PasswordRequirement[] {
    const length = [...password].length;
    return [
        {
            label: `At least ${SHORTEST_PASSWORD} characters`,
            met: length >= SHORTEST_PASSWORD,
            message: `Use at least ${SHORTEST_PASSWORD} characters.`,
        },
        { label: "A letter", met: /\p{L}/u.test(password), message: "Include a letter." },
        { label: "A digit", met: /\d/.test(password), message: "Include a digit." },
        {
            label: "Not your user ID",
            met: length > 0 && normalLoginId(password) !== normalLoginId(loginId),
            message: "Choose a password that isn’t your user ID.",
        },
    ];
}

/** For choosing a password. It is kept exactly as typed, spaces included. */
export function checkPassword(password: string, loginId: string): Checked<string> {
    if ([...password].length > LONGEST_PASSWORD) {
        return invalid(`Use ${LONGEST_PASSWORD} characters or fewer.`);
    }
    const unmet = passwordChecklist(password, loginId).find(({ met }) => !met);
    return unmet ? invalid(unmet.message) : valid(password);
}
