import { type AuditEvent } from "../../contract/alerts";
import { type List } from "../../contract/common";
import { pageOf, sequenceCursor } from "../db/paging";
import { type Services } from "../services";

export async function listAuditEvents(
    services: Services,
    userId: string,
    { limit, cursor }: { limit: number; cursor?: string },
): Promise<List<AuditEvent>> {
    const rows = await services.db
        .selectFrom("auditEvents")
        .select(["id", "seq", "category", "detail", "createdAt", "smsSent"])
        .where("userId", "=", userId)
        .where("seq", "<", sequenceCursor(cursor))
        .orderBy("seq", "desc")
        .limit(limit + 1)
        .execute();
    const events = rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
    return pageOf(events, limit, ({ seq }) => seq);
}
