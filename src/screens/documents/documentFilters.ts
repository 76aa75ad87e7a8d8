// The list's filters live in the page's address, so a reload or a link keeps them.

import type { AccountDocument, DocumentQuery } from "../../../contract/documents";
import type { Option } from "../../components/choices/option";
import type { ScreenParams } from "../../navigation/routes";

export const ALL = "all";

export interface DocumentFilters {
    kind: AccountDocument["kind"] | typeof ALL;
    year: string;
    accountId: string;
}

export const NO_FILTERS: DocumentFilters = { kind: ALL, year: ALL, accountId: ALL };

export const KIND_OPTIONS: Option<DocumentFilters["kind"]>[] = [
    { value: ALL, label: "All kinds" },
    { value: "statement", label: "Statements" },
    { value: "tax_form", label: "Tax forms" },
    { value: "confirm", label: "Confirmations" },
];

export function readFilters({
    kind,
    year = ALL,
    accountId = ALL,
}: ScreenParams["Documents"] = {}): DocumentFilters {
    return {
        kind: KIND_OPTIONS.find(({ value }) => value === kind)?.value ?? ALL,
        year: /^\d{4}$/.test(year) ? year : ALL,
        accountId,
    };
}

export function filterParams(filters: DocumentFilters): ScreenParams["Documents"] {
    return Object.fromEntries(Object.entries(filters).filter(([, value]) => value !== ALL));
}

export function isFiltered(filters: DocumentFilters): boolean {
    return Object.values(filters).some((value) => value !== ALL);
}

export function documentQuery({ kind, year, accountId }: DocumentFilters): DocumentQuery {
    return {
        kind: kind === ALL ? undefined : kind,
        year: year === ALL ? undefined : Number(year),
        accountId: accountId === ALL ? undefined : accountId,
    };
}
