import { ChevronLeft, ChevronRight, ShieldCheck } from "lucide-react";
import { type ReactElement } from "react";
import { type Day } from "../../../rules/days";
import { formatLongWeekday, formatWeekday } from "../../../rules/format";
import { type Hold } from "../../../server/holds/findHolds";
import { type Run } from "../../../server/staff/runs";
import Button from "../components/Button";
import Card from "../components/Card";
import Page from "../components/Page";
import Row from "../components/Row";
import HoldCard from "../holds/HoldCard";
import { type CloseDay } from "./closeDay";
import LateOrders from "./LateOrders";
import NavCard from "./NavCard";
import RecentRuns from "./RecentRuns";
import Steps from "./Steps";

const HOLDS_SHOWN = 3;

interface ClosePageProps {
    closeDay: CloseDay;
    today: Day;
    holds: Hold[];
    runs: Run[];
    paymentsToSend: number;
    proofFaults: number;
}

export default function ClosePage({
    closeDay,
    today,
    holds,
    runs,
    paymentsToSend,
    proofFaults,
}: ClosePageProps): ReactElement {
    const { day, previousDay, nextDay } = closeDay;
    const side = (
        <>
            <h2>Held orders</h2>
            {holds.slice(0, HOLDS_SHOWN).map((hold) => (
                <HoldCard key={hold.orderNo} hold={hold} today={today} />
            ))}
            {holds.length > HOLDS_SHOWN && (
                <Button look="outline" href="/holds">
                    See all held orders
                </Button>
            )}
            {holds.length === 0 && (
                <Card>
                    <Row icon={ShieldCheck} title="Nothing is held" note="No order needs a look." />
                </Card>
            )}
            <RecentRuns runs={runs} />
        </>
    );

    return (
        <Page
            section="Daily close"
            title={formatLongWeekday(day)}
            lead={
                closeDay.funds.length > 0 && (
                    <Steps
                        closeDay={closeDay}
                        paymentsToSend={paymentsToSend}
                        proofFaults={proofFaults}
                    />
                )
            }
            side={side}
        >
            <LateOrders count={closeDay.lateOrders} />
            <NavCard closeDay={closeDay} paymentsToSend={paymentsToSend} />
            <nav className="chips spread" aria-label="Other days">
                <a href={`/close?day=${previousDay}`}>
                    <ChevronLeft /> {formatWeekday(previousDay)}
                </a>
                {nextDay && (
                    <a href={`/close?day=${nextDay}`}>
                        {formatWeekday(nextDay)} <ChevronRight />
                    </a>
                )}
            </nav>
        </Page>
    );
}
