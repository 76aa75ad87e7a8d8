import type { ReactElement } from "react";
import type { ForgotRequest } from "../../../contract/access";
import { checkCode, CODE_DIGITS } from "../../../rules/signIn";
import CodeField from "../../components/fields/CodeField";
import { useToast } from "../../components/overlays/toastContext";
import AppText from "../../components/text/AppText";
import { useAndroidBack } from "../../navigation/useAndroidBack";
import AccessPage from "./AccessPage";
import FormActions from "./FormActions";
import NewPasswordField from "./NewPasswordField";
import ResendCode from "./ResendCode";
import SupportLine from "./SupportLine";
import { useNewPassword } from "./useNewPassword";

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
    const { proof, newPassword, focus, save } = useNewPassword({
        loginId,
        checkProof: checkCode,
        send: (api, { proof: code, ...typed }) =>
            api.resetPassword({ challengeId, code, ...typed }),
        onSaved: () => {
            toast("Password changed. Sign in with your new one.");
            onReset();
        },
    });
    useAndroidBack(onBack);

    return (
        <AccessPage
            title="Set a new password"
            subtitle="It will sign you out everywhere"
            onBack={onBack}
            footer={<SupportLine question="Details right, but no code?" />}
        >
            <AppText>
                If those details match ours, we sent a {CODE_DIGITS}-digit code to your{" "}
                {channel === "sms" ? "mobile number" : "e-mail address"}.
            </AppText>
            <CodeField label="Code" autoFocus onComplete={() => focus("newPassword")} {...proof} />
            <NewPasswordField {...newPassword} />
            <FormActions {...save}>
                <ResendCode challengeId={challengeId} onResent={() => focus("proof")} />
            </FormActions>
        </AccessPage>
    );
}
