import { byId } from "../../contract/common";
import { gains, gainsQuery, holding, holdingChange, holdingParams } from "../../contract/holdings";
import { yearOf } from "../../rules/days";
import { today } from "../clock";
import { type Api } from "../http/api";
import { type Services } from "../services";
import { listGains } from "./gains";
import { changeHolding, showHolding } from "./holding";

const shapes = { params: holdingParams, response: { 200: holding } };

export function holdingRoutes(api: Api, services: Services): void {
    api.get(
        "/accounts/:id/holdings/:fundId",
        { schema: { summary: "A holding’s lots and elections", ...shapes } },
        ({ session: { userId }, params: { id, fundId } }) =>
            showHolding(services, { userId, accountId: id, fundId }),
    );

    api.patch(
        "/accounts/:id/holdings/:fundId",
        { schema: { summary: "Elect a basis method or payout", body: holdingChange, ...shapes } },
        ({ session: { userId }, params: { id, fundId }, body }) =>
            changeHolding(services, { userId, accountId: id, fundId }, body),
    );

    api.get(
        "/accounts/:id/gains",
        {
            schema: {
                summary: "A year’s realized gains",
                params: byId,
                querystring: gainsQuery,
                response: { 200: gains },
            },
        },
        ({ session: { userId }, params, query }) => {
            const year = query.year ?? yearOf(today(services.clock));
            return listGains(services, { userId, accountId: params.id }, year);
        },
    );
}
