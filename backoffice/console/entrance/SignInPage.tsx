import { type ReactElement } from "react";
import Banner from "../components/Banner";
import Button from "../components/Button";
import Doorway from "../components/Doorway";
import Field from "../components/Field";
import Form from "../components/Form";
import { useVisit } from "../http/visit";
import CodeField from "./CodeField";

export default function SignInPage(): ReactElement {
    const { input, refusal } = useVisit();
    return (
        <Doorway title="Staff sign in">
            {input.unsaved && !refusal && (
                <Banner tone="amber">Your sign-in had ended, so that form changed nothing.</Banner>
            )}
            <Form action="signIn">
                <Field
                    name="loginId"
                    label="Login"
                    autoComplete="username"
                    autoCapitalize="none"
                    autoFocus
                />
                <Field
                    name="password"
                    label="Password"
                    type="password"
                    autoComplete="current-password"
                    defaultValue=""
                />
                <CodeField />
                <Button>Sign in</Button>
            </Form>
            <small>Lost your password or your phone? An administrator can reset your login.</small>
        </Doorway>
    );
}
