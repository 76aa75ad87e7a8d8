import { createTransport } from "nodemailer";
import { type MailSettings } from "../settings";
import { type MailSender } from "./senders";

const TIMEOUT_MS = 15_000;
const THIS_MACHINE = ["localhost", "127.0.0.1", "[::1]"];

export function smtpSender(settings: MailSettings): MailSender {
    const url = new URL(settings.SMTP_URL);
    const defaults = {
        // Reset codes travel by mail, so they leave this machine only under TLS.
        requireTLS: !THIS_MACHINE.includes(url.hostname),
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
    };
    for (const [option, value] of Object.entries(defaults)) {
        if (!url.searchParams.has(option)) url.searchParams.set(option, String(value));
    }
    const transport = createTransport(url.href);

    return {
        async send({ to, subject, body }): Promise<void> {
            await transport.sendMail({
                from: settings.MAIL_FROM,
                to: { name: "", address: to },
                subject,
                text: body,
            });
        },
    };
}
