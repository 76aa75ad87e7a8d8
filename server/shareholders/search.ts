// Finding a shareholder from whatever staff have in hand. Every way of matching has an index.

import { type RawBuilder, sql } from "kysely";
import { id as uuid } from "../../contract/common";
import { withoutSeparators } from "../../rules/contact";
import { checkMobile } from "../../rules/mobile";
import { refuse } from "../refusals";
import { type Services } from "../services";

export interface FoundShareholder {
    id: string;
    name: string;
    /** Null until they set up online access. */
    loginId: string | null;
    email: string;
    mobile: string | null;
    city: string;
    state: string;
    taxIdLast4: string;
    disputed: boolean;
}

export const MOST_FOUND = 50;

/** The ids of those whom the text names outright. */
function namedBy(text: string): RawBuilder<{ id: string }> {
    const lowered = text.toLowerCase();
    return sql`
        select id from users
        where id = ${uuid.safeParse(text).data ?? null} or login_id = ${lowered}
            or email = ${lowered} or import_ref = ${text}
        union
        select user_id from accounts
        where account_no = ${withoutSeparators(text)} or import_ref = ${text}
    `;
}

/** The ids of those whose phone, tax digits or order it is, or whose names its words begin. */
function hintedBy(text: string): RawBuilder<{ id: string }> {
    const mobile = checkMobile(text);
    const orderNo = /^#?(\d{1,18})$/.exec(text)?.[1] ?? null;
    return sql`
        select id from users
        where mobile_e164 = ${mobile.ok ? mobile.value : null} or tax_id_last4 = ${text}
        union
        select user_id from orders where order_no = ${orderNo}
        union
        select id from users where name_words(name) @@ (
            select string_agg(quote_literal(word) || ':*', ' & ')::tsquery
            from unnest(tsvector_to_array(name_words(${text}))) as word
        )
    `;
}

/** The first matches by name; with no text, everyone matches. */
export function findShareholders(services: Services, typed: string): Promise<FoundShareholder[]> {
    const text = typed.replace(/\p{Cc}/gu, " ").trim();
    return services.db
        .selectFrom("users")
        .select([
            "id",
            "name",
            "loginId",
            "email",
            "mobileE164 as mobile",
            "city",
            "state",
            "taxIdLast4",
        ])
        .select(sql<boolean>`disputed_at is not null`.as("disputed"))
        .$if(text !== "", (users) =>
            users.where(sql<boolean>`id in (${namedBy(text)} union ${hintedBy(text)})`),
        )
        .orderBy("name")
        .limit(MOST_FOUND)
        .execute();
}

/** The id of the one shareholder whom the text names. A command never acts on a near match. */
export async function identifyShareholder(services: Services, typed: string): Promise<string> {
    const { rows } = await namedBy(typed.trim()).execute(services.db);
    if (!rows[0]) {
        refuse(
            {
                code: "not_found",
                message: `No shareholder has the user ID, e-mail address or account number “${typed}”.`,
            },
            404,
        );
    }
    if (rows.length > 1) {
        refuse({
            code: "ambiguous",
            message: `“${typed}” fits ${rows.length} shareholders. Name one by id, user ID or account number.`,
        });
    }
    return rows[0].id;
}
