// Bundles the production entry points once for the run, where they can find node_modules.

import { randomUUID } from "node:crypto";
import { rm } from "node:fs/promises";
import { resolve } from "node:path";
import { bundleServer } from "../../../../scripts/bundleServer";

export default async function setup(project) {
    const folder = resolve(`.cache/server-${randomUUID()}`);
    await bundleServer(folder);
    project.onTestsRerun(() => bundleServer(folder));
    project.provide("buildFolder", folder);
    return () => rm(folder, { recursive: true });
}
