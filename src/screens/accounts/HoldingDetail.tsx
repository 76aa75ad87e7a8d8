import ChartLine from "lucide-react-native/icons/chart-line";
import type { ReactElement } from "react";
import type { Account, Position } from "../../../contract/accounts";
import { formatDollars, formatSignedDollars } from "../../../rules/format";
import { useHolding } from "../../api/queries";
import FigureTiles from "../../components/cards/FigureTiles";
import Columns from "../../components/layout/Columns";
import SettingsRow from "../../components/rows/SettingsRow";
import QueryState from "../../components/status/QueryState";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { asOfWords, sharesAtNav, unrealizedGain } from "./accountLook";
import Elections from "./Elections";
import LotList from "./LotList";
import ValueCard from "./ValueCard";

interface HoldingDetailProps {
    account: Account;
    position: Position;
}

export default function HoldingDetail({ account, position }: HoldingDetailProps): ReactElement {
    const navigation = useAppNavigation();
    const { fundId, ticker, value, costBasis, navDate } = position;
    const holding = useHolding(account.id, fundId);
    const figures = [
        { label: "Cost basis", value: formatDollars(costBasis) },
        { label: "Unrealized gain", value: formatSignedDollars(unrealizedGain(position)) },
    ];

    return (
        <Columns
            split="narrowLeft"
            left={
                <>
                    <ValueCard
                        value={value}
                        caption={asOfWords(navDate)}
                        footnote={sharesAtNav(position)}
                        badge={ticker}
                    />
                    <FigureTiles figures={figures} />
                    {holding.data && account.registration !== "ira" && (
                        <Elections accountId={account.id} fundId={fundId} holding={holding.data} />
                    )}
                    <SettingsRow
                        icon={ChartLine}
                        title="About this fund"
                        subtitle="Objective, expenses and price history"
                        onPress={() => navigation.navigate("Fund", { fundId })}
                    />
                </>
            }
            right={<QueryState query={holding}>{({ lots }) => <LotList lots={lots} />}</QueryState>}
        />
    );
}
