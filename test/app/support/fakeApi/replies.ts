import { fieldRefusal } from "../../../../rules/refusal";
import { ApiError } from "../../../../src/api/apiError";
import { CODE } from "./fixedData";

export const CHALLENGE = { challengeId: "challenge", sentTo: "•••• 0111" };

export function refuse(refusal, status = 422) {
    throw new ApiError("refused", status, refusal);
}

export function byId(rows, id) {
    return (
        rows.find((row) => row.id === id) ??
        refuse({ code: "not_found", message: "We couldn’t find that." }, 404)
    );
}

export function pageOf(rows, { cursor = "0", limit = 50 }) {
    const end = Number(cursor) + limit;
    return {
        items: rows.slice(Number(cursor), end),
        next: end < rows.length ? String(end) : undefined,
    };
}

/** Keeps the rows that have each of the values given. */
export function matching(rows, wanted) {
    const tests = Object.entries(wanted).filter(([, value]) => value !== undefined);
    return rows.filter((row) => tests.every(([name, value]) => row[name] === value));
}

export function requireCode({ code }) {
    if (code !== CODE) refuse(fieldRefusal("wrong_code", "code", "That code isn’t right."));
}

export function behindCode(proof, commit) {
    if (!proof.challengeId) return CHALLENGE;
    requireCode(proof);
    return commit();
}
