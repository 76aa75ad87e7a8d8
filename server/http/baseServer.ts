import { fastify, type FastifyBaseLogger, type FastifyInstance, LogController } from "fastify";
import helmet from "helmet";
import { LIMITS } from "../../rules/limits";
import { type Services } from "../services";
import { type Settings } from "../settings";

const REQUEST_TIMEOUT_MS = 120_000;

/** A content security policy's directives. */
export type ContentPolicy = Record<string, string[]>;

const SHARED_POLICY: ContentPolicy = {
    defaultSrc: ["'none'"],
    fontSrc: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
};

/** What the API and the console share: request limits, trusted proxies, headers and the log line. */
export function baseServer(
    services: Services,
    settings: Settings,
    policy: ContentPolicy,
): FastifyInstance {
    const server = fastify({
        loggerInstance: services.log as FastifyBaseLogger,
        logController: new LogController({ disableRequestLogging: true }),
        bodyLimit: LIMITS.requestBytes,
        requestTimeout: REQUEST_TIMEOUT_MS,
        trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    });

    // Fastify's own plugin would work the policy out again for every request.
    const secure = helmet({
        contentSecurityPolicy: { useDefaults: false, directives: { ...SHARED_POLICY, ...policy } },
    });
    server.addHook("onRequest", (request, reply, done) =>
        secure(request.raw, reply.raw, () => done()),
    );

    // The route's pattern is logged, never the address, which may hold a search or an invitation.
    server.addHook("onResponse", (request, reply, done) => {
        const { method, ip, routeOptions } = request;
        const ms = Math.round(reply.elapsedTime);
        request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms, ip });
        done();
    });
    return server;
}
