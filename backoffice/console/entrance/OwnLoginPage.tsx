import { LogOut, type LucideIcon, Monitor, Moon, Sun } from "lucide-react";
import { type ReactElement } from "react";
import { MINUTE_MS } from "../../../rules/days";
import { IDLE_LIMIT_MS } from "../../../rules/signIn";
import { ROLE_NAMES, type StaffMember } from "../../../server/staff/roles";
import Button from "../components/Button";
import Card from "../components/Card";
import Facts from "../components/Facts";
import Form from "../components/Form";
import Page from "../components/Page";
import { type Appearance, useVisit } from "../http/visit";

const TILES: { choice: Appearance; label: string; Icon: LucideIcon }[] = [
    { choice: "light", label: "Light", Icon: Sun },
    { choice: "dark", label: "Dark", Icon: Moon },
    { choice: "system", label: "System", Icon: Monitor },
];

interface OwnLoginPageProps {
    staff: StaffMember;
}

export default function OwnLoginPage({ staff }: OwnLoginPageProps): ReactElement {
    const { appearance } = useVisit();
    const themes = (
        <Card title="Appearance" note="Kept in this browser.">
            <Form action="appearance">
                <div className="choice-tiles">
                    {TILES.map(({ choice, label, Icon }) => (
                        <button
                            key={choice}
                            name="choice"
                            value={choice}
                            aria-pressed={choice === appearance}
                        >
                            <Icon />
                            {label}
                        </button>
                    ))}
                </div>
            </Form>
        </Card>
    );

    return (
        <Page section="Your login" title={staff.name} side={themes}>
            <Card
                title="Signed in"
                note={`You are signed out after ${IDLE_LIMIT_MS / MINUTE_MS} minutes without opening a page.`}
            >
                <Facts facts={{ Login: staff.loginId, Role: ROLE_NAMES[staff.role] }} />
                <Form action="signOut">
                    <div className="buttons">
                        <Button icon={LogOut}>Sign out</Button>
                    </div>
                </Form>
            </Card>
        </Page>
    );
}
