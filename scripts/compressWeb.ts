// Compresses the web app's files once, so that the server never has to.

import { readdir, readFile, writeFile } from "node:fs/promises";
import { brotliCompressSync, gzipSync } from "node:zlib";

const ROOT = "dist/web";

for (const name of await readdir(ROOT, { recursive: true })) {
    if (!/\.(js|css|ttf)$/.test(name)) continue;
    const content = await readFile(`${ROOT}/${name}`);
    await writeFile(`${ROOT}/${name}.gz`, gzipSync(content, { level: 9 }));
    await writeFile(`${ROOT}/${name}.br`, brotliCompressSync(content));
}
