import type { ReactElement } from "react";
import type { Account } from "../../../contract/accounts";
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
    const yearOptions = years.map((year) => ({ value: String(year), label: String(year) }));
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
                options={[{ value: ALL, label: "All years" }, ...yearOptions]}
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
