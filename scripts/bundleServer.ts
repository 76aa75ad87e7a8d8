import { cp } from "node:fs/promises";
import { build } from "esbuild";
import manifest from "../package.json" with { type: "json" };

// Bundled, so that the server holds the console's few icons in memory and not all of them.
const ICONS = "lucide-react";

/** Bundles the production entry points into a folder of the project, beside the files they read. */
export async function bundleServer(folder: string): Promise<void> {
    await build({
        entryPoints: ["production/server.ts", "production/ops.ts"],
        outdir: folder,
        tsconfig: "tsconfig.server.json",
        bundle: true,
        external: Object.keys(manifest.dependencies).filter((name) => name !== ICONS),
        platform: "node",
        format: "esm",
        target: "node20",
    });
    await cp("server/db/migrations", `${folder}/migrations`, { recursive: true });
    await cp("backoffice/console/assets", `${folder}/assets`, { recursive: true });
}
