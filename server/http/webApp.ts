import fastifyStatic from "@fastify/static";
import { type FastifyInstance } from "fastify";
import { NO_SUCH_ADDRESS } from "./errors";

const HASHED_FILE = /[.-][0-9a-f]{32}\b/;

/** Serves the exported web app from `root`. Every screen's address gives the same page. */
export function serveWebApp(server: FastifyInstance, root: string): void {
    server.register(async (site) => {
        await site.register(fastifyStatic, { root, preCompressed: true, cacheControl: false });

        site.addHook("onSend", async (request, reply) => {
            const neverChanges = reply.statusCode === 200 && HASHED_FILE.test(request.url);
            reply.header(
                "cache-control",
                neverChanges ? "public, max-age=31536000, immutable" : "no-cache",
            );
        });

        site.setNotFoundHandler((request, reply) =>
            request.method === "GET" && request.headers.accept?.includes("text/html")
                ? reply.sendFile("index.html")
                : reply.status(404).send(NO_SUCH_ADDRESS),
        );
    });
}
