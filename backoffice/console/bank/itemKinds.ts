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
