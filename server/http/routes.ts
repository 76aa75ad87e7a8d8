import { exportRoutes } from "../exports/routes";
import { documentRoutes } from "../documents/routes";
import { performanceRoutes } from "../performance/routes";
import { historyRoutes } from "../history/routes";
import { fundRoutes } from "../funds/routes";
import { type Services } from "../services";
import { aboutRoutes } from "./aboutRoutes";
import { type Api } from "./api";

export function mountRoutes(api: Api, services: Services): void {
    aboutRoutes(api, services);
    fundRoutes(api, services);
    historyRoutes(api, services);
    performanceRoutes(api, services);
    documentRoutes(api, services);
    exportRoutes(api, services);
}
