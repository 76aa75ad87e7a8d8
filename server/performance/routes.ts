import { byId } from "../../contract/common";
import { navHistory } from "../../contract/funds";
import { performance, rangeQuery } from "../../contract/performance";
import { type Api } from "../http/api";
import { type Services } from "../services";
import { chartNavs } from "./chartNavs";
import { measurePerformance } from "./measurePerformance";

const shapes = { querystring: rangeQuery, response: { 200: performance } };

export function performanceRoutes(api: Api, services: Services): void {
    api.get(
        "/performance",
        { schema: { summary: "Value and earnings of all accounts", ...shapes } },
        ({ session, query }) =>
            measurePerformance(services, { userId: session.userId }, query.range),
    );

    api.get(
        "/accounts/:id/performance",
        { schema: { summary: "An account’s value and earnings", params: byId, ...shapes } },
        ({ session: { userId }, params, query }) =>
            measurePerformance(services, { userId, accountId: params.id }, query.range),
    );

    api.get(
        "/funds/:id/navs",
        {
            schema: {
                summary: "A fund’s NAVs, for a chart",
                params: byId,
                querystring: rangeQuery,
                response: { 200: navHistory },
            },
        },
        ({ params, query }) => chartNavs(services, params.id, query.range),
    );
}
