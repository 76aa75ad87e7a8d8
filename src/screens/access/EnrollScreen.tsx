import MailOpen from "lucide-react-native/icons/mail-open";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import type { Challenge, EnrollRequest } from "../../../contract/access";
import { checkTaxIdLast4 } from "../../../rules/contact";
import { checkLoginId, checkPassword } from "../../../rules/passwords";
import { useWrite } from "../../api/useWrite";
import { enterMovesTo, enterSubmits } from "../../components/fields/enterKey";
import TextField from "../../components/fields/TextField";
import { required, useField } from "../../components/fields/useField";
import { deviceLabel } from "../../device/deviceLabel";
import type { AccessScreenProps } from "../../navigation/routes";
import AccessPage from "./AccessPage";
import FormActions from "./FormActions";
import LoginIdField from "./LoginIdField";
import MobileField from "./MobileField";
import NewPasswordField from "./NewPasswordField";
import SignInCodePage from "./SignInCodePage";
import SupportLine from "./SupportLine";
import TaxDigitsField from "./TaxDigitsField";

const BLANK = { invitation: "", taxIdLast4: "", mobile: "", loginId: "", password: "" };

export default function EnrollScreen({
    route,
    navigation,
}: AccessScreenProps<"Enroll">): ReactElement {
    const [challenge, setChallenge] = useState<Challenge>();
    const form = useForm({
        defaultValues: { ...BLANK, invitation: route.params?.invitation ?? "" },
    });
    const { control } = form;
    const invitation = useField(
        control,
        "invitation",
        required("Enter the invitation code from your e-mail."),
    );
    const taxIdLast4 = useField(control, "taxIdLast4", checkTaxIdLast4);
    // The server checks the number, since the rules for phones would slow the first load.
    const mobile = useField(control, "mobile", required("Enter your mobile number."));
    const loginId = useField(control, "loginId", checkLoginId);
    const password = useField(control, "password", (text, typed) =>
        checkPassword(text, typed.loginId),
    );
    const enroll = useWrite(
        (api, typed: EnrollRequest) => api.enroll({ ...typed, deviceLabel: deviceLabel() }),
        { form, onSuccess: (sent) => setChallenge(sent) },
    );
    const submit = form.handleSubmit(enroll.run);

    if (challenge) {
        return (
            <SignInCodePage
                title="Verify your mobile"
                subtitle="Your sign-in codes will go to this number"
                challenge={challenge}
                loginId={loginId.value}
                onBack={() => setChallenge(undefined)}
            />
        );
    }

    return (
        <AccessPage
            title="Set up online access"
            subtitle="Use the invitation that we e-mailed you"
            onBack={navigation.goBack}
            footer={<SupportLine question="No invitation?" />}
        >
            <TextField
                label="Invitation code"
                icon={MailOpen}
                autoCapitalize="none"
                autoCorrect={false}
                autoComplete="off"
                {...invitation}
                {...enterMovesTo(form, "taxIdLast4")}
            />
            <TaxDigitsField {...taxIdLast4} {...enterMovesTo(form, "mobile")} />
            <MobileField
                label="Mobile number"
                hint="We’ll text a code to verify it."
                {...mobile}
                {...enterMovesTo(form, "loginId")}
            />
            <LoginIdField
                hint="Choose the name that you’ll sign in with."
                {...loginId}
                {...enterMovesTo(form, "password")}
            />
            <NewPasswordField
                label="Password"
                loginId={loginId.value}
                {...password}
                {...enterSubmits(submit)}
            />
            <FormActions write={enroll} label="Send code" onPress={submit} />
        </AccessPage>
    );
}
