import { type Command } from "commander";
import { formatCount } from "../../rules/format";
import { migrate } from "../../server/db/migrate";
import { recordStaffAction } from "../../server/messages/staffActions";
import { rotateKeys } from "../../server/rotateKeys";
import { type Ops } from "./ops";
import { by, type Reasoned, reasonOption } from "./options";

export function addUpkeepCommands(program: Command, ops: Ops): void {
    program
        .command("migrate")
        .description("create the tables, or bring them up to this version")
        .action(async () => {
            for (const name of await migrate(ops.databaseUrl())) ops.say(`Applied ${name}.`);
            ops.say("The database is up to date.");
        });

    program
        .command("keys")
        .description("the encryption keys")
        .command("rotate")
        .description("encrypt everything again under the newest key")
        .addOption(reasonOption("Key rotation"))
        .action(async (options: Reasoned) => {
            const services = await ops.open();
            const count = await rotateKeys(services, ops.progress);
            const detail = `Encrypted ${formatCount(count, "value")} again under key ${services.keys.version}.`;
            await recordStaffAction(services, by(options), { detail });
            ops.say(detail);
        });
}
