import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import type { ForgotRequest } from "../../../contract/access";
import { checkPassword } from "../../../rules/passwords";
import { checkCode, CODE_DIGITS } from "../../../rules/signIn";
import { useWrite } from "../../api/useWrite";
import Button from "../../components/buttons/Button";
import CodeField from "../../components/fields/CodeField";
import { enterMovesTo, enterSubmits } from "../../components/fields/enterKey";
import { useField } from "../../components/fields/useField";
import Stack from "../../components/layout/Stack";
import { useToast } from "../../components/overlays/toastContext";
import WriteError from "../../components/status/WriteError";
import AppText from "../../components/text/AppText";
import { useAndroidBack } from "../../navigation/useAndroidBack";
import { dropRevokedUnlock } from "../../session/savedSession";
import AccessPage from "./AccessPage";
import NewPasswordField from "./NewPasswordField";
import ResendCode from "./ResendCode";

const BLANK = { code: "", newPassword: "" };

interface ResetPasswordPageProps {
    request: ForgotRequest;
    challengeId: string;
    onBack: () => void;
    onReset: () => void;
}

export default function ResetPasswordPage({
    request: { loginId, channel },
    challengeId,
    onBack,
    onReset,
}: ResetPasswordPageProps): ReactElement {
    const toast = useToast();
    const form = useForm({ defaultValues: BLANK });
    const code = useField(form.control, "code", checkCode);
    const newPassword = useField(form.control, "newPassword", (text) =>
        checkPassword(text, loginId),
    );
    const reset = useWrite(
        (api, typed: typeof BLANK) => api.resetPassword({ challengeId, ...typed }),
        { form, onSuccess: finish },
    );
    const submit = form.handleSubmit(reset.run);
    useAndroidBack(onBack);

    async function finish(): Promise<void> {
        await dropRevokedUnlock();
        toast("Password changed. Sign in with your new one.");
        onReset();
    }

    return (
        <AccessPage
            title="Set a new password"
            subtitle="It will sign you out everywhere"
            onBack={onBack}
        >
            <AppText>
                If those details match ours, we sent a {CODE_DIGITS}-digit code to your{" "}
                {channel === "sms" ? "mobile number" : "e-mail address"}.
            </AppText>
            <CodeField
                label="Code"
                autoFocus
                onComplete={() => form.setFocus("newPassword")}
                {...code}
                {...enterMovesTo(form, "newPassword")}
            />
            <NewPasswordField
                label="New password"
                loginId={loginId}
                {...newPassword}
                {...enterSubmits(submit)}
            />
            <WriteError write={reset} />
            <Stack gap="s">
                <Button label="Save password" busy={reset.isBusy} onPress={submit} />
                <ResendCode challengeId={challengeId} />
            </Stack>
        </AccessPage>
    );
}
