import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import type { Plan } from "../../../contract/plans";
import { unique } from "../../../rules/collections";
import { PLAN_KINDS, type PlanKind } from "../../../rules/terms";
import Segments from "../../components/choices/Segments";
import { required, useField } from "../../components/fields/useField";
import AccountPicker from "../trade/AccountPicker";
import FundPicker from "../trade/FundPicker";
import { fundsFor, type PlanChoices, type PlanDraft, usableFundId } from "./planDraft";
import { accountOf } from "./planHoldings";
import { KIND_LOOKS } from "./planWords";

const KIND_OPTIONS = PLAN_KINDS.map((value) => ({ value, label: KIND_LOOKS[value].verb }));

const NO_FUND_HINTS: Record<PlanKind, string> = {
    aip: "No fund is open to new purchases right now.",
    swp: "This account holds nothing to withdraw.",
};

interface PlanTargetFieldsProps {
    control: Control<PlanDraft>;
    choices: PlanChoices;
    /** A plan being edited keeps its kind and its account. */
    plan: Plan | undefined;
}

export default function PlanTargetFields({
    control,
    choices,
    plan,
}: PlanTargetFieldsProps): ReactElement {
    const kind = useField(control, "kind");
    const account = useField(control, "accountId");
    const fund = useField(control, "fundId", required("Choose a fund."));
    const target = { kind: kind.value, accountId: account.value, fundId: fund.value };
    // A plan's own fund stays on the list, even when it has since closed or been sold.
    const funds = unique([
        ...choices.funds.filter(({ id }) => id === plan?.fundId),
        ...fundsFor(target, choices),
    ]);

    function changeKind(value: PlanKind): void {
        kind.onChange(value);
        fund.onChange(usableFundId({ ...target, kind: value }, choices));
    }

    function changeAccount(accountId: string): void {
        account.onChange(accountId);
        fund.onChange(usableFundId({ ...target, accountId, fundId: "" }, choices));
    }

    return (
        <>
            {!plan && (
                <Segments
                    label="Kind of plan"
                    options={KIND_OPTIONS}
                    value={kind.value}
                    onChange={changeKind}
                />
            )}
            <AccountPicker
                label="Account"
                accounts={choices.accounts.filter(({ id }) => !plan || id === plan.accountId)}
                account={accountOf(target, choices)}
                offersNew={false}
                onChange={changeAccount}
                error={account.error}
            />
            <FundPicker
                label="Fund"
                funds={funds}
                fund={funds.find(({ id }) => id === fund.value)}
                {...fund}
                hint={funds.length === 0 ? NO_FUND_HINTS[kind.value] : undefined}
            />
        </>
    );
}
