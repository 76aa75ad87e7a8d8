import { Search, ShieldAlert, UserPlus, Users } from "lucide-react";
import { type ReactElement } from "react";
import { formatPhone } from "../../../rules/contact";
import { formatCount, masked } from "../../../rules/format";
import { type StaffItem } from "../../../server/payments/staffItems";
import { type FoundShareholder, MOST_FOUND } from "../../../server/shareholders/search";
import Button from "../components/Button";
import Card from "../components/Card";
import Empty from "../components/Empty";
import Field from "../components/Field";
import Lines from "../components/Lines";
import Page from "../components/Page";
import Pill from "../components/Pill";
import Row from "../components/Row";
import Table from "../components/Table";
import { useMayAct } from "../http/visit";

interface SearchPageProps {
    words: string;
    found: FoundShareholder[];
    /** Open “This wasn’t me” reports. */
    reports: StaffItem[];
}

function standingOf({ disputed, loginId }: FoundShareholder): ReactElement | null {
    if (disputed) return <Pill tone="amber">Report open</Pill>;
    return loginId ? null : <Pill tone="plain">Not online</Pill>;
}

export default function SearchPage({ words, found, reports }: SearchPageProps): ReactElement {
    const mayAct = useMayAct();
    const count = formatCount(found.length, "shareholder");
    const nobody = words
        ? {
              title: "No shareholder matches",
              note: "Try the start of a name, or a whole number or address.",
          }
        : {
              title: "No shareholders yet",
              note: "Add one here, or import them from the command line.",
          };

    return (
        <Page section="People and accounts" title="Shareholders">
            <Card>
                <form className="inline" role="search">
                    <Field
                        name="words"
                        type="search"
                        label="Name, user ID, e-mail, phone, account or order"
                        initial={words}
                    />
                    <Button icon={Search}>Search</Button>
                </form>
            </Card>
            {reports.map(({ id, userId, ownerName, detail }) => (
                <a key={id} className="card" href={`/shareholders/${userId}`}>
                    <Row icon={ShieldAlert} tone="amber" title={ownerName} note={detail} />
                </a>
            ))}
            <Card
                title={found.length < MOST_FOUND ? count : `The first ${count}`}
                corner={
                    mayAct && (
                        <Button look="outline" icon={UserPlus} href="/shareholders/new">
                            Add someone
                        </Button>
                    )
                }
            >
                <Table
                    items={found}
                    whenEmpty={<Empty icon={Users} {...nobody} />}
                    columns={[
                        {
                            title: "Name",
                            kind: "prose",
                            cell: (each) => (
                                <Lines
                                    href={`/shareholders/${each.id}`}
                                    first={each.name}
                                    second={`${each.city}, ${each.state}`}
                                />
                            ),
                        },
                        {
                            title: "Contact",
                            kind: "prose",
                            cell: ({ email, mobile }) => (
                                <Lines first={email} second={mobile && formatPhone(mobile)} />
                            ),
                        },
                        {
                            title: "User ID",
                            kind: "prose",
                            cell: ({ loginId, taxIdLast4 }) => (
                                <Lines first={loginId} second={`Tax ID ${masked(taxIdLast4)}`} />
                            ),
                        },
                        { title: "Status", kind: "control", cell: standingOf },
                    ]}
                />
            </Card>
        </Page>
    );
}
