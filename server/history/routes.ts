import { byId, listOf } from "../../contract/common";
import { historyQuery, transaction } from "../../contract/history";
import { type Api } from "../http/api";
import { type Services } from "../services";
import { listTransactions } from "./listTransactions";

const shapes = { querystring: historyQuery, response: { 200: listOf(transaction) } };

export function historyRoutes(api: Api, services: Services): void {
    api.get(
        "/transactions",
        { schema: { summary: "The history of all accounts", ...shapes } },
        ({ session, query }) => listTransactions(services, { userId: session.userId }, query),
    );

    api.get(
        "/accounts/:id/transactions",
        { schema: { summary: "An account’s history", params: byId, ...shapes } },
        ({ session, params, query }) =>
            listTransactions(services, { userId: session.userId, accountId: params.id }, query),
    );
}
