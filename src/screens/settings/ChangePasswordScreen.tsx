import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import type { PasswordChange } from "../../../contract/access";
import { checkPassword } from "../../../rules/passwords";
import { useProfile } from "../../api/queries";
import { useWrite } from "../../api/useWrite";
import Button from "../../components/buttons/Button";
import Notice from "../../components/feedback/Notice";
import { enterMovesTo, enterSubmits } from "../../components/fields/enterKey";
import PasswordField from "../../components/fields/PasswordField";
import { required, useField } from "../../components/fields/useField";
import InnerPage from "../../components/layout/InnerPage";
import Stack from "../../components/layout/Stack";
import { useToast } from "../../components/overlays/toastContext";
import WriteError from "../../components/status/WriteError";
import type { ScreenProps } from "../../navigation/routes";
import { dropRevokedUnlock } from "../../session/savedSession";
import NewPasswordField from "../access/NewPasswordField";

export default function ChangePasswordScreen({
    navigation,
}: ScreenProps<"ChangePassword">): ReactElement {
    const toast = useToast();
    const loginId = useProfile().data?.loginId ?? "";
    const form = useForm({ defaultValues: { currentPassword: "", newPassword: "" } });
    const currentPassword = useField(
        form.control,
        "currentPassword",
        required("Enter your current password."),
    );
    const newPassword = useField(form.control, "newPassword", (text) =>
        checkPassword(text, loginId),
    );
    const save = useWrite((api, change: PasswordChange) => api.changePassword(change), {
        form,
        onSuccess: finish,
    });
    const submit = form.handleSubmit(save.run);

    async function finish(): Promise<void> {
        await dropRevokedUnlock();
        toast("Password changed.");
        navigation.goBack();
    }

    const footer = (
        <>
            <WriteError write={save} />
            <Button label="Save password" busy={save.isBusy} onPress={submit} />
        </>
    );

    return (
        <InnerPage title="Change password" subtitle={loginId} footer={footer}>
            <View role="form" aria-label="Change password">
                <Stack gap="l">
                    <PasswordField
                        label="Current password"
                        {...currentPassword}
                        {...enterMovesTo(form, "newPassword")}
                    />
                    <NewPasswordField
                        label="New password"
                        loginId={loginId}
                        {...newPassword}
                        {...enterSubmits(submit)}
                    />
                </Stack>
            </View>
            <Notice>
                This signs out your other devices, and turns off biometric unlock everywhere.
            </Notice>
        </InnerPage>
    );
}
