import type { ReactElement } from "react";
import type { Account } from "../../../contract/accounts";
import { unique } from "../../../rules/collections";
import ChipRow from "../../components/choices/ChipRow";
import PickerChip from "../../components/choices/PickerChip";
import { accountName } from "../../utils/accountNames";
import { ALL, type DocumentFilters, KIND_OPTIONS } from "./documentFilters";

interface DocumentFilterChipsProps {
    accounts: readonly Account[];
    years: readonly number[];
    filters: DocumentFilters;
    onFilter: (filters: DocumentFilters) => void;
}

export default function DocumentFilterChips({
    accounts,
    years,
    filters,
    onFilter,
}: DocumentFilterChipsProps): ReactElement {
    // An address may name a year that has no documents.
    const yearOptions = unique([ALL, ...years.map(String), filters.year]).map((year) => ({
        value: year,
        label: year === ALL ? "All years" : year,
    }));
    const accountOptions = accounts.map((account) => ({
        value: account.id,
        label: accountName(account),
    }));

    return (
        <ChipRow>
            <PickerChip
                label="Kind"
                options={KIND_OPTIONS}
                value={filters.kind}
                onChange={(kind) => onFilter({ ...filters, kind })}
            />
            <PickerChip
                label="Year"
                options={yearOptions}
                value={filters.year}
                onChange={(year) => onFilter({ ...filters, year })}
            />
            {accounts.length > 1 && (
                <PickerChip
                    label="Account"
                    options={[{ value: ALL, label: "All accounts" }, ...accountOptions]}
                    value={filters.accountId}
                    onChange={(accountId) => onFilter({ ...filters, accountId })}
                />
            )}
        </ChipRow>
    );
}
