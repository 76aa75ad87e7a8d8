// An SMS gateway and a mail server on loopback, for the real senders to talk to.

import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { onTestFinished } from "vitest";

/**
 * Gives the settings that reach them and what they took. `isDown` switches both off, and
 * `isSilent` leaves texts unanswered.
 */
export async function startGateways() {
    const gateways = { isDown: false, isSilent: false, unanswered: 0, texts: [], mails: [] };

    const sms = createServer((request, reply) => {
        if (gateways.isDown) return request.socket.destroy();
        if (gateways.isSilent) return (gateways.unanswered += 1);
        const message = Object.fromEntries(new URL(request.url, "http://gateway").searchParams);
        if (message.password !== "gateway-secret")
            return reply.writeHead(403).end("Authorization failed");
        gateways.texts.push(message);
        reply.writeHead(202).end("0: Accepted for delivery");
    }).listen(0, "127.0.0.1");

    const smtp = new SMTPServer({
        disabledCommands: ["AUTH", "STARTTLS"],
        disableReverseLookup: true,
        onConnect: (_session, done) => done(gateways.isDown ? new Error("Down") : null),
        async onData(stream, { envelope }, done) {
            gateways.mails.push({
                to: envelope.rcptTo.map(({ address }) => address),
                source: await text(stream),
            });
            done();
        },
    });
    // A sender that is killed drops its connection.
    smtp.on("error", () => undefined);
    const mail = smtp.listen(0, "127.0.0.1");

    await Promise.all([once(sms, "listening"), once(mail, "listening")]);
    onTestFinished(() => [sms, smtp].forEach((server) => server.close()));
    return Object.assign(gateways, {
        settings: {
            SMS_URL: `http://127.0.0.1:${sms.address().port}/cgi-bin/sendsms`,
            SMS_USERNAME: "fourbell",
            SMS_PASSWORD: "gateway-secret",
            SMS_FROM: "+18005550104",
            SMTP_URL: `smtp://127.0.0.1:${mail.address().port}`,
            MAIL_FROM: "Fourbell <service@example.com>",
        },
    });
}
