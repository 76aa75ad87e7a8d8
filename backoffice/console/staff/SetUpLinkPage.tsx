import { type ReactElement } from "react";
import Banner from "../components/Banner";
import Button from "../components/Button";
import Card from "../components/Card";
import Page from "../components/Page";

interface SetUpLinkPageProps {
    name: string;
    link: string;
}

export default function SetUpLinkPage({ name, link }: SetUpLinkPageProps): ReactElement {
    return (
        <Page section="Staff" backTo="/staff" title={name}>
            <Card
                title="Their set-up link"
                note="With it they choose a password and an authenticator. It works once, within a day."
            >
                <code>{link}</code>
                <Banner tone="amber">
                    Copy it now, since it is not shown again. Whoever opens it gets the login, so
                    hand it over yourself.
                </Banner>
                <div className="buttons">
                    <Button href="/staff">Done</Button>
                </div>
            </Card>
        </Page>
    );
}
