import Big from "big.js";
import { type Updateable } from "kysely";
import { z } from "zod";
import { typed, typedLine } from "../../contract/common";
import { type Fund } from "../../contract/funds";
import { formatPercent } from "../../rules/format";
import { type Checked, fieldRefusal, invalid, valid } from "../../rules/refusal";
import { checkDollars } from "../../rules/typedAmounts";
import { type Funds } from "../db/tables";
import { inTransaction } from "../db/transaction";
import { recordStaffAction, type StaffAction } from "../messages/staffActions";
import { notFound, parsed, refuse } from "../refusals";
import { type Services } from "../services";

function checkMinimum(text: string): Checked<string> {
    return /^\$?0+(\.0*)?$/.test(text.trim()) ? valid("0.00") : checkDollars(text);
}

function checkExpensePercent(text: string): Checked<string> {
    const percent = text.trim().replace(/\s*%$/, "");
    return /^(\d|\d?\.\d{1,4})$/.test(percent)
        ? valid(new Big(percent).div(100).toFixed(6))
        : invalid("Enter the expense ratio as a percent under 10, like 0.14.");
}

/** Left blank, it is cleared. */
function clearable(schema: z.ZodType<string, string>): z.ZodType<string | null, string> {
    return z
        .string()
        .transform((text) => text.trim() || null)
        .pipe(schema.nullable());
}

const newFund = z.object({
    ticker: z
        .string()
        .trim()
        .toUpperCase()
        .regex(/^[A-Z0-9][A-Z0-9.-]{0,11}$/, "A ticker is up to 12 letters and digits."),
    name: typedLine(100, "Enter the fund’s name."),
    minInitial: typed(checkMinimum),
    minSubsequent: typed(checkMinimum),
    status: z.enum(["open", "closed"], "A fund is open or closed.").optional(),
    category: clearable(typedLine(60, "Enter a category.")).optional(),
    objective: clearable(typedLine(600, "Enter an objective.")).optional(),
    /** As a percent: 0.14 */
    expenseRatio: clearable(typed(checkExpensePercent)).optional(),
    prospectusUrl: clearable(
        z.url({ protocol: /^https$/, error: "The prospectus link must start with https://." }),
    ).optional(),
});
/** As staff type it. */
export type NewFund = z.input<typeof newFund>;

const fundChange = newFund.omit({ ticker: true }).partial();
export type FundChange = z.input<typeof fundChange>;

const TERM_NAMES: Record<string, string> = {
    minInitial: "smallest first purchase",
    minSubsequent: "smallest later purchase",
    expenseRatio: "expense ratio",
    prospectusUrl: "prospectus link",
};

function describeChange([term, value]: [string, string | null | undefined]): string {
    const shown = value && term === "expenseRatio" ? formatPercent(value, 2) : value;
    return `${TERM_NAMES[term] ?? term} to ${shown ?? "none"}`;
}

export function listFunds(services: Services): Promise<Fund[]> {
    return services.db.selectFrom("funds").selectAll().orderBy("name").execute();
}

export async function fundByTicker(services: Services, ticker: string): Promise<Fund> {
    const fund = await services.db
        .selectFrom("funds")
        .selectAll()
        .where("ticker", "=", ticker.trim().toUpperCase())
        .executeTakeFirst();
    return fund ?? notFound(`fund (${ticker})`);
}

export async function fundIdsByTicker(services: Services): Promise<Map<string, string>> {
    return new Map((await listFunds(services)).map((fund) => [fund.ticker, fund.id]));
}

export async function addFund(services: Services, input: NewFund, by: StaffAction): Promise<Fund> {
    const details = parsed(newFund, input);
    return inTransaction(services, async (tx) => {
        const fund = await tx.db
            .insertInto("funds")
            .values(details)
            .onConflict((conflict) => conflict.doNothing())
            .returningAll()
            .executeTakeFirst();
        if (!fund)
            refuse(
                fieldRefusal(
                    "ticker_taken",
                    "ticker",
                    `There is already a fund ${details.ticker}.`,
                ),
            );
        await recordStaffAction(tx, by, { detail: `Added the fund ${fund.ticker}, ${fund.name}.` });
        return fund;
    });
}

export async function updateFund(
    services: Services,
    ticker: string,
    input: FundChange,
    by: StaffAction,
): Promise<Fund> {
    const given = Object.entries(parsed(fundChange, input));
    return inTransaction(services, async (tx) => {
        const fund = await fundByTicker(tx, ticker);
        const changed = given.filter(
            ([key, value]) => value !== undefined && value !== fund[key as keyof Fund],
        );
        if (changed.length === 0) return fund;

        const changes: Updateable<Funds> = Object.fromEntries(changed);
        const summary = changed.map(describeChange).join("; ");
        await recordStaffAction(tx, by, { detail: `Changed the fund ${fund.ticker}: ${summary}.` });
        return tx.db
            .updateTable("funds")
            .set(changes)
            .where("id", "=", fund.id)
            .returningAll()
            .executeTakeFirstOrThrow();
    });
}
