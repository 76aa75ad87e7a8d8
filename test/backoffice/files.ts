import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";

export async function newFolder() {
    const folder = await mkdtemp(join(tmpdir(), "fourbell-"));
    onTestFinished(() => rm(folder, { recursive: true }));
    return folder;
}

export async function saved(name, content) {
    const path = join(await newFolder(), name);
    await writeFile(path, content);
    return path;
}
