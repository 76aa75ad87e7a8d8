import type { ReactElement } from "react";
import { View } from "react-native";
import { useProfile } from "../../api/queries";
import Notice from "../../components/feedback/Notice";
import PasswordField from "../../components/fields/PasswordField";
import { required } from "../../components/fields/useField";
import InnerPage from "../../components/layout/InnerPage";
import Stack from "../../components/layout/Stack";
import { useToast } from "../../components/overlays/toastContext";
import type { ScreenProps } from "../../navigation/routes";
import FormActions from "../access/FormActions";
import NewPasswordField from "../access/NewPasswordField";
import { useNewPassword } from "../access/useNewPassword";

export default function ChangePasswordScreen({
    navigation,
}: ScreenProps<"ChangePassword">): ReactElement {
    const toast = useToast();
    const loginId = useProfile().data?.loginId ?? "";
    const { proof, newPassword, save } = useNewPassword({
        loginId,
        checkProof: required("Enter your current password."),
        send: (api, { proof: currentPassword, ...typed }) =>
            api.changePassword({ currentPassword, ...typed }),
        onSaved: () => {
            toast("Password changed.");
            navigation.goBack();
        },
    });

    return (
        <InnerPage title="Change password" subtitle={loginId} footer={<FormActions {...save} />}>
            <View role="form" aria-label="Change password">
                <Stack gap="l">
                    <PasswordField label="Current password" {...proof} />
                    <NewPasswordField {...newPassword} />
                </Stack>
            </View>
            <Notice>
                This signs out your other devices, and turns off biometric unlock everywhere.
            </Notice>
        </InnerPage>
    );
}
