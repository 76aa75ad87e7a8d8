import { type ReactElement } from "react";
import Field from "../components/Field";

export default function CodeField(): ReactElement {
    return (
        <Field
            name="code"
            label="Authenticator code"
            hint="The six digits that your authenticator app shows now."
            inputMode="numeric"
            autoComplete="one-time-code"
            defaultValue=""
        />
    );
}
