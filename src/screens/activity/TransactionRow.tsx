import type { ReactElement } from "react";
import type { Transaction } from "../../../contract/history";
import { formatNav } from "../../../rules/format";
import LedgerRow from "../../components/rows/LedgerRow";
import { sharesMoved, transactionLook } from "./transactionLook";

interface TransactionRowProps {
    transaction: Transaction;
    onPress: () => void;
}

export default function TransactionRow({
    transaction,
    onPress,
}: TransactionRowProps): ReactElement {
    const shares = sharesMoved(transaction);
    const { fundName, price } = transaction;

    return (
        <LedgerRow
            {...transactionLook(transaction)}
            subtitle={shares ? `${fundName} · ${formatNav(price)}` : fundName}
            detail={shares && `${shares} shares`}
            onPress={onPress}
        />
    );
}
