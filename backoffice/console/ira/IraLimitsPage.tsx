import { Umbrella } from "lucide-react";
import { type ReactElement } from "react";
import { formatRoundDollars } from "../../../rules/format";
import { type IraLimit } from "../../../rules/ira";
import { sum } from "../../../rules/money";
import Banner from "../components/Banner";
import Button from "../components/Button";
import Card from "../components/Card";
import Field from "../components/Field";
import Page from "../components/Page";
import ReasonField from "../components/ReasonField";
import Table from "../components/Table";
import Task from "../components/Task";

interface IraLimitsPageProps {
    /** Newest first. */
    limits: IraLimit[];
    thisYear: number;
}

export default function IraLimitsPage({ limits, thisYear }: IraLimitsPageProps): ReactElement {
    const latestYear = limits[0]?.year ?? thisYear - 1;
    const side = (
        <Task
            action="set"
            icon={Umbrella}
            title="Set a year’s limits"
            note="Announced each fall"
            startsOpen
        >
            <Field
                name="year"
                label="Tax year"
                inputMode="numeric"
                initial={String(latestYear + 1)}
            />
            <Field name="contribution" label="Limit under age 50 ($)" inputMode="decimal" />
            <Field name="catchUp" label="Catch-up from age 50 ($)" inputMode="decimal" />
            <ReasonField hint="Such as the number of the IRS notice." />
            <Button>Save limits</Button>
        </Task>
    );

    return (
        <Page section="Contributions" title="IRA limits" side={side}>
            <Card
                title="A person’s limit, by tax year"
                note="The latest year stands in for any that is missing."
            >
                {latestYear < thisYear && (
                    <Banner tone="amber">
                        {thisYear} has no limits yet, so those of {latestYear} apply.
                    </Banner>
                )}
                <Table
                    isCompact
                    items={limits}
                    columns={[
                        { title: "Year", cell: ({ year }) => <strong>{year}</strong> },
                        {
                            title: "Under 50",
                            kind: "figure",
                            cell: ({ contribution }) => formatRoundDollars(contribution),
                        },
                        {
                            title: "Catch-up",
                            kind: "figure",
                            cell: ({ catchUp }) => formatRoundDollars(catchUp),
                        },
                        {
                            title: "From 50",
                            kind: "figure",
                            cell: ({ contribution, catchUp }) =>
                                formatRoundDollars(sum([contribution, catchUp])),
                        },
                    ]}
                />
            </Card>
        </Page>
    );
}
