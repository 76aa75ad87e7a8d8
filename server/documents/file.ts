import { type Services } from "../services";
import { findDocument } from "./list";
import { drawDocuments } from "./pdf/drawDocuments";

async function drawAndKeep(
    services: Services,
    documentId: string,
    title: string,
): Promise<{ pdf: Buffer }> {
    // If another request drew it first, its copy is the one kept and the one returned.
    return services.db
        .insertInto("documentFiles")
        .values({ documentId, pdf: await drawDocuments(services, [documentId], title) })
        .onConflict((conflict) => conflict.column("documentId").doUpdateSet({ documentId }))
        .returning("pdf")
        .executeTakeFirstOrThrow();
}

/** Drawn at the first download, and the same bytes ever after. */
export async function documentFile(
    services: Services,
    userId: string,
    id: string,
): Promise<{ fileName: string; pdf: Buffer }> {
    const { fileName, title } = await findDocument(services, userId, id);
    const kept = await services.db
        .selectFrom("documentFiles")
        .select("pdf")
        .where("documentId", "=", id)
        .executeTakeFirst();
    const { pdf } = kept ?? (await drawAndKeep(services, id, title));
    return { fileName, pdf };
}
