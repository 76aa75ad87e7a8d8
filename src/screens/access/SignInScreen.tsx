import { type ReactElement, useState } from "react";
import { View } from "react-native";
import type { SignInChallenge } from "../../../contract/access";
import Button from "../../components/buttons/Button";
import AppText from "../../components/text/AppText";
import type { AccessScreenProps } from "../../navigation/routes";
import { themedStyles } from "../../styles/themedStyles";
import AccessPage from "./AccessPage";
import PasswordForm from "./PasswordForm";
import SignInCodePage from "./SignInCodePage";
import { useTypedLoginId } from "./typedLoginId";

export default function SignInScreen({ navigation }: AccessScreenProps<"SignIn">): ReactElement {
    const styles = useStyles();
    const [loginId] = useTypedLoginId();
    const [challenge, setChallenge] = useState<SignInChallenge>();

    if (challenge) {
        return (
            <SignInCodePage
                title="Confirm it’s you"
                subtitle="One more step keeps your accounts safe"
                challenge={challenge}
                loginId={loginId}
                wasRemembered={challenge.remembered}
                onBack={() => setChallenge(undefined)}
            />
        );
    }

    return (
        <AccessPage
            title="Fourbell"
            subtitle="Your fund accounts, in one place"
            footer={
                <View style={styles.newcomer}>
                    <AppText color="muted">First time here?</AppText>
                    <Button
                        kind="link"
                        label="Set up online access"
                        onPress={() => navigation.navigate("Enroll")}
                    />
                </View>
            }
        >
            <PasswordForm
                onChallenge={setChallenge}
                onForgot={() => navigation.navigate("ForgotPassword")}
            />
        </AccessPage>
    );
}

const useStyles = themedStyles(({ spacing }) => ({
    newcomer: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "center",
        columnGap: spacing.xs,
    },
}));
