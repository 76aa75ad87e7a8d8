// Going through the steps that take a one-time code, as a shareholder would.

import { expect } from "vitest";

/** The newest code sent to a phone or an e-mail address. */
export async function codeSentTo(world, address) {
    const bodies = (await world.messages(address)).map((message) => message.body);
    return /(\d{6}) is your code/.exec(bodies.join("\n"))?.[1];
}

export function otherCodeThan(code) {
    return code === "000000" ? "000001" : "000000";
}

export async function mailSubjects(world, address) {
    return (await world.messages(address)).map((message) => message.subject);
}

export function logIn(world, { loginId, password }, more = {}) {
    return world.call("POST", "/auth/login", { body: { loginId, password, ...more } });
}

export function verifyCode(world, body) {
    return world.call("POST", "/auth/verify-code", { body });
}

/** Signs in with the password and a code, and gives `{ token, deviceToken }`. */
export async function signInWithCode(world, person, { remember, ...more } = {}) {
    const { challengeId } = (await logIn(world, person, more)).body;
    const code = await codeSentTo(world, person.mobile);
    const reply = await verifyCode(world, { challengeId, code, remember });
    expect(reply.body).toHaveProperty("token");
    return reply.body;
}

export async function isSignedIn(world, token) {
    const headers = { "x-background": "1" };
    return (await world.call("GET", "/profile", { token, headers })).status === 200;
}

export function askForReset(world, { loginId, taxId }, channel = "sms") {
    return world.call("POST", "/auth/forgot", {
        body: { loginId, taxIdLast4: taxId.slice(-4), channel },
    });
}

export async function resetPasswordTo(world, person, newPassword) {
    const { challengeId } = (await askForReset(world, person)).body;
    const code = await codeSentTo(world, person.mobile);
    return world.call("POST", "/auth/reset", { body: { challengeId, code, newPassword } });
}

/** Asks for a sensitive change with `send`, then repeats it with the code that went to `address`. */
export async function confirmed(world, address, send) {
    const asked = await send({});
    expect(asked.status).toBe(202);
    return send({ challengeId: asked.body.challengeId, code: await codeSentTo(world, address) });
}

/** The results of `count` calls, made one after another. */
export async function repeat(count, call) {
    const results = [];
    for (let index = 0; index < count; index += 1) results.push(await call(index));
    return results;
}

export function atOnce(count, call) {
    return Promise.all(Array.from({ length: count }, (_, index) => call(index)));
}

export function statuses(replies) {
    return replies.map((reply) => reply.status);
}
