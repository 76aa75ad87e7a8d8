// After a code, the server gives this device a token that spares the next one. A couple may share a
// computer, so each user has their own, filed under a digest that doesn't show their user ID.

import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { normalLoginId } from "../../rules/passwords";
import { readSecret, writeSecret } from "../device/secrets";
import type { SecretName } from "../types";
import { inTurn } from "./inTurn";

async function nameFor(loginId: string): Promise<SecretName> {
    return `deviceToken.${await digestStringAsync(CryptoDigestAlgorithm.SHA256, normalLoginId(loginId))}`;
}

export function savedDeviceToken(loginId: string): Promise<string | null | undefined> {
    return inTurn(async () => readSecret(await nameFor(loginId)));
}

export function keepDeviceToken(loginId: string, deviceToken: string): Promise<void> {
    return inTurn(async () => writeSecret(await nameFor(loginId), deviceToken));
}
