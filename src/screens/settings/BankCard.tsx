import Landmark from "lucide-react-native/icons/landmark";
import { type ReactElement, useState } from "react";
import type { BankLink } from "../../../contract/banks";
import { formatCount } from "../../../rules/format";
import Button from "../../components/buttons/Button";
import StatusPill from "../../components/feedback/StatusPill";
import CardRow from "../../components/rows/CardRow";
import AppText from "../../components/text/AppText";
import { awaitsDeposits, bankAccountLine, bankStatus } from "./bankWords";
import RemoveBankSheet from "./RemoveBankSheet";
import RemoveRow from "./RemoveRow";
import VerifyBankSheet from "./VerifyBankSheet";

interface BankCardProps {
    bank: BankLink;
    banks: BankLink[];
    startsVerifying: boolean;
}

export default function BankCard({ bank, banks, startsVerifying }: BankCardProps): ReactElement {
    const canVerify = awaitsDeposits(bank);
    const [sheet, setSheet] = useState<"verify" | "remove" | undefined>(
        startsVerifying && canVerify ? "verify" : undefined,
    );
    const close = (): void => setSheet(undefined);

    return (
        <CardRow icon={Landmark} title={bank.bankName} subtitle={bankAccountLine(bank)}>
            <RemoveRow name={bank.bankName} onRemove={() => setSheet("remove")}>
                <StatusPill {...bankStatus(bank)} />
                {bank.planCount > 0 && (
                    <AppText variant="label" color="muted">
                        Used by {formatCount(bank.planCount, "plan")}
                    </AppText>
                )}
            </RemoveRow>
            {!bank.verified && (
                <AppText variant="label" color="muted">
                    {canVerify
                        ? "Two deposits under $1 should reach this account within three business days."
                        : "The amounts didn’t match. Remove this bank and add it again for new deposits."}
                </AppText>
            )}
            {canVerify && (
                <Button
                    kind="outline"
                    compact
                    label="Enter the deposits"
                    onPress={() => setSheet("verify")}
                />
            )}
            <VerifyBankSheet visible={sheet === "verify"} bank={bank} onClose={close} />
            <RemoveBankSheet
                visible={sheet === "remove"}
                bank={bank}
                banks={banks}
                onClose={close}
            />
        </CardRow>
    );
}
