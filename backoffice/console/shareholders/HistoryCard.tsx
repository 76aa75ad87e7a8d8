import { type ReactElement } from "react";
import { type List } from "../../../contract/common";
import { type Transaction } from "../../../contract/history";
import { formatDay, formatNav, formatShares, formatSignedDollars } from "../../../rules/format";
import Card from "../components/Card";
import Lines from "../components/Lines";
import Pager from "../components/Pager";
import Table from "../components/Table";

interface HistoryCardProps {
    history: List<Transaction>;
}

function nameOf({ title, correction, fundName, note }: Transaction): ReactElement {
    return (
        <Lines
            first={correction ? `${title} (${correction})` : title}
            second={note ? `${fundName} · ${note}` : fundName}
        />
    );
}

export default function HistoryCard({ history }: HistoryCardProps): ReactElement {
    return (
        <Card title="History" id="history">
            <Table
                items={history.items}
                whenEmpty={<p className="muted">No transactions yet.</p>}
                columns={[
                    { title: "Transaction", kind: "prose", cell: nameOf },
                    { title: "Date", cell: ({ date }) => formatDay(date) },
                    { title: "Shares", kind: "figure", cell: ({ shares }) => formatShares(shares) },
                    { title: "Price", kind: "figure", cell: ({ price }) => formatNav(price) },
                    {
                        title: "Amount",
                        kind: "total",
                        cell: ({ amount }) => formatSignedDollars(amount),
                    },
                ]}
            />
            <Pager next={history.next} anchor="#history" />
        </Card>
    );
}
