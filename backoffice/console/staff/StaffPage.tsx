import { type ReactElement } from "react";
import { formatCount } from "../../../rules/format";
import { type StaffListing } from "../../../server/staff/members";
import { ROLE_NAMES } from "../../../server/staff/roles";
import Button from "../components/Button";
import Card from "../components/Card";
import Field from "../components/Field";
import Form from "../components/Form";
import Lines from "../components/Lines";
import Moment from "../components/Moment";
import Page from "../components/Page";
import Table from "../components/Table";
import RoleField from "./RoleField";
import Standing from "./Standing";

interface StaffPageProps {
    members: StaffListing[];
}

export default function StaffPage({ members }: StaffPageProps): ReactElement {
    function linkMakerOf({ linkHolders: [makerId] }: StaffListing): string {
        return members.find(({ id }) => id === makerId)?.name ?? "Command line";
    }

    const newLogin = (
        <Card title="Add someone" note="You get a link for them to set up their login.">
            <Form action="add">
                <Field name="name" label="Full name" />
                <Field name="loginId" label="Login" autoCapitalize="none" />
                <RoleField initial="viewer" />
                <Button>Add to the staff</Button>
            </Form>
        </Card>
    );

    return (
        <Page section="Who may sign in" title="Staff" side={newLogin}>
            <Card
                title={formatCount(members.length, "login")}
                note="For approvals, an administrator and every login that they set up count as one person. A login set up by command stands alone."
            >
                <Table
                    items={members}
                    columns={[
                        {
                            title: "Name",
                            kind: "prose",
                            cell: ({ id, name, loginId }) => (
                                <Lines href={`/staff/${id}`} first={name} second={loginId} />
                            ),
                        },
                        { title: "Role", cell: ({ role }) => ROLE_NAMES[role] },
                        { title: "Set up by", kind: "prose", cell: linkMakerOf },
                        {
                            title: "Last sign-in",
                            cell: ({ signedInAt }) =>
                                signedInAt ? <Moment at={signedInAt} /> : "Never",
                        },
                        {
                            title: "Status",
                            kind: "control",
                            cell: (member) => <Standing member={member} />,
                        },
                    ]}
                />
            </Card>
        </Page>
    );
}
