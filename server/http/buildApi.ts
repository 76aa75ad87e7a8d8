import { type FastifyInstance } from "fastify";
import { type ZodTypeProvider } from "fastify-type-provider-zod";
import { type Services } from "../services";
import { type Settings } from "../settings";
import { baseServer, type ContentPolicy } from "./baseServer";
import { NO_SUCH_ADDRESS, replyWithError } from "./errors";
import { speakJson } from "./json";
import { limitRequests } from "./limitRequests";
import { requireSignIn } from "./requireSignIn";
import { mountRoutes } from "./routes";

const CONTENT_POLICY: ContentPolicy = {
    scriptSrc: ["'self'"],
    connectSrc: ["'self'"],
    imgSrc: ["'self'", "data:"],
    // react-native-web and the font loader write their style sheets at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    // A PDF opens from a blob, which inherits this policy.
    objectSrc: ["blob:"],
    frameSrc: ["blob:"],
};

/** The shareholder's server, not yet listening. `prepare` adds plugins that must see every route. */
export function buildApi(
    services: Services,
    settings: Settings,
    prepare?: (server: FastifyInstance) => void,
): FastifyInstance {
    const server = baseServer(services, settings, CONTENT_POLICY);
    prepare?.(server);
    server.setErrorHandler(replyWithError);

    server.register(
        async (scope) => {
            const api = scope.withTypeProvider<ZodTypeProvider>();
            api.addHook("onRequest", (_request, reply, done) => {
                reply.header("cache-control", "no-store");
                done();
            });
            limitRequests(api, services, settings.REQUESTS_PER_MINUTE);
            requireSignIn(api, services);
            speakJson(api);
            api.setNotFoundHandler((_request, reply) => reply.status(404).send(NO_SUCH_ADDRESS));
            mountRoutes(api, services);
        },
        { prefix: "/api" },
    );
    return server;
}
