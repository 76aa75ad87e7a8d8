import type { ReactElement } from "react";
import type { Account, Position } from "../../../contract/accounts";
import { formatDollars, formatNav, formatShares } from "../../../rules/format";
import Tappable from "../../components/buttons/Tappable";
import AppText from "../../components/text/AppText";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { accountName } from "../../utils/accountNames";
import { sharesAtNav, unrealizedGain } from "./accountLook";
import { type FigureColumn, gainColumn } from "./figureColumns";
import FigureLine from "./FigureLine";
import FigureTable from "./FigureTable";

const COLUMNS: FigureColumn<Position>[] = [
    { title: "Fund", isWords: true, text: ({ fundName }) => fundName },
    { title: "Shares", text: ({ shares }) => formatShares(shares) },
    { title: "NAV", text: ({ nav }) => formatNav(nav) },
    { title: "Cost basis", isExtra: true, text: ({ costBasis }) => formatDollars(costBasis) },
    { ...gainColumn(unrealizedGain), isExtra: true },
    { title: "Value", isStrong: true, text: ({ value }) => formatDollars(value) },
];

interface PositionListProps {
    account: Account;
    /** The positions of every account on the page, so that their tables line up. */
    among?: readonly Position[];
}

/** An account's funds, each leading to its holding. It goes in a card. */
export default function PositionList({ account, among }: PositionListProps): ReactElement {
    const navigation = useAppNavigation();

    function openHolding({ fundId }: Position): void {
        navigation.navigate("Holding", { accountId: account.id, fundId });
    }

    function renderLine(position: Position): ReactElement {
        return (
            <Tappable key={position.fundId} onPress={() => openHolding(position)}>
                <FigureLine title={position.fundName} subtitle={sharesAtNav(position)}>
                    <AppText variant="strong" align="right">
                        {formatDollars(position.value)}
                    </AppText>
                </FigureLine>
            </Tappable>
        );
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

    return (
        <FigureTable
            label={`Holdings in ${accountName(account)}`}
            columns={COLUMNS}
            rows={account.positions}
            sizedFor={among}
            renderLine={renderLine}
            onPressRow={openHolding}
        />
    );
}
