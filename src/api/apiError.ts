import type { ApiErrorBody } from "../../contract/common";

export const OFFLINE_MESSAGE = "You're offline. Try again when connected.";

const USUAL_MESSAGES = {
    offline: OFFLINE_MESSAGE,
    timeout: "The server is taking too long to answer.",
    server: "Something went wrong on our side.",
    refused: "We couldn’t do that.",
};

type FailureKind = keyof typeof USUAL_MESSAGES;

/** A call that failed. Its message is fit to show to the shareholder. */
export class ApiError extends Error {
    readonly kind: FailureKind;
    readonly status?: number;
    readonly code?: string;
    readonly fields: Record<string, string>;

    constructor(kind: FailureKind, status?: number, body: Partial<ApiErrorBody> = {}) {
        super(body.message ?? USUAL_MESSAGES[kind]);
        this.kind = kind;
        this.status = status;
        this.code = body.code;
        this.fields = body.fields ?? {};
    }
}

/** No verdict came back: the server may or may not have acted, and trying again makes sense. */
export function isUnanswered(error: unknown): boolean {
    return error instanceof ApiError && error.kind !== "refused";
}

export function hasStatus(error: unknown, status: number): boolean {
    return error instanceof ApiError && error.status === status;
}
