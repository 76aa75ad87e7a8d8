import { CalendarX, Undo2 } from "lucide-react";
import { type ReactElement } from "react";
import { formatCutoff, isBankDay } from "../../../rules/calendar";
import { type Day, yearOf } from "../../../rules/days";
import { formatDay, formatWeekday } from "../../../rules/format";
import { bankHolidays, earlyCloses, exchangeHolidays, isWeekend } from "../../../rules/holidays";
import { type Closure } from "../../../server/calendar/closures";
import Button from "../components/Button";
import Card from "../components/Card";
import Field from "../components/Field";
import Lines from "../components/Lines";
import Page from "../components/Page";
import Pill from "../components/Pill";
import ReasonField from "../components/ReasonField";
import Table from "../components/Table";
import Task from "../components/Task";

interface CalendarPageProps {
    year: number;
    closures: Closure[];
}

export default function CalendarPage({ year, closures }: CalendarPageProps): ReactElement {
    const declared = closures.filter(({ date }) => yearOf(date) === year);
    const reasonOn = new Map(declared.map(({ date, reason }) => [date, reason]));
    const unusual = new Set([
        ...exchangeHolidays(year),
        ...earlyCloses(year),
        ...bankHolidays(year),
        ...reasonOn.keys(),
    ]);
    const days = [...unusual].filter((day) => yearOf(day) === year && !isWeekend(day)).sort();

    function exchangeOn(day: Day): ReactElement | string {
        if (reasonOn.has(day)) return <Pill tone="amber">Closure</Pill>;
        if (exchangeHolidays(year).has(day)) return <Pill tone="indigo">Holiday</Pill>;
        return earlyCloses(year).has(day) ? `To ${formatCutoff(day)}` : "Open";
    }

    const side = (
        <>
            <Task
                action="declare"
                icon={CalendarX}
                title="Declare a closure"
                note="Moves that day’s orders"
                startsOpen
            >
                <Field
                    name="date"
                    label="Day"
                    type="date"
                    hint="Its open orders take the next business day, and their owners are told."
                />
                <ReasonField hint="Such as a storm or a day of mourning." />
                <Button look="caution">Declare the closure</Button>
            </Task>
            {declared.length > 0 && (
                <Task
                    action="remove"
                    icon={Undo2}
                    title="Take a closure back"
                    note="Until a later day is priced"
                >
                    <Field
                        name="date"
                        label="Closure"
                        choices={declared.map(({ date }) => [date, formatDay(date)])}
                    />
                    <ReasonField />
                    <Button>Open that day</Button>
                </Task>
            )}
        </>
    );

    return (
        <Page section="Business days" title="Calendar" side={side}>
            <Card
                title={`Unusual weekdays in ${year}`}
                note="Orders follow the New York Stock Exchange, and payments the Federal Reserve."
            >
                <nav className="chips" aria-label="Years">
                    {[year - 1, year, year + 1].map((each) => (
                        <a
                            key={each}
                            href={`/calendar?year=${each}`}
                            aria-current={each === year || undefined}
                        >
                            {each}
                        </a>
                    ))}
                </nav>
                <Table
                    isCompact
                    items={days}
                    columns={[
                        {
                            title: "Day",
                            kind: "prose",
                            cell: (day) => (
                                <Lines first={formatWeekday(day)} second={reasonOn.get(day)} />
                            ),
                        },
                        { title: "Exchange", kind: "figure", cell: exchangeOn },
                        {
                            title: "Banks",
                            kind: "figure",
                            cell: (day) =>
                                isBankDay(day) ? "Open" : <span className="muted">Closed</span>,
                        },
                    ]}
                />
            </Card>
        </Page>
    );
}
