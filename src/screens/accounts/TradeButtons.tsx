import type { ReactElement } from "react";
import type { Account } from "../../../contract/accounts";
import type { Fund } from "../../../contract/funds";
import type { OrderType } from "../../../rules/terms";
import Button from "../../components/buttons/Button";
import EvenRow from "../../components/layout/EvenRow";
import { useAppNavigation } from "../../navigation/useAppNavigation";

interface TradeButtonsProps {
    account: Account;
    fund?: Fund;
}

/** The action bar of an account, or of one fund in it. It offers only what can be done there. */
export default function TradeButtons({ account, fund }: TradeButtonsProps): ReactElement {
    const navigation = useAppNavigation();
    const hasShares = account.positions.length > 0;

    function trade(type: OrderType): void {
        navigation.navigate("Trade", { type, accountId: account.id, fundId: fund?.id });
    }

    return (
        <EvenRow leastWidth={84}>
            {fund?.status !== "closed" && (
                <Button capitals label="Buy" onPress={() => trade("buy")} />
            )}
            {hasShares && (
                <Button capitals kind="amber" label="Sell" onPress={() => trade("sell")} />
            )}
            {hasShares && (
                <Button
                    capitals
                    kind="outline"
                    label="Exchange"
                    onPress={() => trade("exchange")}
                />
            )}
        </EvenRow>
    );
}
