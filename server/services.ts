import { type Logger } from "pino";
import { type Clock } from "./clock";
import { type Database } from "./db/connect";
import { type Keyring } from "./keyring";
import { type MailSender, type SmsSender } from "./messages/senders";
import { type CompanySettings } from "./settings";

/** Everything an operation may reach. Entry points build it; nothing looks these up. */
export interface Services {
    db: Database;
    clock: Clock;
    sms: SmsSender;
    mail: MailSender;
    keys: Keyring;
    company: CompanySettings;
    log: Logger;
}
