import { listOf } from "../../contract/common";
import { fund } from "../../contract/funds";
import { type Api } from "../http/api";
import { type Services } from "../services";
import { listFunds } from "./funds";

export function fundRoutes(api: Api, services: Services): void {
    api.get(
        "/funds",
        { schema: { summary: "Every fund, with its latest NAV", response: { 200: listOf(fund) } } },
        async () => ({ items: await listFunds(services) }),
    );
}
