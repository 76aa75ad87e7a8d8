import { type ReactElement, useState } from "react";
import { View } from "react-native";
import type { Challenge } from "../../../contract/access";
import Button from "../../components/buttons/Button";
import AppText from "../../components/text/AppText";
import type { AccessScreenProps } from "../../navigation/routes";
import { themedStyles } from "../../styles/themedStyles";
import AccessPage from "./AccessPage";
import PasswordForm from "./PasswordForm";
import SignInCodePage from "./SignInCodePage";

export default function SignInScreen({ navigation }: AccessScreenProps<"SignIn">): ReactElement {
    const styles = useStyles();
    const [awaited, setAwaited] = useState<{ challenge: Challenge; loginId: string }>();

    if (awaited) {
        return (
            <SignInCodePage
                title="Confirm it’s you"
                subtitle="One more step keeps your accounts safe"
                {...awaited}
                onBack={() => setAwaited(undefined)}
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
                onChallenge={(challenge, loginId) => setAwaited({ challenge, loginId })}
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
