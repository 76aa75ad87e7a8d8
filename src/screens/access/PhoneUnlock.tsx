import LockOpen from "lucide-react-native/icons/lock-open";
import { type ReactElement, useEffect, useState } from "react";
import { useIsOnline } from "../../api/connection";
import { useWrite } from "../../api/useWrite";
import Button from "../../components/buttons/Button";
import WriteError from "../../components/status/WriteError";
import { unlockWithBiometrics } from "../../session/biometricUnlock";
import { offlineOwner } from "../../session/savedSession";
import { useSessionStore } from "../../session/sessionContext";
import { useBiometrics } from "../../session/useBiometrics";

/** A phone's ways in with no password: biometric unlock, or its own lock for reading offline. */
export default function PhoneUnlock(): ReactElement | null {
    const { signIn, openOffline } = useSessionStore();
    const isOnline = useIsOnline();
    const [biometrics, lookAgain] = useBiometrics();
    const [hasSavedValues, setHasSavedValues] = useState(false);
    const unlock = useWrite((api) => unlockWithBiometrics(api).finally(lookAgain), {
        onSuccess: signIn,
    });

    useEffect(() => {
        void offlineOwner().then((owner) => setHasSavedValues(Boolean(owner)));
    }, []);

    if (!isOnline && hasSavedValues) {
        return (
            <Button
                kind="outline"
                icon={LockOpen}
                label="View saved values offline"
                onPress={() => void openOffline()}
            />
        );
    }

    return (
        <>
            {biometrics?.isUnlockOn && (
                <Button
                    kind="outline"
                    icon={biometrics.icon}
                    label={`Unlock with ${biometrics.name}`}
                    busy={unlock.isBusy}
                    onPress={unlock.run}
                />
            )}
            <WriteError write={unlock} />
        </>
    );
}
