import { cp } from "node:fs/promises";
import { build } from "esbuild";

/** Bundles the production entry points into a folder of the project, beside the files they read. */
export async function bundleServer(folder: string): Promise<void> {
    await build({
        entryPoints: ["production/server.ts", "production/ops.ts"],
        outdir: folder,
        tsconfig: "tsconfig.server.json",
        bundle: true,
        packages: "external",
        platform: "node",
        format: "esm",
        target: "node20",
    });
    await cp("server/db/migrations", `${folder}/migrations`, { recursive: true });
    await cp("backoffice/console/assets", `${folder}/assets`, { recursive: true });
}
