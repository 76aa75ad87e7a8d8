import { ChartLine, History, Pencil } from "lucide-react";
import { type ReactElement } from "react";
import { type List } from "../../../contract/common";
import { type Fund } from "../../../contract/funds";
import {
    formatCount,
    formatDay,
    formatDollars,
    formatPercent,
    formatRoundDollars,
    formatShares,
    formatShortDay,
} from "../../../rules/format";
import { valueOf } from "../../../rules/money";
import { type DatedNav, type FundSize } from "../../../server/staff/fundRecords";
import Button from "../components/Button";
import Card from "../components/Card";
import Empty from "../components/Empty";
import Facts from "../components/Facts";
import Field from "../components/Field";
import GradientCard from "../components/GradientCard";
import Move from "../components/Move";
import Page from "../components/Page";
import Pager from "../components/Pager";
import Table from "../components/Table";
import Task from "../components/Task";
import { useMayAct } from "../http/visit";

interface FundPageProps {
    fund: Fund;
    size: FundSize;
    navs: List<DatedNav>;
    /** Given by a link from the daily close. */
    dayToCorrect?: string;
}

export default function FundPage({ fund, size, navs, dayToCorrect }: FundPageProps): ReactElement {
    const mayAct = useMayAct();
    const side = (
        <>
            <Card
                title="Terms"
                corner={
                    mayAct && (
                        <Button look="outline" icon={Pencil} href={`/funds/${fund.ticker}/edit`}>
                            Edit
                        </Button>
                    )
                }
            >
                <Facts
                    facts={{
                        Ticker: fund.ticker,
                        Status: fund.status === "open" ? "Open" : "Closed to purchases",
                        Category: fund.category,
                        "First purchase": formatRoundDollars(fund.minInitial),
                        "Later purchases": formatRoundDollars(fund.minSubsequent),
                        "Expense ratio": fund.expenseRatio && formatPercent(fund.expenseRatio, 2),
                    }}
                />
                {fund.objective && <p className="muted">{fund.objective}</p>}
            </Card>
            {fund.nav && (
                <Task
                    action="previewCorrection"
                    icon={History}
                    title="Correct a NAV"
                    note="Restates all that it priced"
                    startsOpen={dayToCorrect ? true : undefined}
                >
                    <Field
                        name="day"
                        label="Day"
                        type="date"
                        initial={dayToCorrect ?? fund.navDate}
                    />
                    <Field name="nav" label="The right NAV" inputMode="decimal" />
                    <Button>Preview the correction</Button>
                </Task>
            )}
        </>
    );

    return (
        <Page section="Funds and NAVs" backTo="/funds" title={fund.name} side={side}>
            <GradientCard
                label="Shareholders hold"
                figure={formatDollars(valueOf(size.shares, fund.nav ?? 0))}
                pill={fund.navDate ? `As of ${formatShortDay(fund.navDate)}` : undefined}
                note={`${formatShares(size.shares)} shares in ${formatCount(size.accounts, "account")}`}
            />
            <Card title="NAVs">
                <Table
                    isCompact
                    items={navs.items}
                    whenEmpty={
                        <Empty
                            icon={ChartLine}
                            title="No NAV yet"
                            note="Enter the first in the daily close, or load its history from a file."
                        >
                            {mayAct && <Button href="/close/navs">Load a file</Button>}
                        </Empty>
                    }
                    columns={[
                        { title: "Day", cell: ({ date }) => formatDay(date) },
                        { title: "NAV", kind: "figure", cell: ({ nav }) => <strong>{nav}</strong> },
                        {
                            title: "Move",
                            kind: "figure",
                            cell: ({ previousNav, nav }) => (
                                <Move before={previousNav} after={nav} />
                            ),
                        },
                    ]}
                />
                <Pager next={navs.next} />
            </Card>
        </Page>
    );
}
