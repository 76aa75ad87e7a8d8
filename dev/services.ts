import { kannelSender } from "../server/messages/kannel";
import { smtpSender } from "../server/messages/smtp";
import { openServices } from "../server/openServices";
import { type Services } from "../server/services";
import {
    checkSettings,
    type Environment,
    mailSettings,
    readSettings,
    smsSettings,
} from "../server/settings";
import { prepareDatabase } from "./devDatabase";
import { movableClock, type MovableClock } from "./standIns/clock";
import { fakeSender, type InboxListener } from "./standIns/inbox";

export interface DevServices extends Services {
    clock: MovableClock;
}

/** Texts and mail go to the inbox, unless SMS_URL or SMTP_URL names a real server. */
export async function openDevServices(
    environment: Environment,
    onMessage?: InboxListener,
): Promise<DevServices> {
    const settings = readSettings(environment);
    await prepareDatabase(settings.DATABASE_URL);
    const base = openServices(settings);
    return {
        ...base,
        clock: await movableClock(base.db),
        sms: environment.SMS_URL
            ? kannelSender(checkSettings(smsSettings, environment))
            : fakeSender(base.db, "sms", onMessage),
        mail: environment.SMTP_URL
            ? smtpSender(checkSettings(mailSettings, environment))
            : fakeSender(base.db, "email", onMessage),
    };
}
