import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";

export async function hasScreenLock(): Promise<boolean> {
    return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

/** Asks for whatever unlocks the phone: a face, a fingerprint or its passcode. */
export async function passScreenLock(promptMessage: string): Promise<boolean> {
    return (await authenticateAsync({ promptMessage })).success;
}
