import type { ReactElement } from "react";
import { useWrite } from "../../api/useWrite";
import SwitchRow from "../../components/rows/SwitchRow";
import WriteError from "../../components/status/WriteError";
import { turnUnlockOff, turnUnlockOn } from "../../session/biometricUnlock";
import { useUserId } from "../../session/sessionContext";
import { useBiometrics } from "../../session/useBiometrics";

export default function BiometricSwitch(): ReactElement | null {
    const userId = useUserId();
    const [biometrics, lookAgain] = useBiometrics();
    const save = useWrite(
        (api, isOn: boolean) => (isOn ? turnUnlockOn(api, userId) : turnUnlockOff(api)),
        { onSuccess: lookAgain },
    );

    if (!biometrics) return null;
    return (
        <>
            <SwitchRow
                icon={biometrics.icon}
                title={`Unlock with ${biometrics.name}`}
                subtitle="Any face or fingerprint saved on this phone can sign in"
                value={save.input ?? biometrics.isUnlockOn}
                onChange={save.run}
            />
            <WriteError write={save} />
        </>
    );
}
