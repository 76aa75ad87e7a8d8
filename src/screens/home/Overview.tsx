import Sprout from "lucide-react-native/icons/sprout";
import type { ReactElement } from "react";
import type { Portfolio } from "../../../contract/accounts";
import EmptyCard from "../../components/cards/EmptyCard";
import Columns from "../../components/layout/Columns";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { useIsWide } from "../../styles/layout";
import FundMix from "../accounts/FundMix";
import GrowthCard from "../accounts/GrowthCard";
import PendingOrders from "../trade/PendingOrders";
import AccountList from "./AccountList";
import QuickLinks from "./QuickLinks";
import TotalCard from "./TotalCard";

interface OverviewProps {
    portfolio: Portfolio;
}

export default function Overview({ portfolio }: OverviewProps): ReactElement {
    const navigation = useAppNavigation();
    const isWide = useIsWide();
    const positions = portfolio.items.flatMap((account) => account.positions);

    if (portfolio.items.length === 0) {
        return (
            <EmptyCard
                icon={Sprout}
                title="No accounts yet"
                message="Choose a fund and make your first investment. It takes a few minutes."
                action={{
                    label: "Open an account",
                    onPress: () => navigation.navigate("OpenAccount"),
                }}
            />
        );
    }

    const summary = (
        <>
            <TotalCard portfolio={portfolio} />
            <QuickLinks />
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
