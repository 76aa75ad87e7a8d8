import { approvalsRoute } from "./approvals/routes";
import { auditRoute } from "./audit/routes";
import { bankRoutes } from "./bank/routes";
import { calendarRoute } from "./calendar/routes";
import { closeRoutes } from "./close/routes";
import { distributionRoutes } from "./distributions/routes";
import { fundRoutes } from "./funds/routes";
import { holdRoutes } from "./holds/routes";
import { type ConsoleRoute } from "./http/route";
import { iraLimitsRoute } from "./ira/routes";
import { messagesRoute } from "./messages/routes";
import { shareholderRoutes } from "./shareholders/routes";
import { staffRoutes } from "./staff/routes";

/** Every page behind the sign-in. */
export const ROUTES: ConsoleRoute[] = [
    ...closeRoutes,
    ...holdRoutes,
    approvalsRoute,
    ...fundRoutes,
    ...distributionRoutes,
    ...bankRoutes,
    ...shareholderRoutes,
    messagesRoute,
    calendarRoute,
    iraLimitsRoute,
    ...staffRoutes,
    auditRoute,
];
