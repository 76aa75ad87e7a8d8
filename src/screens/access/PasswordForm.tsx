import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import type { SignInChallenge } from "../../../contract/access";
import { MINUTE_MS } from "../../../rules/days";
import { IDLE_LIMIT_MS } from "../../../rules/signIn";
import { useWrite } from "../../api/useWrite";
import Button from "../../components/buttons/Button";
import Notice from "../../components/feedback/Notice";
import { enterMovesTo, enterSubmits } from "../../components/fields/enterKey";
import PasswordField from "../../components/fields/PasswordField";
import { required, useField } from "../../components/fields/useField";
import { deviceLabel } from "../../device/deviceLabel";
import { savedDeviceToken } from "../../session/deviceTrust";
import { useSession, useSessionStore } from "../../session/sessionContext";
import type { Ending } from "../../types";
import FormActions from "./FormActions";
import LoginIdField from "./LoginIdField";
import PhoneUnlock from "./PhoneUnlock";
import { useTypedLoginId } from "./typedLoginId";

const ENDINGS: Record<Ending, string> = {
    signedOut: "You’re signed out.",
    idle: `We signed you out after ${IDLE_LIMIT_MS / MINUTE_MS} minutes without activity.`,
    revoked: "Your sign-in has ended. Please sign in again.",
    reconnected: "You’re back online. Sign in to see today’s values.",
};

interface PasswordFormProps {
    onChallenge: (challenge: SignInChallenge) => void;
    onForgot: () => void;
}

export default function PasswordForm({ onChallenge, onForgot }: PasswordFormProps): ReactElement {
    const session = useSession();
    const { signIn } = useSessionStore();
    const [typedLoginId, keepLoginId] = useTypedLoginId();
    const values = { loginId: typedLoginId, password: "" };
    const form = useForm({ values });
    const loginId = useField(form.control, "loginId", required("Enter your user ID."));
    const password = useField(form.control, "password", required("Enter your password."));
    const login = useWrite(
        async (api, typed: typeof values) =>
            api.login({
                ...typed,
                deviceToken: await savedDeviceToken(typed.loginId),
                deviceLabel: deviceLabel(),
            }),
        {
            form,
            onSuccess: (reply, typed) => {
                if ("token" in reply) return signIn(reply);
                keepLoginId(typed.loginId);
                return onChallenge(reply);
            },
        },
    );
    const submit = form.handleSubmit(login.run);
    const hasMovedOn = form.formState.isSubmitted || typedLoginId !== "";
    const ending = session.status === "signedOut" && !hasMovedOn && session.ending;

    function handleForgot(): void {
        login.reset();
        form.resetField("password");
        keepLoginId(loginId.value);
        onForgot();
    }

    return (
        <>
            {ending && <Notice urgent>{ENDINGS[ending]}</Notice>}
            <LoginIdField {...loginId} {...enterMovesTo(form, "password")} />
            <PasswordField label="Password" {...password} {...enterSubmits(submit)} />
            <FormActions write={login} label="Sign in" onPress={submit}>
                <PhoneUnlock />
                <Button kind="link" label="Forgot password" onPress={handleForgot} />
            </FormActions>
        </>
    );
}
