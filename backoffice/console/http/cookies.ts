// What the browser keeps: who it is, a sentence for the next page, and the chosen theme.

import { type CookieSerializeOptions } from "@fastify/cookie";
import { type FastifyReply, type FastifyRequest } from "fastify";
import { newToken } from "../../../server/access/tokens";
import { type Appearance, APPEARANCES } from "./visit";

const VISITOR = "fourbell_visitor";
const SIGN_IN = "fourbell_staff";
const NOTICE = "fourbell_notice";
const APPEARANCE = "fourbell_appearance";

const GUARDED: CookieSerializeOptions = {
    path: "/",
    httpOnly: true,
    sameSite: "strict",
    secure: "auto",
};
const YEAR_SECONDS = 365 * 24 * 60 * 60;

/** A random name for the browser, given at its first visit. */
export function visitorOf(reply: FastifyReply): string {
    const known = reply.request.cookies[VISITOR];
    if (known) return known;
    const visitor = newToken();
    reply.setCookie(VISITOR, visitor, GUARDED);
    return visitor;
}

/** The token of the browser's sign-in, or no text at all. */
export function signInOf(request: FastifyRequest): string {
    return request.cookies[SIGN_IN] ?? "";
}

export function keepSignIn(reply: FastifyReply, token: string): void {
    reply.setCookie(SIGN_IN, token, GUARDED);
}

export function forgetSignIn(reply: FastifyReply): void {
    reply.clearCookie(SIGN_IN, GUARDED);
}

export function leaveNotice(reply: FastifyReply, notice: string): void {
    reply.setCookie(NOTICE, notice, GUARDED);
}

export function takeNotice(reply: FastifyReply): string | undefined {
    const notice = reply.request.cookies[NOTICE];
    if (notice) reply.clearCookie(NOTICE, GUARDED);
    return notice;
}

export function appearanceOf(request: FastifyRequest): Appearance {
    return APPEARANCES.find((appearance) => appearance === request.cookies[APPEARANCE]) ?? "system";
}

export function keepAppearance(reply: FastifyReply, appearance: Appearance): void {
    reply.setCookie(APPEARANCE, appearance, { ...GUARDED, maxAge: YEAR_SECONDS });
}
