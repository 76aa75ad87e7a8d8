import { type ReactElement, useState } from "react";
import type { BankLink } from "../../../contract/banks";
import ChoiceTiles from "../../components/choices/ChoiceTiles";
import Notice from "../../components/feedback/Notice";
import Field from "../../components/fields/Field";
import { useToast } from "../../components/overlays/toastContext";
import AppText from "../../components/text/AppText";
import { awaitsDeposits, bankAccountLine } from "./bankWords";
import ChangeSheet from "./ChangeSheet";
import SaleReviewNotice from "./SaleReviewNotice";
import { useSensitiveChange } from "./useSensitiveChange";

const PAUSE = {
    value: "pause",
    label: "Pause for now",
    description: "Resume with another bank later",
};

interface RemoveBankSheetProps {
    visible: boolean;
    bank: BankLink;
    banks: BankLink[];
    onClose: () => void;
}

export default function RemoveBankSheet({
    visible,
    bank,
    banks,
    onClose,
}: RemoveBankSheetProps): ReactElement {
    const toast = useToast();
    const [chosen, setChosen] = useState<string>();
    const others = banks.filter(({ id }) => id !== bank.id);
    const awaited = others.find(awaitsDeposits);
    const moves = others
        .filter((other) => bank.planCount > 0 && other.verified)
        .map((other) => ({
            value: other.id,
            label: `Move to ${other.bankName}`,
            description: bankAccountLine(other),
        }));
    const choice = chosen ?? (moves[0] ?? PAUSE).value;
    const movePlansTo = choice === PAUSE.value ? undefined : choice;
    const change = useSensitiveChange(
        (api, proof) => api.removeBankLink(bank.id, { movePlansTo, ...proof }),
        {
            onDone: () => {
                toast(`${bank.bankName} was removed.`);
                onClose();
            },
        },
    );
    const itsPlans =
        bank.planCount === 1 ? "The plan that uses it" : `The ${bank.planCount} plans that use it`;

    return (
        <ChangeSheet
            visible={visible}
            title="Remove this bank?"
            confirmLabel="Remove bank"
            change={change}
            onSubmit={change.askForCode}
            onClose={onClose}
        >
            <AppText color="muted">
                {bank.bankName} ({bankAccountLine(bank)}) will be unlinked. Orders that you’ve
                already placed will still use it, unless they’re held for review.
            </AppText>
            {moves.length > 0 && (
                <Field label={itsPlans}>
                    <ChoiceTiles
                        label={itsPlans}
                        options={[...moves, PAUSE]}
                        value={choice}
                        onChange={setChosen}
                    />
                </Field>
            )}
            {bank.planCount > 0 && moves.length === 0 && (
                <Notice tone="amber">
                    {itsPlans} will pause, since you have no other verified bank.
                    {awaited && ` To avoid that, verify ${awaited.bankName} first.`}
                </Notice>
            )}
            <SaleReviewNotice />
        </ChangeSheet>
    );
}
