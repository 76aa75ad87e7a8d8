// Texts go through the `sendsms` HTTP interface of a Kannel gateway that the operator runs.

import http from "node:http";
import https from "node:https";
import { type SmsSettings } from "../settings";
import { type SmsSender } from "./senders";

const TIMEOUT_MS = 15_000;
const ACCEPTED = 202;
const GSM_ALPHABET = /^[\n\r -_a-~£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€]*$/;
const UCS2_CODING = "2";

/** Not `fetch`, which takes several times the processor time from the requests served beside it. */
function statusOf(url: URL): Promise<number | undefined> {
    const { get } = url.protocol === "https:" ? https : http;
    return new Promise((resolve, reject) => {
        const request = get(url, { timeout: TIMEOUT_MS });
        // Reading the reply frees its connection for the next text.
        request.on("response", (reply) => resolve(reply.resume().statusCode));
        request.on("timeout", () => request.destroy(new Error("The SMS gateway did not answer")));
        request.on("error", reject);
    });
}

export function kannelSender(settings: SmsSettings): SmsSender {
    return {
        async send({ to, body }): Promise<void> {
            const url = new URL(settings.SMS_URL);
            const parameters = {
                username: settings.SMS_USERNAME,
                password: settings.SMS_PASSWORD,
                from: settings.SMS_FROM,
                to,
                text: body,
                charset: "UTF-8",
                ...(GSM_ALPHABET.test(body) ? {} : { coding: UCS2_CODING }),
            };
            const query = new URLSearchParams(url.search);
            for (const [name, value] of Object.entries(parameters)) query.set(name, value);
            url.search = query.toString();

            const status = await statusOf(url);
            if (status !== ACCEPTED) throw new Error(`The SMS gateway answered ${status}`);
        },
    };
}
