import { useFocusEffect } from "@react-navigation/native";
import type { LucideIcon } from "lucide-react-native";
import FingerprintPattern from "lucide-react-native/icons/fingerprint-pattern";
import ScanFace from "lucide-react-native/icons/scan-face";
import { useCallback, useState } from "react";
import { biometricName } from "../device/biometrics";
import type { BiometricName } from "../types";
import { ignoreFailure } from "../utils/ignoreFailure";
import { unlockOwner } from "./biometricUnlock";

interface Biometrics {
    name: BiometricName;
    icon: LucideIcon;
    isUnlockOn: boolean;
}

async function findBiometrics(): Promise<Biometrics | undefined> {
    const name = await biometricName();
    if (!name) return undefined;
    const icon = name === "Face ID" ? ScanFace : FingerprintPattern;
    return { name, icon, isUnlockOn: (await unlockOwner()) !== null };
}

/** What this device offers, if anything, and a way to look again after a change. */
export function useBiometrics(): [Biometrics | undefined, () => Promise<void>] {
    const [biometrics, setBiometrics] = useState<Biometrics>();
    const lookAgain = useCallback(() => findBiometrics().then(setBiometrics, ignoreFailure), []);

    useFocusEffect(useCallback(() => void lookAgain(), [lookAgain]));

    return [biometrics, lookAgain];
}
