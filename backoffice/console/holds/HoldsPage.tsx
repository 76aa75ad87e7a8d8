import { ShieldCheck } from "lucide-react";
import { type ReactElement } from "react";
import { type Day } from "../../../rules/days";
import { formatCount, formatDollars, formatShortDay } from "../../../rules/format";
import { LIMITS } from "../../../rules/limits";
import { type Hold } from "../../../server/holds/findHolds";
import { capitalised, describeHoldReason } from "../../wording";
import Card from "../components/Card";
import Empty from "../components/Empty";
import Lines from "../components/Lines";
import Page from "../components/Page";
import Table from "../components/Table";
import Deadline from "./Deadline";

interface HoldsPageProps {
    holds: Hold[];
    today: Day;
}

export default function HoldsPage({ holds, today }: HoldsPageProps): ReactElement {
    return (
        <Page section="Fraud review" title="Held orders">
            <Card
                title={
                    holds.length > 0 ? `${formatCount(holds.length, "order")} to review` : undefined
                }
                note="The nearest deadline is first. A sale must be paid within seven days, unless it waits for a debit to clear."
            >
                <Table
                    items={holds.slice(0, LIMITS.rowsPerPage)}
                    whenEmpty={
                        <Empty
                            icon={ShieldCheck}
                            title="Nothing is held"
                            note="Orders over $50,000, and sales soon after a bank or address change, wait here."
                        />
                    }
                    columns={[
                        {
                            title: "Order",
                            kind: "prose",
                            cell: (hold) => (
                                <Lines
                                    href={`/holds/${hold.orderNo}`}
                                    first={`${capitalised(hold.type)} ${hold.fundName}`}
                                    second={`${hold.ownerName} · ${hold.orderNo}`}
                                />
                            ),
                        },
                        {
                            title: "Why it is held",
                            kind: "prose",
                            cell: (hold) => (
                                <Lines
                                    first={describeHoldReason(hold.holdReason)}
                                    second={hold.isBankRemoved && "Its bank has been removed"}
                                />
                            ),
                        },
                        { title: "Trade date", cell: (hold) => formatShortDay(hold.tradeDate) },
                        {
                            title: "Amount",
                            kind: "figure",
                            cell: (hold) => <strong>{formatDollars(hold.estimatedAmount)}</strong>,
                        },
                        {
                            title: "Deadline",
                            kind: "control",
                            cell: (hold) => <Deadline deadline={hold.deadline} today={today} />,
                        },
                    ]}
                />
            </Card>
        </Page>
    );
}
