import { ChartLine, Plus } from "lucide-react";
import { type ReactElement } from "react";
import { type Fund } from "../../../contract/funds";
import { formatCount, formatDay, formatRoundDollars } from "../../../rules/format";
import Button from "../components/Button";
import Card from "../components/Card";
import Empty from "../components/Empty";
import Lines from "../components/Lines";
import Move from "../components/Move";
import Page from "../components/Page";
import Pill from "../components/Pill";
import Table from "../components/Table";
import { useMayAct } from "../http/visit";

interface FundsPageProps {
    funds: (Fund & { previousNav?: string | null })[];
}

export default function FundsPage({ funds }: FundsPageProps): ReactElement {
    const mayAct = useMayAct();
    return (
        <Page section="The fund family" title="Funds and NAVs">
            <Card
                title={formatCount(funds.length, "fund")}
                corner={
                    mayAct && (
                        <Button look="outline" icon={Plus} href="/funds/new">
                            Add a fund
                        </Button>
                    )
                }
            >
                <Table
                    items={funds}
                    whenEmpty={
                        <Empty
                            icon={ChartLine}
                            title="No funds yet"
                            note="Shareholders can buy a fund once it is added and has a NAV."
                        />
                    }
                    columns={[
                        {
                            title: "Fund",
                            kind: "prose",
                            cell: ({ name, ticker, category }) => (
                                <Lines
                                    href={`/funds/${ticker}`}
                                    first={name}
                                    second={category ? `${ticker} · ${category}` : ticker}
                                />
                            ),
                        },
                        {
                            title: "NAV",
                            kind: "figure",
                            cell: ({ nav }) => <strong>{nav ?? "None yet"}</strong>,
                        },
                        {
                            title: "Move",
                            kind: "figure",
                            cell: ({ previousNav, nav }) => (
                                <Move before={previousNav} after={nav} />
                            ),
                        },
                        {
                            title: "As of",
                            kind: "figure",
                            cell: ({ navDate }) => navDate && formatDay(navDate),
                        },
                        {
                            title: "First buy",
                            kind: "figure",
                            cell: (fund) => formatRoundDollars(fund.minInitial),
                        },
                        {
                            title: "Later buys",
                            kind: "figure",
                            cell: (fund) => formatRoundDollars(fund.minSubsequent),
                        },
                        {
                            title: "Status",
                            kind: "control",
                            cell: ({ status }) => (
                                <Pill tone={status === "open" ? "gain" : "plain"}>{status}</Pill>
                            ),
                        },
                    ]}
                />
            </Card>
        </Page>
    );
}
