import type { ReactElement } from "react";
import { View } from "react-native";
import type { Account } from "../../../contract/accounts";
import type { Transaction } from "../../../contract/history";
import { formatNav } from "../../../rules/format";
import Tappable from "../../components/buttons/Tappable";
import RowHead from "../../components/rows/RowHead";
import AppText from "../../components/text/AppText";
import { themedStyles } from "../../styles/themedStyles";
import { accountName } from "../../utils/accountNames";
import { sharesMoved, transactionLook } from "./transactionLook";

interface WideTransactionRowProps {
    transaction: Transaction;
    /** Named where the list spans several accounts. */
    account?: Account;
    onPress: () => void;
}

/** A transaction in a wide window, where each figure has a column of its own. */
export default function WideTransactionRow({
    transaction,
    account,
    onPress,
}: WideTransactionRowProps): ReactElement {
    const styles = useStyles();
    const { icon, tone, title, amount, amountColor } = transactionLook(transaction);
    const shares = sharesMoved(transaction);

    return (
        <Tappable onPress={onPress} style={styles.row}>
            <View style={styles.words}>
                <RowHead
                    icon={icon}
                    tone={tone}
                    title={title}
                    subtitle={account && accountName(account)}
                />
            </View>
            <AppText style={styles.fund}>{transaction.fundName}</AppText>
            <AppText color="muted" align="right" style={styles.fund}>
                {shares && `${shares} shares × ${formatNav(transaction.price)}`}
            </AppText>
            <AppText variant="row" color={amountColor} align="right" style={styles.amount}>
                {amount}
            </AppText>
        </Tappable>
    );
}

const useStyles = themedStyles(({ colors, radii, shadows, spacing }) => ({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.l,
        marginBottom: spacing.s,
        padding: spacing.s,
        paddingRight: spacing.l,
        borderRadius: radii.card,
        backgroundColor: colors.card,
        boxShadow: shadows.card,
    },
    words: { flex: 4 },
    fund: { flex: 3 },
    amount: { flex: 2 },
}));
