import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import type { Challenge, ForgotRequest } from "../../../contract/access";
import { checkTaxIdLast4 } from "../../../rules/contact";
import { useWrite } from "../../api/useWrite";
import Segments from "../../components/choices/Segments";
import { enterMovesTo, enterSubmits } from "../../components/fields/enterKey";
import Field from "../../components/fields/Field";
import { required, useField } from "../../components/fields/useField";
import type { AccessScreenProps } from "../../navigation/routes";
import AccessPage from "./AccessPage";
import FormActions from "./FormActions";
import LoginIdField from "./LoginIdField";
import ResetPasswordPage from "./ResetPasswordPage";
import SupportLine from "./SupportLine";
import TaxDigitsField from "./TaxDigitsField";
import { useTypedLoginId } from "./typedLoginId";

const CHANNELS = [
    { value: "sms", label: "Text message" },
    { value: "email", label: "E-mail" },
] as const;

export default function ForgotPasswordScreen({
    navigation,
}: AccessScreenProps<"ForgotPassword">): ReactElement {
    const [challenge, setChallenge] = useState<Challenge>();
    const [typedLoginId, keepLoginId] = useTypedLoginId();
    const form = useForm<ForgotRequest>({
        defaultValues: { loginId: typedLoginId, taxIdLast4: "", channel: "sms" },
    });
    const loginId = useField(form.control, "loginId", required("Enter your user ID."));
    const taxIdLast4 = useField(form.control, "taxIdLast4", checkTaxIdLast4);
    const channel = useField(form.control, "channel");
    const ask = useWrite((api, request: ForgotRequest) => api.forgotPassword(request), {
        form,
        onSuccess: (sent) => setChallenge(sent),
    });
    const submit = form.handleSubmit(ask.run);

    function handleReset(): void {
        keepLoginId(loginId.value);
        navigation.popTo("SignIn");
    }

    if (challenge) {
        return (
            <ResetPasswordPage
                request={form.getValues()}
                challengeId={challenge.challengeId}
                onBack={() => setChallenge(undefined)}
                onReset={handleReset}
            />
        );
    }

    return (
        <AccessPage
            title="Forgot password"
            subtitle="We’ll send you a code to set a new one"
            onBack={navigation.goBack}
            footer={<SupportLine question="Forgot your user ID, or lost your phone?" />}
        >
            <LoginIdField {...loginId} {...enterMovesTo(form, "taxIdLast4")} />
            <TaxDigitsField {...taxIdLast4} {...enterSubmits(submit)} />
            <Field label="Send it by">
                <Segments
                    label="Send it by"
                    options={CHANNELS}
                    value={channel.value}
                    onChange={channel.onChange}
                />
            </Field>
            <FormActions write={ask} label="Send code" onPress={submit} />
        </AccessPage>
    );
}
