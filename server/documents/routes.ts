import { byId } from "../../contract/common";
import { documentList, documentQuery } from "../../contract/documents";
import { type Api } from "../http/api";
import { type Services } from "../services";
import { documentFile } from "./file";
import { listDocuments } from "./list";

export function documentRoutes(api: Api, services: Services): void {
    api.get(
        "/documents",
        {
            schema: {
                summary: "Statements, tax forms and confirmations",
                querystring: documentQuery,
                response: { 200: documentList },
            },
        },
        ({ session, query }) => listDocuments(services, session.userId, query),
    );

    api.get(
        "/documents/:id/file",
        { schema: { summary: "A document’s PDF", params: byId } },
        async ({ session, params }, reply) => {
            const { fileName, pdf } = await documentFile(services, session.userId, params.id);
            return reply
                .type("application/pdf")
                .header("content-disposition", `inline; filename="${fileName}"`)
                .send(pdf);
        },
    );
}
