import { Plus, Sprout, Undo2 } from "lucide-react";
import { type ReactElement } from "react";
import { type List } from "../../../contract/common";
import { formatDay } from "../../../rules/format";
import { type Distribution } from "../../../server/funds/distributions";
import { capitalised } from "../../wording";
import Button from "../components/Button";
import Card from "../components/Card";
import Empty from "../components/Empty";
import Field from "../components/Field";
import Page from "../components/Page";
import Pager from "../components/Pager";
import ReasonField from "../components/ReasonField";
import Table from "../components/Table";
import Task from "../components/Task";
import { useMayAct } from "../http/visit";
import { TERM_COLUMNS } from "./termColumns";

export const SHOWINGS = ["declared", "paid"] as const;

interface DistributionsPageProps {
    show: (typeof SHOWINGS)[number];
    page: List<Distribution>;
    unpaid: Distribution[];
}

export default function DistributionsPage({
    show,
    page,
    unpaid,
}: DistributionsPageProps): ReactElement {
    const mayAct = useMayAct();
    return (
        <Page section="Dividends and capital gains" title="Distributions">
            <Card
                title="Dollars a share"
                note="Each is paid by the close of its ex-date."
                corner={
                    mayAct && (
                        <Button look="outline" icon={Plus} href="/distributions/new">
                            Declare
                        </Button>
                    )
                }
            >
                <nav className="chips" aria-label="Which distributions">
                    {SHOWINGS.map((each) => (
                        <a
                            key={each}
                            href={`/distributions?show=${each}`}
                            aria-current={each === show || undefined}
                        >
                            {capitalised(each)}
                        </a>
                    ))}
                </nav>
                <Table
                    items={page.items}
                    whenEmpty={
                        <Empty
                            icon={Sprout}
                            title={`No ${show} distributions`}
                            note="Declare one by hand, or load them from a file."
                        />
                    }
                    columns={TERM_COLUMNS}
                />
                <Pager next={page.next} keep={{ show }} />
            </Card>
            {show === "declared" && unpaid.length > 0 && (
                <Task
                    action="withdraw"
                    icon={Undo2}
                    title="Withdraw a distribution"
                    note="Until anyone has been paid it"
                >
                    <Field
                        name="id"
                        label="Distribution"
                        blank="Choose a distribution"
                        choices={unpaid.map(({ id, fundName, exDate }) => [
                            id,
                            `${fundName}, ${formatDay(exDate)}`,
                        ])}
                    />
                    <ReasonField />
                    <div className="buttons">
                        <Button look="caution">Withdraw</Button>
                    </div>
                </Task>
            )}
        </Page>
    );
}
