import { writeFile } from "node:fs/promises";
import { describeApi, OPENAPI_FILE } from "./openApi";

await writeFile(OPENAPI_FILE, `${JSON.stringify(await describeApi(), null, 1)}\n`);
