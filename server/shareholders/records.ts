import { type Insertable } from "kysely";
import { type Day } from "../../rules/days";
import { insertMany } from "../db/batches";
import { orderedId } from "../db/ids";
import { type Users } from "../db/tables";
import { addressColumns, type NewAddress } from "../profile/profile";
import { type Services } from "../services";

export interface ShareholderDetails {
    name: string;
    birthDate: Day;
    taxId: string;
    email: string;
    mobile?: string | null;
    address: NewAddress;
}

export type ShareholderRow = Insertable<Users> & { id: string };

/** From details that have already been checked. The mobile number starts unverified. */
export function shareholderRow(services: Services, details: ShareholderDetails): ShareholderRow {
    return {
        id: orderedId(),
        name: details.name,
        birthDate: details.birthDate,
        taxIdSealed: services.keys.seal(details.taxId),
        taxIdLast4: details.taxId.slice(-4),
        email: details.email,
        mobileE164: details.mobile ?? null,
        ...addressColumns(details.address),
        createdAt: services.clock.now(),
    };
}

export async function insertShareholderRows(
    tx: Services,
    rows: readonly ShareholderRow[],
): Promise<void> {
    await insertMany(tx.db, "users", rows);
    await insertMany(
        tx.db,
        "preferences",
        rows.map(({ id }) => ({ userId: id })),
    );
}

/** Gives the new user's id. */
export async function insertShareholder(
    tx: Services,
    details: ShareholderDetails,
): Promise<string> {
    const row = shareholderRow(tx, details);
    await insertShareholderRows(tx, [row]);
    return row.id;
}
