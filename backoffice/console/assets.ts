import { createRequire } from "node:module";
import { basename, dirname } from "node:path";
import { fileURLToPath } from "node:url";
import staticFiles from "@fastify/static";
import { type FastifyInstance } from "fastify";

// The build copies this folder beside the bundles.
const FOLDER = new URL("./assets/", import.meta.url);

const FONTS = [
    "@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf",
    "@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf",
    "@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf",
    "@expo-google-fonts/outfit/700Bold/Outfit_700Bold.ttf",
];

export function serveAssets(server: FastifyInstance): void {
    server.register(staticFiles, {
        root: fileURLToPath(FOLDER),
        prefix: "/assets/",
        wildcard: false,
    });
    for (const font of FONTS) {
        const path = createRequire(import.meta.url).resolve(font);
        server.get(`/fonts/${basename(path)}`, (_request, reply) =>
            reply.sendFile(basename(path), dirname(path), { maxAge: "30d" }),
        );
    }
}
