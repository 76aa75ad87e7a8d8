import { Scale, Search, X } from "lucide-react";
import { type ReactElement } from "react";
import { type List } from "../../../contract/common";
import { type TrailEntry, TRAILS, type TrailSearch } from "../../../server/staff/auditTrail";
import { capitalised } from "../../wording";
import Button from "../components/Button";
import Card from "../components/Card";
import Empty from "../components/Empty";
import Field from "../components/Field";
import Lines from "../components/Lines";
import Moment from "../components/Moment";
import Page from "../components/Page";
import Pager from "../components/Pager";
import Table from "../components/Table";
import { addressOf } from "../http/addressOf";

const TRAIL_NAMES = { staff: "Staff actions", shareholders: "Account events" };

interface AuditPageProps {
    search: Omit<TrailSearch, "cursor">;
    /** The shareholder whom the search is narrowed to. */
    ownerName?: string;
    entries: List<TrailEntry>;
}

function ownerLink({ userId, ownerName }: TrailEntry): ReactElement | null {
    return userId ? <Lines href={`/shareholders/${userId}`} first={ownerName} /> : null;
}

export default function AuditPage({ search, ownerName, entries }: AuditPageProps): ReactElement {
    const isStaff = search.trail === "staff";
    return (
        <Page section="Who, what and why" title="Audit trail">
            <Card>
                <nav className="chips" aria-label="Trails">
                    {TRAILS.map((trail) => (
                        <a
                            key={trail}
                            href={addressOf("/audit", { ...search, trail })}
                            aria-current={trail === search.trail || undefined}
                        >
                            {TRAIL_NAMES[trail]}
                        </a>
                    ))}
                    {ownerName && (
                        <a href={addressOf("/audit", { ...search, userId: undefined })}>
                            Only {ownerName} <X role="img" aria-label="Show everyone" />
                        </a>
                    )}
                </nav>
                <form className="inline" role="search">
                    <Field
                        name="words"
                        type="search"
                        label="Words, names or numbers"
                        initial={search.words}
                    />
                    <Field name="from" type="date" label="From" initial={search.from} />
                    <Field name="to" type="date" label="To" initial={search.to} />
                    <input type="hidden" name="trail" value={search.trail} />
                    {search.userId && <input type="hidden" name="userId" value={search.userId} />}
                    <Button icon={Search}>Search</Button>
                </form>
            </Card>
            <Card>
                <Table
                    items={entries.items}
                    whenEmpty={
                        <Empty
                            icon={Scale}
                            title="No entry matches"
                            note="Try fewer words, a wider range of dates, or the other trail."
                        />
                    }
                    columns={[
                        {
                            title: "What happened",
                            kind: "prose",
                            cell: ({ detail, reason }) => (
                                <Lines
                                    first={<span className="sentence">{detail}</span>}
                                    second={reason}
                                />
                            ),
                        },
                        {
                            title: isStaff ? "By" : "Kind",
                            cell: ({ source, approver }) => (
                                <Lines
                                    first={isStaff ? source : capitalised(source)}
                                    second={approver && `Approved by ${approver}`}
                                />
                            ),
                        },
                        { title: "When", cell: ({ createdAt }) => <Moment at={createdAt} /> },
                        { title: "Shareholder", kind: "prose", cell: ownerLink },
                    ]}
                />
                <Pager next={entries.next} keep={search} />
            </Card>
        </Page>
    );
}
