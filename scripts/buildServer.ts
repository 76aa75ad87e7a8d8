// Bundles the production entry points into dist/, beside the files they read.

import { cp } from "node:fs/promises";
import { build } from "esbuild";

await build({
    entryPoints: ["production/server.ts", "production/ops.ts"],
    outdir: "dist",
    tsconfig: "tsconfig.server.json",
    bundle: true,
    packages: "external",
    platform: "node",
    format: "esm",
    target: "node20",
});
await cp("server/db/migrations", "dist/migrations", { recursive: true });
await cp("backoffice/console/assets", "dist/assets", { recursive: true });
