import { readFileSync } from "node:fs";
import { expect, it } from "vitest";
import { describeApi, OPENAPI_FILE } from "../../../dev/tools/openApi";

it("documents the API as it is; `npm run docs:api` rewrites the file", async () => {
    expect(JSON.parse(readFileSync(OPENAPI_FILE, "utf8"))).toEqual(await describeApi());
});
