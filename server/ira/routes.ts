import { iraStanding } from "../../contract/ira";
import { type Api } from "../http/api";
import { type Services } from "../services";
import { loadIraStanding } from "./standing";

export function iraRoutes(api: Api, services: Services): void {
    api.get(
        "/ira",
        {
            schema: {
                summary: "Room left for IRA contributions, and the required distribution",
                response: { 200: iraStanding },
            },
        },
        ({ session }) => loadIraStanding(services, session.userId),
    );
}
