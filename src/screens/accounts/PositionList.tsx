import Big from "big.js";
import type { ReactElement } from "react";
import type { Account, Position } from "../../../contract/accounts";
import { formatDollars, formatNav, formatShares } from "../../../rules/format";
import Tappable from "../../components/buttons/Tappable";
import Stack from "../../components/layout/Stack";
import Table, { type Column } from "../../components/layout/Table";
import AppText from "../../components/text/AppText";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { useIsWide } from "../../styles/layout";
import { accountName } from "../../utils/accountNames";
import { sharesAtNav } from "./accountLook";
import FigureLine from "./FigureLine";
import GainText from "./GainText";

const COLUMNS: Column<Position>[] = [
    { title: "Fund", flex: 1.7, cell: ({ fundName }) => fundName },
    { title: "Shares", cell: ({ shares }) => formatShares(shares) },
    { title: "NAV", flex: 0.7, cell: ({ nav }) => formatNav(nav) },
    { title: "Cost basis", flex: 1.1, cell: ({ costBasis }) => formatDollars(costBasis) },
    {
        title: "Gain",
        flex: 1.1,
        cell: ({ value, costBasis }) => <GainText gain={new Big(value).minus(costBasis)} />,
    },
    { title: "Value", flex: 1.15, cell: renderValue },
];

function renderValue({ value }: Position): ReactElement {
    return (
        <AppText variant="strong" align="right">
            {formatDollars(value)}
        </AppText>
    );
}

interface PositionListProps {
    account: Account;
}

/** An account's funds, each leading to its holding. It goes in a card. */
export default function PositionList({ account }: PositionListProps): ReactElement {
    const navigation = useAppNavigation();
    const isWide = useIsWide();

    function openHolding({ fundId }: Position): void {
        navigation.navigate("Holding", { accountId: account.id, fundId });
    }

    if (account.positions.length === 0) {
        return (
            <AppText variant="label" color="muted">
                {account.status === "pending"
                    ? "Your shares will show here once the first order is priced."
                    : "This account holds no shares."}
            </AppText>
        );
    }

    if (isWide) {
        return (
            <Table
                label={`Holdings in ${accountName(account)}`}
                columns={COLUMNS}
                rows={account.positions}
                keyOf={({ fundId }) => fundId}
                onPressRow={openHolding}
            />
        );
    }

    return (
        <Stack>
            {account.positions.map((position) => (
                <Tappable key={position.fundId} onPress={() => openHolding(position)}>
                    <FigureLine title={position.fundName} subtitle={sharesAtNav(position)}>
                        {renderValue(position)}
                    </FigureLine>
                </Tappable>
            ))}
        </Stack>
    );
}
