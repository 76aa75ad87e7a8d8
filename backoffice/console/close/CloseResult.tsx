import { type ReactElement } from "react";
import { type Day } from "../../../rules/days";
import { formatDay, formatDollars, formatShortDay, formatWeekday } from "../../../rules/format";
import { sum } from "../../../rules/money";
import { type CloseSummary } from "../../../server/close/closeDays";
import { type FundDay } from "../../../server/staff/fundDays";
import Banner from "../components/Banner";
import Button from "../components/Button";
import Card from "../components/Card";
import Figures from "../components/Figures";
import Form from "../components/Form";
import Table from "../components/Table";
import { useMayAct } from "../http/visit";
import MissingNavs from "./MissingNavs";
import NavTable from "./NavTable";

interface CloseResultProps {
    through: Day;
    isPreview: boolean;
    close: CloseSummary;
    funds: FundDay[];
}

export default function CloseResult({
    through,
    isPreview,
    close,
    funds,
}: CloseResultProps): ReactElement {
    const mayAct = useMayAct();
    const { days, waiting, lastClosed } = close;
    const lastDay = formatShortDay(through);

    return (
        <>
            <Card
                title={isPreview ? "What the close would do" : "What the close did"}
                note={isPreview && "Nothing has been changed yet."}
            >
                <Figures
                    figures={[
                        {
                            label: "Orders settled",
                            value: sum(days.map((day) => day.ordersSettled)).toNumber(),
                        },
                        {
                            label: "Dividends paid",
                            value: sum(days.map((day) => day.dividendsPaid)).toNumber(),
                        },
                        {
                            label: `Buy orders for ${lastDay}`,
                            value: formatDollars(sum(funds.map((fund) => fund.moneyIn))),
                            tone: "indigo",
                        },
                        {
                            label: `Sell orders for ${lastDay}`,
                            value: formatDollars(sum(funds.map((fund) => fund.moneyOut))),
                            tone: "amber",
                        },
                    ]}
                />
                <MissingNavs missing={waiting} />
                {!isPreview && lastClosed && waiting.length === 0 && (
                    <Banner tone="gain">
                        Closed and balanced through {formatDay(lastClosed)}.
                    </Banner>
                )}
                {mayAct && (
                    <Form action="close">
                        <div className="buttons">
                            <Button
                                look="outline"
                                href={isPreview ? `/close?day=${through}` : "/close"}
                            >
                                Back to the day
                            </Button>
                            {isPreview ? (
                                <Button>Run the close</Button>
                            ) : (
                                <Button href="/bank-files">Go to the bank file</Button>
                            )}
                        </div>
                    </Form>
                )}
            </Card>
            {days.some(({ day }) => day !== through) && (
                <Card title="By day">
                    <Table
                        items={days}
                        columns={[
                            { title: "Day", cell: ({ day }) => formatWeekday(day) },
                            {
                                title: "Orders settled",
                                kind: "figure",
                                cell: (day) => day.ordersSettled.toLocaleString("en-US"),
                            },
                            {
                                title: "Dividends paid",
                                kind: "figure",
                                cell: (day) => day.dividendsPaid.toLocaleString("en-US"),
                            },
                        ]}
                    />
                </Card>
            )}
            <Card title={`By fund on ${lastDay}`}>
                <NavTable day={through} funds={funds} isPastCutoff />
            </Card>
        </>
    );
}
