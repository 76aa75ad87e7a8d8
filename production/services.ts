import { systemClock } from "../server/clock";
import { requireMigrated } from "../server/db/migrate";
import { kannelSender } from "../server/messages/kannel";
import { smtpSender } from "../server/messages/smtp";
import { openServices } from "../server/openServices";
import { requireKeys } from "../server/requireKeys";
import { type Services } from "../server/services";
import { type ProductionSettings } from "../server/settings";

export async function openProductionServices(settings: ProductionSettings): Promise<Services> {
    await requireMigrated(settings.DATABASE_URL);
    const services = {
        ...openServices(settings),
        clock: systemClock,
        sms: kannelSender(settings),
        mail: smtpSender(settings),
    };
    await requireKeys(services).catch(async (error: unknown) => {
        await services.db.destroy();
        throw error;
    });
    return services;
}
