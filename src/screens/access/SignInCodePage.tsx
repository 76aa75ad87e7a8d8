import { type ReactElement, useState } from "react";
import { Platform } from "react-native";
import type { Challenge, SignedIn } from "../../../contract/access";
import Checkbox from "../../components/choices/Checkbox";
import { useAndroidBack } from "../../navigation/useAndroidBack";
import { keepDeviceToken } from "../../session/deviceTrust";
import { useSessionStore } from "../../session/sessionContext";
import AccessPage from "./AccessPage";
import CodeStep from "./CodeStep";
import SupportLine from "./SupportLine";

interface SignInCodePageProps {
    title: string;
    subtitle: string;
    challenge: Challenge;
    loginId: string;
    wasRemembered?: boolean;
    onBack: () => void;
}

export default function SignInCodePage({
    challenge,
    loginId,
    wasRemembered = false,
    ...page
}: SignInCodePageProps): ReactElement {
    const { signIn } = useSessionStore();
    const isBrowser = Platform.OS === "web";
    // A phone is its owner's own. A browser may be a library's, so it has to be asked for, once.
    const [remember, setRemember] = useState(!isBrowser || wasRemembered);
    useAndroidBack(page.onBack);

    async function finish(signedIn: SignedIn): Promise<void> {
        if (signedIn.deviceToken) await keepDeviceToken(loginId, signedIn.deviceToken);
        await signIn(signedIn);
    }

    return (
        <AccessPage {...page} footer={<SupportLine question="Can’t get the code?" />}>
            <CodeStep
                challenge={challenge}
                confirmLabel="Continue"
                redeem={(api, proof) => api.verifyCode({ ...proof, remember })}
                onRedeemed={finish}
            >
                {isBrowser && (
                    <Checkbox
                        label="Remember this browser"
                        value={remember}
                        onChange={setRemember}
                    />
                )}
            </CodeStep>
        </AccessPage>
    );
}
