// Fails if anything from dev/ reached the production build or the phone bundles.

import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { SAMPLE_FUNDS } from "../sample/funds";
import { SAMPLE_SHAREHOLDERS, SAMPLE_STAFF, TEST_PASSWORD } from "../sample/logins";

const TRACES = [
    TEST_PASSWORD,
    '"/dev"',
    "dev.inbox",
    "dev.clock",
    "fourbell_dev",
    ...SAMPLE_SHAREHOLDERS.map(({ name }) => name),
    ...SAMPLE_STAFF.map(({ secret }) => secret),
    ...SAMPLE_FUNDS.map(({ details }) => details.ticker),
];

let filesRead = 0;
for (const folder of ["dist", "dist-phones"]) {
    for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
        if (!/\.(js|hbc|html|json|sql)$/.test(entry.name)) continue;
        const path = join(entry.parentPath, entry.name);
        const content = await readFile(path);
        const trace = TRACES.find((text) => content.includes(text));
        if (trace) throw new Error(`${path} holds ${trace}, which belongs to dev/`);
        filesRead += 1;
    }
}
console.log(`No stand-in, test login or dev route in ${filesRead} built files.`);
