// A bad connection between the app and the server: requests and replies get lost or repeated.

import assert from "node:assert/strict";
import { agree, agreeOn } from "./auditor/agree";

const EXPECTED_REFUSALS = [
    "account_closed",
    "below_minimum",
    "ira_limit",
    "not_enough_shares",
    "too_small",
];

/** The reply's body, or undefined for a refusal that a careless shareholder can meet. */
export function bodyIfAccepted({ status, body }) {
    if (status === 200) return body;
    assert(EXPECTED_REFUSALS.includes(body.code), `Unexpected ${status}: ${JSON.stringify(body)}`);
    return undefined;
}

export async function sendOnce(owner, { path, body }) {
    const accepted = bodyIfAccepted(await owner.post(path, body));
    return accepted?.order ?? accepted;
}

async function lookUp(owner, { body }) {
    return (await owner.get(`/orders?clientId=${body.clientId}`)).body.items;
}

async function loseRequest(owner, request) {
    const found = await lookUp(owner, request);
    agree(
        "an order that never arrived",
        [],
        found.map((order) => [order.orderNo]),
    );
    return sendOnce(owner, request);
}

async function loseReply(owner, request) {
    await sendOnce(owner, request);
    return (await lookUp(owner, request))[0];
}

async function sendTwice(owner, request) {
    const [first, second] = await Promise.all([sendOnce(owner, request), sendOnce(owner, request)]);
    agreeOn("a request sent twice at once", first?.id, second?.id);
    return first;
}

/** Gives the order that the server made of the request, if any. */
export function sendUnreliably(owner, request) {
    const send = owner.random.weighted([
        [85, sendOnce],
        [5, loseRequest],
        [5, loseReply],
        [5, sendTwice],
    ]);
    return send(owner, request);
}
