// E-delivery notices. Mail is not private, so they say what is ready and never what it holds.

import { sql } from "kysely";
import { groupBy, unique } from "../../rules/collections";
import { CHUNK_SIZE, type Progress } from "../db/batches";
import { inChunkTransaction } from "../db/transaction";
import { type Message, sendMessages } from "../messages/outbox";
import { mailBody } from "../messages/wording";
import { type Services } from "../services";
import { type CompanySettings } from "../settings";
import { type Edition, kindOf, titleOf } from "./forms";
import { lockDocuments } from "./store";

/** The IRS prescribes these words. */
const TAX_FORM_SUBJECT = "IMPORTANT TAX RETURN DOCUMENT AVAILABLE";

type Posted = Edition & { corrected: boolean };

interface Recipient {
    email: string;
    posted: Posted[];
}

function subjectOf({ form }: Edition): string {
    if (kindOf(form) === "tax_form") return TAX_FORM_SUBJECT;
    return `Your ${form === "confirm" ? "trade confirmation" : "statement"} is ready`;
}

function lineOf(posted: Posted): string {
    return `- ${titleOf(posted)}${posted.corrected ? " (corrected)" : ""}`;
}

/** One for each kind of document, however many accounts it came for. */
function noticesFor({ email, posted }: Recipient, company: CompanySettings): Message[] {
    return [...groupBy(posted, subjectOf)].map(([subject, ofKind]) => ({
        channel: "email",
        to: email,
        subject,
        body: mailBody(company, [
            "New in Fourbell:",
            unique(ofKind.map(lineOf)).join("\n"),
            `To read, print or save a document, sign in at ${company.appUrl} and open Documents.`,
            `You chose electronic delivery. For a free paper copy, call ${company.supportPhone}.`,
        ]),
    }));
}

async function sendChunk(tx: Services): Promise<number> {
    await lockDocuments(tx);
    const { rows } = await sql<Recipient>`
        with announced as (
            update documents set delivered_at = ${tx.clock.now()}
            where id = any(array(
                select id from documents
                where delivery = 'electronic' and delivered_at is null and not replaced
                order by user_id limit ${CHUNK_SIZE}
            ))
            returning user_id, form, date, corrected
        )
        select (select email from users where id = user_id), json_agg(
            json_build_object('form', form, 'date', date, 'corrected', corrected) order by date, form
        ) as posted
        from announced group by user_id
    `.execute(tx.db);
    const notices = rows.flatMap((recipient) => noticesFor(recipient, tx.company));
    await sendMessages(tx, notices);
    return notices.length;
}

export async function sendNotices(services: Services, onProgress?: Progress): Promise<void> {
    let sent = 0;
    for (;;) {
        const count = await inChunkTransaction(services, sendChunk);
        if (count === 0) return;
        sent += count;
        onProgress?.("E-delivery notices", sent);
    }
}
