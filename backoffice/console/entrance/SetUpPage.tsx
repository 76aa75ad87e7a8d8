import { type ReactElement } from "react";
import { SHORTEST_PASSWORD } from "../../../rules/passwords";
import { authenticatorUri } from "../../../server/staff/authenticator";
import { type SetUp } from "../../../server/staff/credentials";
import Button from "../components/Button";
import Doorway from "../components/Doorway";
import Field from "../components/Field";
import Form from "../components/Form";
import CodeField from "./CodeField";
import QrCode from "./QrCode";

interface SetUpPageProps {
    setUp: SetUp;
}

export default function SetUpPage({
    setUp: { name, loginId, secret },
}: SetUpPageProps): ReactElement {
    return (
        <Doorway title="Set up your login">
            <p className="muted">
                Welcome, {name}. Scan this with an authenticator app, or type the key into it.
            </p>
            <QrCode text={authenticatorUri(loginId, secret)} label="QR code of the key below" />
            <code>{secret.replace(/.{4}(?=.)/g, "$& ")}</code>
            <Form action="setUp">
                <Field
                    name="loginId"
                    label="Login"
                    initial={loginId}
                    autoComplete="username"
                    readOnly
                />
                <Field
                    name="password"
                    label="New password"
                    hint={`At least ${SHORTEST_PASSWORD} characters, with a letter and a digit.`}
                    type="password"
                    autoComplete="new-password"
                    defaultValue=""
                />
                <CodeField />
                <Button>Finish and sign in</Button>
            </Form>
        </Doorway>
    );
}
