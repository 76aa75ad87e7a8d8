import type { BankLink } from "../../../contract/banks";
import { masked } from "../../../rules/format";
import type { Tone } from "../../theme/theme";

const TYPE_NAMES = { checking: "Checking", savings: "Savings" };

export const ACCOUNT_TYPES = (["checking", "savings"] as const).map((value) => ({
    value,
    label: TYPE_NAMES[value],
}));

/** Checking •••• 0042 */
export function bankAccountLine(bank: BankLink): string {
    return `${TYPE_NAMES[bank.accountType]} ${masked(bank.last4)}`;
}

export function bankStatus({ verified, triesLeft }: BankLink): { label: string; tone: Tone } {
    if (verified) return { label: "Verified", tone: "gain" };
    return triesLeft > 0
        ? { label: "Not verified", tone: "amber" }
        : { label: "Failed", tone: "loss" };
}

export function awaitsDeposits({ verified, triesLeft }: BankLink): boolean {
    return !verified && triesLeft > 0;
}
