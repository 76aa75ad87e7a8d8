import { type FastifyReply } from "fastify";
import { byId } from "../../contract/common";
import { exportQuery } from "../../contract/history";
import { type Api } from "../http/api";
import { type Services } from "../services";
import { type HistoryFile, exportHistory } from "./exportHistory";

function sendFile(reply: FastifyReply, { fileName, contentType, body }: HistoryFile): FastifyReply {
    return reply
        .type(contentType)
        .header("content-disposition", `attachment; filename="${fileName}"`)
        .send(body);
}

export function exportRoutes(api: Api, services: Services): void {
    api.get(
        "/export",
        { schema: { summary: "The history of all accounts, as a file", querystring: exportQuery } },
        async ({ session: { userId }, query }, reply) =>
            sendFile(reply, await exportHistory(services, { userId }, query)),
    );

    api.get(
        "/accounts/:id/export",
        {
            schema: {
                summary: "An account’s history, as a file",
                params: byId,
                querystring: exportQuery,
            },
        },
        async ({ session: { userId }, params, query }, reply) =>
            sendFile(reply, await exportHistory(services, { userId, accountId: params.id }, query)),
    );
}
