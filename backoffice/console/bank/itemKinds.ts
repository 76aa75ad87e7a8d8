import { type StaffItem } from "../../../server/payments/staffItems";
import { capitalised, NOTICE_OUTCOMES } from "../../wording";

const TITLES: Record<string, string> = {
    ...NOTICE_OUTCOMES,
    unpaid: "Cash we owe",
    overpaid: "Cash overpaid",
};

export function itemTitle({ kind }: StaffItem): string {
    return TITLES[kind] ?? capitalised(kind.replaceAll("_", " "));
}

export const ITEM_ADVICE: Record<string, string> = {
    returned_payment: "Ask the shareholder which bank account to use.",
    bank_change:
        "Ask the shareholder to add the account again with its new details, and to remove the old one.",
    unmatched: "Fourbell sent nothing like it, so no books changed. Ask the bank what it is for.",
    unpaid: "Ask the shareholder which bank account to use.",
    overpaid: "Fourbell never debits it. Ask the shareholder to return it, or write it off.",
};
