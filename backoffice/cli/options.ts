// Arguments and options that many commands share, each checked before anything runs.

import { statSync } from "node:fs";
import { InvalidArgumentError, Option } from "commander";
import { checkDay } from "../../rules/days";
import { type Checked } from "../../rules/refusal";
import { fileAt, type SourceFile } from "../../server/files/sourceFile";
import { checkPerShare } from "../../server/funds/distributions";
import { type StaffAction } from "../../server/messages/staffActions";
import { checkReason } from "../../server/staff/reasons";

export interface Reasoned {
    reason: string;
}

function checkedBy<Value>(check: (text: string) => Checked<Value>): (text: string) => Value {
    return (text) => {
        const checked = check(text);
        if (!checked.ok) throw new InvalidArgumentError(checked.message);
        return checked.value;
    };
}

export const asDay = checkedBy(checkDay);
export const asPerShare = checkedBy(checkPerShare);

export function asFile(path: string): SourceFile {
    if (statSync(path, { throwIfNoEntry: false })?.isFile()) return fileAt(path);
    throw new InvalidArgumentError("There is no such file.");
}

/** Routine work has a `usual` reason. Anything else must be given one. */
export function reasonOption(usual?: string): Option {
    const option = new Option("--reason <text>", "why, for the audit trail").argParser(
        checkedBy(checkReason),
    );
    return usual ? option.default(usual) : option.makeOptionMandatory();
}

export function previewOption(): Option {
    return new Option("--preview", "show the effects and change nothing");
}

/** The command line has no logins, so the audit trail names the system's user. */
export function by({ reason }: Reasoned): StaffAction {
    const user = process.env.SUDO_USER ?? process.env.USER ?? process.env.USERNAME;
    return { actor: user ? `command line (${user})` : "command line", reason };
}
