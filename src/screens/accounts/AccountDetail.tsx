import type { ReactElement } from "react";
import type { Account } from "../../../contract/accounts";
import { useIraStanding } from "../../api/queries";
import Card from "../../components/cards/Card";
import ContributionMeter from "../../components/ira/ContributionMeter";
import Columns from "../../components/layout/Columns";
import Stack from "../../components/layout/Stack";
import AppText from "../../components/text/AppText";
import { useIsWide } from "../../styles/layout";
import PendingOrders from "../trade/PendingOrders";
import AccountLinks from "./AccountLinks";
import AccountSummary from "./AccountSummary";
import FundMix from "./FundMix";
import GrowthCard from "./GrowthCard";
import IraNotices from "./IraNotices";
import PositionList from "./PositionList";
import RecentTransactions from "./RecentTransactions";

interface AccountDetailProps {
    account: Account;
}

export default function AccountDetail({ account }: AccountDetailProps): ReactElement {
    const isWide = useIsWide();
    const { id, registration, status, positions } = account;
    const isOpenIra = registration === "ira" && status !== "closed";
    const standing = useIraStanding(isOpenIra).data;

    const summary = (
        <>
            <AccountSummary account={account} />
            {isOpenIra && <IraNotices accountId={id} />}
        </>
    );
    const holdings = (
        <>
            {status === "active" && <GrowthCard accountId={id} />}
            <PendingOrders accountId={id} />
            <Card>
                <AppText variant="section" heading={2}>
                    Holdings
                </AppText>
                <PositionList account={account} />
            </Card>
        </>
    );
    const extras = (
        <>
            {isOpenIra &&
                standing?.contributionYears.map((each) => (
                    <ContributionMeter key={each.year} contributionYear={each} />
                ))}
            <FundMix positions={positions} />
            <AccountLinks account={account} />
        </>
    );
    const recent = <RecentTransactions accountId={id} />;

    if (isWide)
        return (
            <Columns
                split="narrowLeft"
                left={
                    <>
                        {summary}
                        {extras}
                    </>
                }
                right={
                    <>
                        {holdings}
                        {recent}
                    </>
                }
            />
        );

    return (
        <Stack>
            {summary}
            {holdings}
            {extras}
            {recent}
        </Stack>
    );
}
