import { formatCount } from "../../rules/format";
import { refuse } from "../refusals";
import { type SourceFile } from "./sourceFile";

export const FAULTS_SHOWN = 20;

/** How a message names the place of a fault: "navs.csv, line 12". */
export function placeIn(file: SourceFile, line: number): string {
    return `${file.name}, line ${line}`;
}

/** Refuses a whole file with its first faults, a line each. */
export function refuseFile(
    faults: readonly string[],
    { code = "bad_file", faultCount = faults.length }: { code?: string; faultCount?: number } = {},
): never {
    const hiddenCount = faultCount - FAULTS_SHOWN;
    const more = hiddenCount > 0 ? [`…and ${formatCount(hiddenCount, "more line")}.`] : [];
    refuse({
        code,
        message: [...faults.slice(0, FAULTS_SHOWN), ...more, "Nothing was loaded."].join("\n"),
    });
}
