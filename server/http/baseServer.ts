import { fastify, type FastifyBaseLogger, type FastifyInstance, LogController } from "fastify";
import { LIMITS } from "../../rules/limits";
import { type Services } from "../services";
import { type Settings } from "../settings";

const REQUEST_TIMEOUT_MS = 120_000;

/** What the API and the console share: limits on a request, trusted proxies, and the log line. */
export function baseServer(services: Services, settings: Settings): FastifyInstance {
    const server = fastify({
        loggerInstance: services.log as FastifyBaseLogger,
        logController: new LogController({ disableRequestLogging: true }),
        bodyLimit: LIMITS.requestBytes,
        requestTimeout: REQUEST_TIMEOUT_MS,
        trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    });

    // The route's pattern is logged, never the address, which may hold a search or an invitation.
    server.addHook("onResponse", (request, reply, done) => {
        const { method, ip, routeOptions } = request;
        const ms = Math.round(reply.elapsedTime);
        request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms, ip });
        done();
    });
    return server;
}
