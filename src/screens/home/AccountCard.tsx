import type { ReactElement } from "react";
import type { Account } from "../../../contract/accounts";
import { formatDollars, masked } from "../../../rules/format";
import { REGISTRATION_NAMES } from "../../../rules/terms";
import Tappable from "../../components/buttons/Tappable";
import Card from "../../components/cards/Card";
import RowHead from "../../components/rows/RowHead";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { accountName } from "../../utils/accountNames";
import { REGISTRATION_ICONS } from "../accounts/accountLook";
import PositionList from "../accounts/PositionList";

function standingWords({ accountNo, status, openOrderCount }: Account): string {
    if (status === "pending") return `${masked(accountNo)} · Pending`;
    if (status === "closed") return `${masked(accountNo)} · Closed`;
    return masked(accountNo) + (openOrderCount > 0 ? ` · ${openOrderCount} pending` : "");
}

interface AccountCardProps {
    account: Account;
}

export default function AccountCard({ account }: AccountCardProps): ReactElement {
    const navigation = useAppNavigation();

    return (
        <Card aria-label={accountName(account)}>
            <Tappable onPress={() => navigation.navigate("Account", { accountId: account.id })}>
                <RowHead
                    icon={REGISTRATION_ICONS[account.registration]}
                    title={REGISTRATION_NAMES[account.registration]}
                    subtitle={standingWords(account)}
                    amount={formatDollars(account.value)}
                />
            </Tappable>
            {account.status !== "closed" && <PositionList account={account} />}
        </Card>
    );
}
