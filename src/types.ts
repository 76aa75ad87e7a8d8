// Types that several parts of the app share. The shapes of what the server sends are in contract/.

export type SecretName = "signIn" | "owner" | `deviceToken.${string}` | "cacheKey" | "unlockOwner";

export type BiometricName = "Face ID" | "Touch ID" | "biometrics";

/** Why Sign In is showing again. */
export type Ending = "signedOut" | "idle" | "revoked" | "reconnected";

export type Session =
    | { status: "starting" }
    | { status: "signedOut"; ending?: Ending }
    /** With no token, the phone's own lock has let its owner read what is saved. */
    | { status: "open"; userId: string; token?: string };
