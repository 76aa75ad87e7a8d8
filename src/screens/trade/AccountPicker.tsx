import type { ReactElement } from "react";
import type { Account } from "../../../contract/accounts";
import PickerField from "../../components/fields/PickerField";
import { accountName } from "../../utils/accountNames";
import { NEW_ACCOUNT } from "./ticket";

interface AccountPickerProps {
    label: string;
    accounts: readonly Account[];
    /** Undefined stands for a new account. */
    account: Account | undefined;
    offersNew: boolean;
    onChange: (accountId: string) => void;
    error?: string;
}

export default function AccountPicker({
    label,
    accounts,
    account,
    offersNew,
    onChange,
    error,
}: AccountPickerProps): ReactElement | null {
    const options = accounts.map((each) => ({ value: each.id, label: accountName(each) }));
    if (offersNew) options.push({ value: NEW_ACCOUNT, label: "A new account" });

    // The page's header already names a lone account.
    if (options.length < 2 && !error) return null;

    return (
        <PickerField
            label={label}
            options={options}
            value={account?.id ?? NEW_ACCOUNT}
            onChange={onChange}
            error={error}
        />
    );
}
