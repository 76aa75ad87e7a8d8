import Big from "big.js";
import type { ReactElement } from "react";
import type { Account } from "../../../contract/accounts";
import type { Transaction } from "../../../contract/history";
import { formatDay, formatDollars, formatNav } from "../../../rules/format";
import { useAccount } from "../../api/queries";
import Button from "../../components/buttons/Button";
import ReceiptHeader from "../../components/cards/ReceiptHeader";
import ReceiptPanel from "../../components/cards/ReceiptPanel";
import Notice from "../../components/feedback/Notice";
import Sheet from "../../components/overlays/Sheet";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { accountName } from "../../utils/accountNames";
import type { Lines } from "../trade/receiptLines";
import { CORRECTIONS, sharesMoved, transactionLook } from "./transactionLook";

function detailLines(transaction: Transaction, account: Account | null | undefined): Lines {
    const { date, price, amount, withheld, orderNo } = transaction;
    const shares = sharesMoved(transaction);
    const tax = new Big(withheld).abs();
    return [
        { label: "Date", value: formatDay(date) },
        shares !== undefined && { label: "Shares", value: shares },
        shares !== undefined && { label: "Price", value: formatNav(price) },
        tax.gt(0) && { label: "Federal tax withheld", value: formatDollars(tax) },
        tax.gt(0) && { label: "After tax", value: formatDollars(new Big(amount).abs().minus(tax)) },
        account && { label: "Account", value: accountName(account) },
        orderNo !== null && { label: "Order number", value: orderNo },
    ];
}

interface TransactionSheetProps {
    transaction: Transaction;
    onClose: () => void;
}

export default function TransactionSheet({
    transaction,
    onClose,
}: TransactionSheetProps): ReactElement {
    const navigation = useAppNavigation();
    const account = useAccount(transaction.accountId).data;
    const { title, tone, amount } = transactionLook(transaction);
    const { fundName, orderId, correction, note } = transaction;

    function openOrder(id: string): void {
        onClose();
        navigation.navigate("Order", { orderId: id });
    }

    return (
        <Sheet
            visible
            title="Transaction"
            onClose={onClose}
            footer={
                orderId !== null && (
                    <Button kind="outline" label="View order" onPress={() => openOrder(orderId)} />
                )
            }
        >
            <ReceiptHeader status={title} tone={tone} amount={amount} caption={fundName} />
            {(correction !== null || note !== null) && (
                <Notice title={correction ? CORRECTIONS[correction].meaning : undefined}>
                    {note}
                </Notice>
            )}
            <ReceiptPanel lines={detailLines(transaction, account)} />
        </Sheet>
    );
}
