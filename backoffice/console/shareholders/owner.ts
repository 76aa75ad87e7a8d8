import { type Device } from "../../../contract/access";
import { type AuditEvent } from "../../../contract/alerts";
import { type BankLink } from "../../../contract/banks";
import { LIMITS } from "../../../rules/limits";
import { listAuditEvents } from "../../../server/alerts/auditEvents";
import { listBankLinks } from "../../../server/banks/links";
import { listDevices } from "../../../server/devices/devices";
import { type Services } from "../../../server/services";
import {
    type ShareholderStanding,
    shareholderStanding,
} from "../../../server/shareholders/standing";

/** What staff look at to tell a shareholder from a thief. */
export interface Owner extends ShareholderStanding {
    banks: BankLink[];
    devices: Device[];
    /** Their latest sign-ins and changes. */
    activity: AuditEvent[];
}

const ACTIVITY_SHOWN = 8;

export async function loadOwner(services: Services, userId: string): Promise<Owner> {
    const [standing, banks, devices, events] = await Promise.all([
        shareholderStanding(services, userId),
        listBankLinks(services, userId),
        listDevices(services, userId),
        listAuditEvents(services, userId, { limit: LIMITS.rowsPerPage }),
    ]);
    const activity = events.items.filter(({ category }) => category !== "transaction");
    return { ...standing, banks, devices, activity: activity.slice(0, ACTIVITY_SHOWN) };
}
