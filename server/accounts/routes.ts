import { accountDraft, accountRequest, openedAccount, portfolio } from "../../contract/accounts";
import { orderReview } from "../../contract/orders";
import { type Api } from "../http/api";
import { type Services } from "../services";
import { openAccount, reviewOpening } from "./openAccount";
import { loadPortfolio } from "./portfolio";

export function accountRoutes(api: Api, services: Services): void {
    api.get(
        "/accounts",
        {
            schema: {
                summary: "Every account, with its holdings and value",
                response: { 200: portfolio },
            },
        },
        ({ session }) => loadPortfolio(services, session.userId),
    );

    api.post(
        "/accounts/review",
        {
            schema: {
                summary: "What opening an account would do",
                body: accountDraft,
                response: { 200: orderReview },
            },
        },
        ({ session, body }) => reviewOpening(services, session.userId, body),
    );

    api.post(
        "/accounts",
        {
            schema: {
                summary: "Open an account with its first purchase, once for each client id",
                body: accountRequest,
                response: { 200: openedAccount },
            },
        },
        ({ session, body }) => openAccount(services, session.userId, body),
    );
}
