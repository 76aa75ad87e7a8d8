import type { ReactElement } from "react";
import type { Portfolio } from "../../../contract/accounts";
import Columns from "../../components/layout/Columns";
import { useIsWide } from "../../styles/layout";
import FundMix from "../accounts/FundMix";
import GrowthCard from "../accounts/GrowthCard";
import PendingOrders from "../trade/PendingOrders";
import AccountList from "./AccountList";
import DistributionReminder from "./DistributionReminder";
import FirstSteps from "./FirstSteps";
import QuickLinks from "./QuickLinks";
import TotalCard from "./TotalCard";

interface OverviewProps {
    portfolio: Portfolio;
}

export default function Overview({ portfolio }: OverviewProps): ReactElement {
    const isWide = useIsWide();
    const positions = portfolio.items.flatMap((account) => account.positions);

    if (portfolio.items.length === 0) return <FirstSteps />;

    const summary = (
        <>
            <TotalCard portfolio={portfolio} />
            <QuickLinks />
            <DistributionReminder accounts={portfolio.items} />
        </>
    );
    const accounts = <AccountList accounts={portfolio.items} />;
    const growth = positions.length > 0 && <GrowthCard />;
    const mix = <FundMix positions={positions} />;

    if (isWide) {
        return (
            <Columns
                split="narrowLeft"
                left={
                    <>
                        {summary}
                        {mix}
                        <PendingOrders />
                    </>
                }
                right={
                    <>
                        {growth}
                        {accounts}
                    </>
                }
            />
        );
    }

    return (
        <>
            {summary}
            {accounts}
            <PendingOrders />
            {growth}
            {mix}
        </>
    );
}
