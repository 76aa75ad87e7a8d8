// A document with everything its pages show. Only the figures were frozen: names and the address
// are read when it is drawn, so that paper never goes to a home its owner has left.

import { sql } from "kysely";
import { type Day } from "../../rules/days";
import { type OrderType, type Registration } from "../../rules/terms";
import { type FundLookup, loadFundLookup } from "../holdings/fundLookup";
import { type Sale } from "../holdings/gains";
import { type Services } from "../services";
import { type ConfirmationFigures } from "./confirmations";
import { type ContributionFigures, type WithdrawalFigures } from "./figures/iraForms";
import { type StatementFigures } from "./figures/statement";
import { type FundDividends } from "./figures/taxableForms";
import { type Form } from "./forms";

interface ConfirmedOrder {
    orderNo: string;
    type: OrderType;
    receivedAt: string;
    isPlanRun: boolean;
    contributionYear: number | null;
    isRollover: boolean;
    bank: { name: string; last4: string } | null;
    /** Set when an exchange went to another account. */
    toAccountNo: string | null;
}

type Contents =
    | { form: "confirm"; figures: ConfirmationFigures; order: ConfirmedOrder }
    | { form: "statement"; figures: StatementFigures }
    | { form: "1099-DIV"; figures: FundDividends[] }
    | { form: "1099-B"; figures: Sale[] }
    | { form: "1099-R"; figures: WithdrawalFigures }
    | { form: "5498"; figures: ContributionFigures };

interface Particulars {
    date: Day;
    corrected: boolean;
    createdAt: Date;
    accountNo: string;
    registration: Registration;
    names: string[];
    addressLines: string[];
    birthDate: Day;
    taxIdLast4: string;
}

export type Printable<OfForm extends Form = Form> = Extract<Contents, { form: OfForm }> &
    Particulars & { fundOf: FundLookup };

/** Each shareholder's documents come together, oldest first. */
export async function loadPrintables(
    services: Services,
    ids: readonly string[],
): Promise<Printable[]> {
    const fundOf = await loadFundLookup(services);
    const { rows } = await sql<Contents & Particulars>`
        select form, figures, date, corrected, documents.created_at, account_no, registration,
            birth_date, tax_id_last4, array_remove(array[name, co_owner_name], null) as names,
            array_remove(
                array[address_line1, address_line2, format('%s, %s %s', city, state, zip)], null
            ) as address_lines, (
                select json_build_object(
                    'orderNo', order_no::text, 'type', type, 'receivedAt', created_at,
                    'isPlanRun', plan_id is not null,
                    'contributionYear', contribution_year, 'isRollover', is_rollover,
                    'bank', (select json_build_object('name', bank_name, 'last4', last4)
                        from bank_links where id = bank_link_id),
                    'toAccountNo', (select account_no
                        from accounts where id = nullif(to_account_id, orders.account_id))
                ) from orders where id = subject_id
            ) as order
        from documents
        join accounts on accounts.id = account_id
        join users on users.id = documents.user_id
        where documents.id = any(${ids})
        order by users.id, date, seq
    `.execute(services.db);
    return rows.map((row) => ({ ...row, fundOf }));
}
