import type { ReactElement } from "react";
import type { Account, Position } from "../../../contract/accounts";
import { formatDollars, masked, unbroken } from "../../../rules/format";
import { ZERO } from "../../../rules/money";
import { REGISTRATION_NAMES } from "../../../rules/terms";
import Tappable from "../../components/buttons/Tappable";
import Card from "../../components/cards/Card";
import StatusPill from "../../components/feedback/StatusPill";
import RowHead from "../../components/rows/RowHead";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { accountName } from "../../utils/accountNames";
import { REGISTRATION_ICONS } from "../accounts/accountLook";
import PositionList from "../accounts/PositionList";

const STATUS_PILLS = {
    pending: <StatusPill label="Pending" tone="amber" />,
    active: undefined,
    closed: <StatusPill label="Closed" tone="muted" />,
};

function standingWords({ accountNo, openOrderCount }: Account): string {
    return (
        masked(accountNo) +
        (openOrderCount > 0 ? ` · ${unbroken(`${openOrderCount} pending`)}` : "")
    );
}

interface AccountCardProps {
    account: Account;
    among: readonly Position[];
}

export default function AccountCard({ account, among }: AccountCardProps): ReactElement {
    const navigation = useAppNavigation();
    const pill = STATUS_PILLS[account.status];

    return (
        <Card aria-label={accountName(account)}>
            <Tappable onPress={() => navigation.navigate("Account", { accountId: account.id })}>
                <RowHead
                    icon={REGISTRATION_ICONS[account.registration]}
                    title={REGISTRATION_NAMES[account.registration]}
                    subtitle={pill ? masked(account.accountNo) : standingWords(account)}
                    amount={
                        pill && ZERO.eq(account.value) ? undefined : formatDollars(account.value)
                    }
                    badge={pill}
                />
            </Tappable>
            {account.status !== "closed" && <PositionList account={account} among={among} />}
        </Card>
    );
}
