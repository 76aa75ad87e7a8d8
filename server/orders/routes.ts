import { byId, listOf } from "../../contract/common";
import { order, orderDraft, orderQuery, orderRequest, orderReview } from "../../contract/orders";
import { type Api } from "../http/api";
import { type Services } from "../services";
import { cancelOrder } from "./cancelOrder";
import { findOrder, listOrders } from "./findOrders";
import { placeOrder, tradeIntent } from "./placeOrder";
import { reviewOrder } from "./reviewOrder";

export function orderRoutes(api: Api, services: Services): void {
    api.post(
        "/orders/review",
        {
            schema: {
                summary: "What placing an order would do",
                body: orderDraft,
                response: { 200: orderReview },
            },
        },
        ({ session, body }) => reviewOrder(services, tradeIntent(services, session.userId, body)),
    );

    api.post(
        "/orders",
        {
            schema: {
                summary: "Place an order, once for each client id",
                body: orderRequest,
                response: { 200: order },
            },
        },
        ({ session, body }) => placeOrder(services, session.userId, body),
    );

    api.get(
        "/orders",
        {
            schema: {
                summary: "Orders, or the one with a client id",
                querystring: orderQuery,
                response: { 200: listOf(order) },
            },
        },
        ({ session, query }) => listOrders(services, session.userId, query),
    );

    api.get(
        "/orders/:id",
        { schema: { summary: "One order", params: byId, response: { 200: order } } },
        ({ session, params }) => findOrder(services, session.userId, params.id),
    );

    api.post(
        "/orders/:id/cancel",
        {
            schema: {
                summary: "Cancel a submitted order before its cutoff",
                params: byId,
                response: { 200: order },
            },
        },
        ({ session, params }) => cancelOrder(services, session.userId, params.id),
    );
}
