import Big from "big.js";
import { type ReactElement } from "react";
import { type Day } from "../../../rules/days";
import { formatCount, formatShortDay, formatSignedDollars } from "../../../rules/format";
import Field from "../components/Field";
import Lines from "../components/Lines";
import Move from "../components/Move";
import Pill from "../components/Pill";
import Table from "../components/Table";
import { type PricedFund } from "./closeDay";

/** Followed by a ticker, it names the field for that fund's NAV. */
export const NAV_FIELD = "nav:";

interface NavTableProps {
    day: Day;
    funds: PricedFund[];
    isPastCutoff: boolean;
    /** Gives a field to each fund that has no NAV. */
    isEditable?: boolean;
}

function describeTrading({ ticker, orders, moneyIn, moneyOut }: PricedFund): ReactElement {
    const netFlow = new Big(moneyIn).minus(moneyOut).round();
    return (
        <>
            {ticker}
            {orders > 0 && ` · ${formatCount(orders, "order")}`}
            {!netFlow.eq(0) && (
                <>
                    {" · "}
                    <span className="unbroken">
                        {formatSignedDollars(netFlow).replace(".00", "")} net
                    </span>
                </>
            )}
        </>
    );
}

export default function NavTable({
    day,
    funds,
    isPastCutoff,
    isEditable,
}: NavTableProps): ReactElement {
    function navOf({ ticker, name, nav, askedNav }: PricedFund): ReactElement {
        const shown = nav ?? askedNav;
        if (nav || !isEditable) return <strong>{shown ?? "–"}</strong>;
        return (
            <Field
                name={NAV_FIELD + ticker}
                label={`NAV of ${name}`}
                hideLabel
                initial={shown}
                inputMode="decimal"
            />
        );
    }

    function standingOf({ nav, askedNav }: PricedFund): ReactElement | null {
        if (nav) return <Pill tone="gain">Accepted</Pill>;
        if (askedNav) return <Pill tone="amber">Check</Pill>;
        return isPastCutoff ? <Pill tone="plain">Missing</Pill> : null;
    }

    return (
        <Table
            items={funds}
            columns={[
                {
                    title: "Fund",
                    kind: "prose",
                    cell: (fund) => (
                        <Lines
                            first={fund.name}
                            second={describeTrading(fund)}
                            href={fund.nav ? `/funds/${fund.ticker}?day=${day}` : undefined}
                        />
                    ),
                },
                { title: "Last NAV", kind: "figure", cell: (fund) => fund.previousNav },
                { title: formatShortDay(day), kind: "figure", cell: navOf },
                {
                    title: "Move",
                    kind: "figure",
                    cell: (fund) => (
                        <Move before={fund.previousNav} after={fund.nav ?? fund.askedNav} />
                    ),
                },
                { title: "Status", kind: "control", cell: standingOf },
            ]}
        />
    );
}
