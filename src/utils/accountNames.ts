import type { Account } from "../../contract/accounts";
import type { BankLink } from "../../contract/banks";
import { masked } from "../../rules/format";
import { REGISTRATION_NAMES } from "../../rules/terms";

/** Individual •••• 4821 */
export function accountName({ registration, accountNo }: Account): string {
    return `${REGISTRATION_NAMES[registration]} ${masked(accountNo)}`;
}

/** Prairie Credit Union •••• 0042 */
export function bankName(bank: BankLink): string {
    return `${bank.bankName} ${masked(bank.last4)}`;
}
