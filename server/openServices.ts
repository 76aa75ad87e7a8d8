import { pino } from "pino";
import { connect } from "./db/connect";
import { createKeyring } from "./keyring";
import { type Services } from "./services";
import { companyFrom, type Settings } from "./settings";

/** The services that follow from settings alone. Close them with `db.destroy()`. */
export type BaseServices = Omit<Services, "clock" | "sms" | "mail">;

// A database error carries the failing row, and an HTTP error its address: log neither.
function describeError(error: Error & { code?: string }): object {
    return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function openServices(settings: Settings): BaseServices {
    const log = pino({ level: settings.LOG_LEVEL, serializers: { err: describeError } });
    return {
        db: connect(settings.DATABASE_URL, log),
        keys: createKeyring(settings.ENCRYPTION_KEYS),
        company: companyFrom(settings),
        log,
    };
}
