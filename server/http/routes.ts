import { exportRoutes } from "../exports/routes";
import { documentRoutes } from "../documents/routes";
import { performanceRoutes } from "../performance/routes";
import { historyRoutes } from "../history/routes";
import { holdingRoutes } from "../holdings/routes";
import { fundRoutes } from "../funds/routes";
import { accessRoutes } from "../access/routes";
import { deviceRoutes } from "../devices/routes";
import { profileRoutes } from "../profile/routes";
import { accountRoutes } from "../accounts/routes";
import { beneficiaryRoutes } from "../beneficiaries/routes";
import { calendarRoutes } from "../calendar/routes";
import { iraRoutes } from "../ira/routes";
import { orderRoutes } from "../orders/routes";
import { planRoutes } from "../plans/routes";
import { type Services } from "../services";
import { aboutRoutes } from "./aboutRoutes";
import { type Api } from "./api";

export function mountRoutes(api: Api, services: Services): void {
    aboutRoutes(api, services);
    accessRoutes(api, services);
    deviceRoutes(api, services);
    profileRoutes(api, services);
    fundRoutes(api, services);
    calendarRoutes(api, services);
    accountRoutes(api, services);
    orderRoutes(api, services);
    planRoutes(api, services);
    iraRoutes(api, services);
    beneficiaryRoutes(api, services);
    historyRoutes(api, services);
    holdingRoutes(api, services);
    performanceRoutes(api, services);
    documentRoutes(api, services);
    exportRoutes(api, services);
}
