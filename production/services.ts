import { systemClock } from "../server/clock";
import { requireMigrated } from "../server/db/migrate";
import { kannelSender } from "../server/messages/kannel";
import { smtpSender } from "../server/messages/smtp";
import { openServices } from "../server/openServices";
import { type Services } from "../server/services";
import { type ProductionSettings } from "../server/settings";

export async function openProductionServices(settings: ProductionSettings): Promise<Services> {
    await requireMigrated(settings.DATABASE_URL);
    return {
        ...openServices(settings),
        clock: systemClock,
        sms: kannelSender(settings),
        mail: smtpSender(settings),
    };
}
