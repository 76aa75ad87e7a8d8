import { type Command, Option } from "commander";
import { SET_UP_PATH } from "../../server/staff/credentials";
import { addStaff, listStaff, resetStaff } from "../../server/staff/members";
import { STAFF_ROLES, type StaffRole } from "../../server/staff/roles";
import { type Ops } from "./ops";
import { by, type Reasoned, reasonOption } from "./options";

function printSetUpLink(ops: Ops, setUpToken: string): void {
    ops.say(
        "Within a day, open this path on the console to choose a password and an authenticator:",
    );
    ops.say(`${SET_UP_PATH}${setUpToken}`);
}

export function addStaffCommands(program: Command, ops: Ops): void {
    const staff = program.command("staff").description("the console’s logins");

    staff
        .command("list")
        .description("every login")
        .action(async () => {
            const members = await listStaff(await ops.open());
            const rows = members.map(({ loginId, name, role, standing }) => ({
                Login: loginId,
                Name: name,
                Role: role,
                Status: standing,
            }));
            ops.table(rows, "There are no staff logins yet.");
        });

    staff
        .command("add")
        .description("add a login, such as the first administrator’s")
        .requiredOption("--login <login>", "what they sign in with")
        .requiredOption("--name <name>", "their full name")
        .addOption(
            new Option("--role <role>", "what they may do")
                .choices(STAFF_ROLES)
                .makeOptionMandatory(),
        )
        .addOption(reasonOption("New member of staff"))
        .action(async (options: { login: string; name: string; role: StaffRole } & Reasoned) => {
            const member = { loginId: options.login, name: options.name, role: options.role };
            const { setUpToken } = await addStaff(await ops.open(), member, by(options));
            printSetUpLink(ops, setUpToken);
        });

    staff
        .command("reset <login>")
        .description("void a login’s password and authenticator, and end its lockout")
        .addOption(reasonOption())
        .action(async (loginId: string, options: Reasoned) => {
            printSetUpLink(ops, await resetStaff(await ops.open(), loginId, by(options)));
        });
}
