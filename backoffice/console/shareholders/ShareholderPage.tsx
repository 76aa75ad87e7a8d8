import { type ReactElement } from "react";
import { type Portfolio } from "../../../contract/accounts";
import { type List } from "../../../contract/common";
import { type Transaction } from "../../../contract/history";
import { type Order } from "../../../contract/orders";
import { formatCount, formatDollars, formatShortDay } from "../../../rules/format";
import { formatEastern } from "../../../server/clock";
import Banner from "../components/Banner";
import GradientCard from "../components/GradientCard";
import Page from "../components/Page";
import AccountCard from "./AccountCard";
import ActivityCard from "./ActivityCard";
import HistoryCard from "./HistoryCard";
import OrdersCard from "./OrdersCard";
import { type Owner } from "./owner";
import ProfileCards from "./ProfileCards";
import ShareholderTasks from "./ShareholderTasks";

interface ShareholderPageProps {
    owner: Owner;
    portfolio: Portfolio;
    orders: Order[];
    history: List<Transaction>;
}

function cautionsAbout({ disputed, lockedUntil, enrolled, invitationExpiresAt }: Owner): string[] {
    const invitation = invitationExpiresAt
        ? `Their invitation works until ${formatEastern(invitationExpiresAt)}.`
        : "They hold no invitation that works.";
    return [
        disputed &&
            "They reported “This wasn’t me”. Their sales and payments are held until the report is cleared.",
        lockedUntil && `Their sign-in is locked until ${formatEastern(lockedUntil)}.`,
        !enrolled && `They have not set up online access. ${invitation}`,
    ].filter((caution) => typeof caution === "string");
}

export default function ShareholderPage({
    owner,
    portfolio,
    orders,
    history,
}: ShareholderPageProps): ReactElement {
    const accounts = portfolio.items;
    const cautions = cautionsAbout(owner);
    const side = (
        <ProfileCards owner={owner}>
            <ShareholderTasks owner={owner} accounts={accounts} />
        </ProfileCards>
    );

    return (
        <Page
            section="Shareholders"
            backTo="/shareholders"
            title={owner.name}
            lead={cautions.length > 0 && <Banner tone="amber">{cautions.join("\n")}</Banner>}
            side={side}
            isSideFirst
        >
            <GradientCard
                label="Total value"
                figure={formatDollars(portfolio.totalValue)}
                pill={portfolio.asOf ? `As of ${formatShortDay(portfolio.asOf)}` : undefined}
                note={
                    accounts.length > 0
                        ? formatCount(accounts.length, "account")
                        : "No accounts yet"
                }
            />
            {accounts.map((account) => (
                <AccountCard key={account.id} account={account} />
            ))}
            {orders.length > 0 && <OrdersCard orders={orders} />}
            {accounts.length > 0 && <HistoryCard history={history} />}
            <ActivityCard owner={owner} />
        </Page>
    );
}
