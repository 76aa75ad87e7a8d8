import { type ReactElement } from "react";
import { type StaffListing } from "../../../server/staff/members";
import Button from "../components/Button";
import Card from "../components/Card";
import Field from "../components/Field";
import Form from "../components/Form";
import Page from "../components/Page";
import ReasonField from "../components/ReasonField";
import RoleField from "./RoleField";
import Standing from "./Standing";

const ACCESS: [string, string][] = [
    ["on", "May sign in"],
    ["off", "Switched off"],
];

interface MemberPageProps {
    member: StaffListing;
}

export default function MemberPage({ member }: MemberPageProps): ReactElement {
    const isOff = member.standing === "off";
    const reset = (
        <Card
            title="Reset the login"
            note="Voids their password and authenticator, ends a lockout, and gives a new set-up link. You will see that link, so the two of you can no longer approve each other. “staff reset” on the command line avoids that."
        >
            <Form action="reset">
                <ReasonField />
                <Button look="caution">Reset</Button>
            </Form>
        </Card>
    );

    return (
        <Page section="Staff" backTo="/staff" title={member.name} side={!isOff && reset}>
            <Card
                title="Role and access"
                note={`Signs in as ${member.loginId}. A change takes hold at once.`}
                corner={<Standing member={member} />}
            >
                <Form action="change">
                    <RoleField initial={member.role} />
                    <Field
                        name="access"
                        label="Access"
                        initial={isOff ? "off" : "on"}
                        choices={ACCESS}
                    />
                    <ReasonField />
                    <div className="buttons">
                        <Button>Save changes</Button>
                    </div>
                </Form>
            </Card>
        </Page>
    );
}
