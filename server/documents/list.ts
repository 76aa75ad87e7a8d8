import { type RawBuilder, sql } from "kysely";
import {
    type AccountDocument,
    type DocumentList,
    type DocumentQuery,
} from "../../contract/documents";
import { dayOf } from "../../rules/days";
import { type OrderType } from "../../rules/terms";
import { pageOf } from "../db/paging";
import { datedCursorOf, readDatedCursor } from "../history/datedCursor";
import { accountsInScope } from "../history/scope";
import { notFound } from "../refusals";
import { type Services } from "../services";
import { type Edition, formsOfKind, kindOf, periodOf, titleOf } from "./forms";

interface DocumentRow extends Edition {
    id: string;
    seq: string;
    accountId: string;
    accountNo: string;
    orderNo: string | null;
    orderType: OrderType | null;
    corrected: boolean;
    replaced: boolean;
    createdAt: Date;
}

const CONFIRMATION_TITLES: Record<OrderType, string> = {
    buy: "Purchase confirmation",
    sell: "Sale confirmation",
    exchange: "Exchange confirmation",
};

function fileNameOf(row: DocumentRow): string {
    const parts = ["fourbell", row.form, periodOf(row), row.orderNo ?? row.accountNo.slice(-4)];
    return `${parts.join("-")}${row.corrected ? "-corrected" : ""}.pdf`;
}

function describe(row: DocumentRow): AccountDocument {
    const title = row.orderType ? CONFIRMATION_TITLES[row.orderType] : titleOf(row);
    return {
        id: row.id,
        accountId: row.accountId,
        kind: kindOf(row.form),
        period: periodOf(row),
        title: row.replaced ? `${title} (replaced)` : title,
        fileName: fileNameOf(row),
        corrected: row.corrected,
        createdAt: row.createdAt.toISOString(),
    };
}

async function selectDocuments(
    services: Services,
    userId: string,
    conditions: RawBuilder<unknown>[],
    limit: number,
): Promise<DocumentRow[]> {
    const { rows } = await sql<DocumentRow>`
        select documents.id, seq, documents.account_id, account_no, form, date, corrected, replaced,
            documents.created_at, order_no, orders.type as order_type
        from documents
        join accounts on accounts.id = documents.account_id
        left join orders on orders.id = subject_id
        where documents.user_id = ${userId} and ${sql.join(conditions, sql` and `)}
        order by date desc, seq desc limit ${limit}
    `.execute(services.db);
    return rows;
}

/** Newest period first. A document that a correction replaced stays, and says so. */
export async function listDocuments(
    services: Services,
    userId: string,
    { accountId, kind, year, cursor, limit }: DocumentQuery & { limit: number },
): Promise<DocumentList> {
    if (accountId) await accountsInScope(services, { userId, accountId });
    const after = readDatedCursor(cursor);
    const conditions = [sql`(date, seq) < (${after.date}, ${after.seq})`];
    if (accountId) conditions.push(sql`${accountId} in (documents.account_id, to_account_id)`);
    if (kind) conditions.push(sql`form = any(${formsOfKind(kind)})`);
    if (year) conditions.push(sql`date between ${dayOf(year, 1, 1)} and ${dayOf(year, 12, 31)}`);

    const [rows, years] = await Promise.all([
        selectDocuments(services, userId, conditions, limit + 1),
        sql<{ year: number }>`
            select distinct extract(year from date)::integer as year
            from documents where user_id = ${userId} order by year desc
        `.execute(services.db),
    ]);
    const { items, next } = pageOf(rows, limit, datedCursorOf);
    return { items: items.map(describe), next, years: years.rows.map((row) => row.year) };
}

export async function findDocument(
    services: Services,
    userId: string,
    id: string,
): Promise<AccountDocument> {
    const [row] = await selectDocuments(services, userId, [sql`documents.id = ${id}`], 1);
    return describe(row ?? notFound("document"));
}
