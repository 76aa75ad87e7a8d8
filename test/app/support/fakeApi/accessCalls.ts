import { randomUUID } from "node:crypto";
import { normalLoginId } from "../../../../rules/passwords";
import { fieldRefusal } from "../../../../rules/refusal";
import { PASSWORD_TRIES } from "../../../../rules/signIn";
import { byId, CHALLENGE, refuse, requireCode } from "./replies";

const LOCKED = {
    code: "locked",
    message: "Too many wrong passwords. Your account is locked until 2:27 pm ET.",
    locked_until: "2027-01-07T19:27:00.000Z",
};

export function startSession(state) {
    state.token = randomUUID();
    return { token: state.token, userId: state.profile.id };
}

function requireUnlocked(state) {
    if (state.failedLogins >= PASSWORD_TRIES) refuse(LOCKED, 423);
}

function setPassword(state, password) {
    Object.assign(state, { password, failedLogins: 0, unlockSecret: undefined });
}

/** The calls that need no sign-in. */
export function openCalls(state) {
    return {
        health: () => ({}),
        company: () => state.company,
        login({ loginId, password, deviceToken }) {
            const isRight =
                normalLoginId(loginId) === state.profile.loginId && password === state.password;
            if (!isRight) state.failedLogins += 1;
            requireUnlocked(state);
            if (!isRight)
                refuse(
                    { code: "wrong_credentials", message: "That user ID or password isn’t right." },
                    401,
                );
            state.failedLogins = 0;
            const isTrusted = deviceToken && deviceToken === state.deviceToken;
            return isTrusted
                ? startSession(state)
                : { mfaRequired: true, remembered: false, ...CHALLENGE };
        },
        verifyCode(request) {
            requireCode(request);
            state.deviceToken = request.remember ? randomUUID() : undefined;
            return { ...startSession(state), deviceToken: state.deviceToken };
        },
        resendCode: () => CHALLENGE,
        forgotPassword: () => ({ challengeId: CHALLENGE.challengeId }),
        resetPassword(request) {
            requireCode(request);
            setPassword(state, request.newPassword);
        },
        enroll({ loginId, password }) {
            if (loginId === state.profile.loginId)
                refuse(fieldRefusal("login_taken", "loginId", "That user ID is taken."));
            state.profile.loginId = loginId;
            setPassword(state, password);
            return CHALLENGE;
        },
        unlock({ unlockSecret }) {
            if (unlockSecret !== state.unlockSecret)
                refuse({ code: "unlock_revoked", message: "Sign in with your password." }, 401);
            requireUnlocked(state);
            return startSession(state);
        },
    };
}

export function securityCalls(state) {
    return {
        reportActivity: () => ({}),
        logout() {
            state.token = undefined;
        },
        changePassword({ currentPassword, newPassword }) {
            if (currentPassword !== state.password)
                refuse(
                    fieldRefusal(
                        "wrong_password",
                        "currentPassword",
                        "That isn’t your current password.",
                    ),
                );
            setPassword(state, newPassword);
        },
        issueUnlockSecret() {
            state.unlockSecret = randomUUID();
            return { unlockSecret: state.unlockSecret };
        },
        revokeUnlockSecret() {
            state.unlockSecret = undefined;
        },
        devices: () => ({ items: state.devices }),
        removeDevice(id) {
            if (byId(state.devices, id).current)
                Object.assign(state, {
                    token: undefined,
                    deviceToken: undefined,
                    unlockSecret: undefined,
                });
            state.devices = state.devices.filter((device) => device.id !== id);
        },
    };
}
