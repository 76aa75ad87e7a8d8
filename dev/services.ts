import { migrate } from "../server/db/migrate";
import { withConnection } from "../server/db/reach";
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
import { createDatabase, databaseName, listDatabases } from "./databases";
import { CLOCK_TABLE, movableClock, type MovableClock } from "./standIns/clock";
import { fakeSender, INBOX_TABLE, type InboxListener } from "./standIns/inbox";

export interface DevServices extends Services {
    clock: MovableClock;
}

/** Creates and migrates the database as needed, with a schema of its own for the stand-ins. */
export async function prepareDatabase(url: string): Promise<void> {
    if (!(await listDatabases(url)).includes(databaseName(url))) await createDatabase(url);
    await migrate(url);
    await withConnection(url, async (client) => {
        const schema = await client.query("select from pg_namespace where nspname = 'dev'");
        if (schema.rowCount === 0)
            await client.query(`create schema dev; ${CLOCK_TABLE}; ${INBOX_TABLE}`);
    });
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
