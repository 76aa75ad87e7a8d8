import cookies from "@fastify/cookie";
import { type FastifyInstance } from "fastify";
import { baseServer, type ContentPolicy } from "../../server/http/baseServer";
import { limitRequests } from "../../server/http/limitRequests";
import { type Services } from "../../server/services";
import { type Settings } from "../../server/settings";
import { serveAssets } from "./assets";
import { entranceRoutes } from "./entrance/routes";
import { showFailures } from "./http/failures";
import { acceptForms } from "./http/forms";
import { requireOwnForms, requireStaff } from "./http/guards";
import { mountRoute } from "./http/route";
import { ROUTES } from "./routes";

/** The pages carry no script and no inline style, so the policy allows neither. */
const CONTENT_POLICY: ContentPolicy = {
    styleSrc: ["'self'"],
    imgSrc: ["'self'"],
};

/** The staff's server, not yet listening. */
export function buildConsole(services: Services, settings: Settings): FastifyInstance {
    const server = baseServer(services, settings, CONTENT_POLICY);
    server.register(cookies);
    serveAssets(server);

    server.register(async (pages) => {
        pages.addHook("onRequest", async (_request, reply) => {
            reply.header("cache-control", "no-store");
        });
        limitRequests(pages, services, settings.REQUESTS_PER_MINUTE);
        acceptForms(pages);
        requireOwnForms(pages, services);
        requireStaff(pages, services);
        showFailures(pages);
        entranceRoutes(pages, services);
        for (const route of ROUTES) mountRoute(pages, services, route);
    });
    return server;
}
