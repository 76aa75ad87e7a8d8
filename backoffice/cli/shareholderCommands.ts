import { type Command } from "commander";
import { formatCount } from "../../rules/format";
import { postFee } from "../../server/corrections/fees";
import { type Services } from "../../server/services";
import { addShareholder } from "../../server/shareholders/add";
import { inviteEveryone, inviteShareholder } from "../../server/shareholders/invite";
import { clearDispute, recoverPhone, unlockShareholder } from "../../server/shareholders/recover";
import { findShareholders, identifyShareholder } from "../../server/shareholders/search";
import { type Ops } from "./ops";
import { by, type Reasoned, reasonOption } from "./options";
import { printCorrection } from "./printCorrection";

type Detail = "name" | "birthDate" | "taxId" | "email" | "street" | "city" | "state" | "zip";
type AddOptions = Record<Detail, string> & Reasoned & { mobile?: string; unit?: string };

/** Makes the command act on the one shareholder whom its argument names. */
function actOnOne<Options>(
    command: Command,
    ops: Ops,
    done: string,
    act: (services: Services, userId: string, options: Options) => Promise<void>,
): void {
    command
        .argument("<shareholder>", "a user ID, e-mail address, account number or id")
        .action(async (named: string, options: Options) => {
            const services = await ops.open();
            await act(services, await identifyShareholder(services, named), options);
            ops.say(done);
        });
}

function addRecordCommands(shareholders: Command, ops: Ops): void {
    shareholders
        .command("find [words...]")
        .description("by name, user ID, e-mail, phone, account or order number")
        .action(async (words: string[]) => {
            const found = await findShareholders(await ops.open(), words.join(" "));
            const rows = found.map(({ id, name, loginId, email }) => ({
                Name: name,
                "User ID": loginId,
                "E-mail": email,
                Id: id,
            }));
            ops.table(rows, "No shareholder matches.");
        });

    shareholders
        .command("add")
        .description("add a shareholder and e-mail them an invitation")
        .requiredOption("--name <name>", "their full name")
        .requiredOption("--birth-date <date>", "such as 1980-05-14")
        .requiredOption("--tax-id <number>", "nine digits")
        .requiredOption("--email <address>", "where the invitation goes")
        .option("--mobile <number>", "verified when they set up online access")
        .requiredOption("--street <line>", "their street address")
        .option("--unit <line>", "an apartment or suite")
        .requiredOption("--city <city>", "their city")
        .requiredOption("--state <state>", "such as NY")
        .requiredOption("--zip <code>", "five or nine digits")
        .addOption(reasonOption("New shareholder"))
        .action(async ({ street, unit, city, state, zip, ...options }: AddOptions) => {
            const address = { line1: street, line2: unit, city, state, zip };
            const { id } = await addShareholder(
                await ops.open(),
                { ...options, address },
                by(options),
            );
            ops.say(
                `Added ${options.name} (${id}). An invitation is on its way to ${options.email}.`,
            );
        });
}

function addInvitationCommands(shareholders: Command, ops: Ops): void {
    const invite = shareholders
        .command("invite")
        .description("send a new invitation, and void the last")
        .option("--email <address>", "replaces the address on file")
        .addOption(reasonOption("New invitation"));
    actOnOne(
        invite,
        ops,
        "An invitation is on its way.",
        (services, userId, options: { email?: string } & Reasoned) =>
            inviteShareholder(services, { userId, email: options.email }, by(options)),
    );

    shareholders
        .command("invite-all")
        .description("invite everyone who has never been invited, as after an import")
        .addOption(reasonOption("First invitations"))
        .action(async (options: Reasoned) => {
            const count = await inviteEveryone(await ops.open(), by(options), ops.progress);
            ops.say(`Invited ${formatCount(count, "shareholder")}.`);
        });
}

function addRecoveryCommands(shareholders: Command, ops: Ops): void {
    const unlock = shareholders
        .command("unlock")
        .description("end a lockout")
        .addOption(reasonOption());
    actOnOne(unlock, ops, "The sign-in is unlocked.", (services, userId, options: Reasoned) =>
        unlockShareholder(services, userId, by(options)),
    );

    const recover = shareholders
        .command("recover-phone")
        .description("send codes to a new number, and sign out every device")
        .requiredOption("--mobile <number>", "the new number")
        .addOption(reasonOption());
    actOnOne(
        recover,
        ops,
        "Codes now go to the new number.",
        (services, userId, options: { mobile: string } & Reasoned) =>
            recoverPhone(services, { userId, mobile: options.mobile }, by(options)),
    );

    const clear = shareholders
        .command("clear-dispute")
        .description("clear a “This wasn’t me” report")
        .addOption(reasonOption());
    actOnOne(
        clear,
        ops,
        "The report is cleared. Sales already held still need a decision.",
        (services, userId, options: Reasoned) => clearDispute(services, userId, by(options)),
    );
}

function addFeeCommand(fees: Command, ops: Ops): void {
    fees.command("post")
        .description("sell shares for a fee at the last closed NAV; the owner sees the reason")
        .requiredOption("--account <number>", "the account")
        .requiredOption("--fund <ticker>", "the fund that pays it")
        .requiredOption("--amount <dollars>", "the fee")
        .addOption(reasonOption())
        .action(async (options: { account: string; fund: string; amount: string } & Reasoned) => {
            const fee = {
                accountNo: options.account,
                ticker: options.fund,
                amount: options.amount,
            };
            printCorrection(ops, await postFee(await ops.open(), fee, by(options)));
        });
}

export function addShareholderCommands(program: Command, ops: Ops): void {
    const shareholders = program
        .command("shareholders")
        .description("find, add and invite people, and get them back in");
    addRecordCommands(shareholders, ops);
    addInvitationCommands(shareholders, ops);
    addRecoveryCommands(shareholders, ops);
    addFeeCommand(program.command("fees").description("charge an account a fee"), ops);
}
