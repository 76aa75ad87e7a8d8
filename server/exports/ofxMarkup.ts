// OFX 1.02, the SGML dialect that finance programs all read: only aggregates have closing tags.

import { type Day } from "../../rules/days";

/** In the order that the specification gives them. An undefined one is left out. */
export interface Elements {
    [tag: string]: string | undefined | Elements | Elements[];
}

export const OFX_HEADER = [
    "OFXHEADER:100",
    "DATA:OFXSGML",
    "VERSION:102",
    "SECURITY:NONE",
    "ENCODING:USASCII",
    "CHARSET:1252",
    "COMPRESSION:NONE",
    "OLDFILEUID:NONE",
    "NEWFILEUID:NONE",
    "\r\n",
].join("\r\n");

// Readers disagree on everything beyond ASCII, so accents are dropped.
function escaped(text: string): string {
    return text
        .normalize("NFKD")
        .replace(/\p{Mark}/gu, "")
        .replace(/[‘’]/g, "'")
        .replace(/\s/g, " ")
        .replace(/[^ -~]/gu, "?")
        .replaceAll("&", "&amp;")
        .replaceAll("<", "&lt;")
        .replaceAll(">", "&gt;");
}

export function opening(tag: string, elements: Elements = {}): string {
    return `<${tag}>\r\n${markup(elements)}`;
}

export function closing(...tags: string[]): string {
    return tags.map((tag) => `</${tag}>\r\n`).join("");
}

export function markup(elements: Elements): string {
    return Object.entries(elements)
        .flatMap(([tag, content = []]) =>
            typeof content === "string"
                ? `<${tag}>${escaped(content)}\r\n`
                : [content].flat().map((inner) => opening(tag, inner) + closing(tag)),
        )
        .join("");
}

/** Midday, so that the day survives a reader's shift into its own time zone. */
export function ofxDay(day: Day): string {
    return `${day.replaceAll("-", "")}120000`;
}

export function securityId(ticker: string): Elements {
    return { UNIQUEID: ticker, UNIQUEIDTYPE: "TICKER" };
}
