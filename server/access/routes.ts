import {
    challenge,
    enrollRequest,
    forgotRequest,
    loginReply,
    loginRequest,
    passwordChange,
    resendCodeRequest,
    resetRequest,
    signedIn,
    unlockSecret,
    verifyCodeRequest,
} from "../../contract/access";
import { done } from "../../contract/common";
import { labelDevice } from "../devices/labels";
import { type Api } from "../http/api";
import { type Services } from "../services";
import { disableUnlock, enableUnlock, signInByUnlock } from "./biometrics";
import { resendCode } from "./challenges";
import { beginEnrollment } from "./enrollment";
import { changePassword, requestReset, resetPassword } from "./newPassword";
import { endSession } from "./sessions";
import { signIn, verifySignInCode } from "./signIn";

function signInRoutes(api: Api, services: Services): void {
    api.post(
        "/auth/login",
        {
            config: { open: true },
            schema: {
                summary: "Sign in with a user ID and password",
                body: loginRequest,
                response: { 200: loginReply },
            },
        },
        ({ body, headers }) => {
            const deviceLabel = labelDevice(body.deviceLabel, headers["user-agent"]);
            return signIn(services, { ...body, deviceLabel });
        },
    );

    api.post(
        "/auth/verify-code",
        {
            config: { open: true },
            schema: {
                summary: "Finish signing in or enrolling with a code",
                body: verifyCodeRequest,
                response: { 200: signedIn },
            },
        },
        ({ body }) => verifySignInCode(services, body),
    );

    api.post(
        "/auth/resend-code",
        {
            config: { open: true },
            schema: {
                summary: "Send a new code for any challenge",
                body: resendCodeRequest,
                response: { 200: challenge },
            },
        },
        ({ body }) => resendCode(services, body.challengeId),
    );

    api.post(
        "/auth/unlock",
        {
            config: { open: true },
            schema: {
                summary: "Sign in with a biometric unlock secret",
                body: unlockSecret,
                response: { 200: signedIn },
            },
        },
        ({ body }) => signInByUnlock(services, body.unlockSecret),
    );
}

function credentialRoutes(api: Api, services: Services): void {
    api.post(
        "/auth/enroll",
        {
            config: { open: true },
            schema: {
                summary: "Set up online access with an invitation",
                body: enrollRequest,
                response: { 200: challenge },
            },
        },
        ({ body, headers }) => {
            const deviceLabel = labelDevice(body.deviceLabel, headers["user-agent"]);
            return beginEnrollment(services, { ...body, deviceLabel });
        },
    );

    api.post(
        "/auth/forgot",
        {
            config: { open: true },
            schema: {
                summary: "Ask for a password reset code",
                body: forgotRequest,
                response: { 200: challenge },
            },
        },
        ({ body }) => requestReset(services, body),
    );

    api.post(
        "/auth/reset",
        {
            config: { open: true },
            schema: {
                summary: "Set a new password with a reset code",
                body: resetRequest,
                response: { 200: done },
            },
        },
        async ({ body }) => {
            await resetPassword(services, body);
            return {};
        },
    );

    api.post(
        "/auth/password",
        {
            schema: {
                summary: "Change the password",
                body: passwordChange,
                response: { 200: done },
            },
        },
        async ({ session, body }) => {
            await changePassword(services, session, body);
            return {};
        },
    );
}

function sessionRoutes(api: Api, services: Services): void {
    // Every signed-in call renews the session, so this one has nothing more to do.
    api.post(
        "/auth/activity",
        { schema: { summary: "Stay signed in", response: { 200: done } } },
        () => ({}),
    );

    api.post(
        "/auth/logout",
        { schema: { summary: "Sign out", response: { 200: done } } },
        async ({ session }) => {
            await endSession(services, session);
            return {};
        },
    );

    api.post(
        "/auth/unlock-secret",
        {
            schema: {
                summary: "Turn biometric unlock on for this device",
                response: { 200: unlockSecret },
            },
        },
        ({ session }) => enableUnlock(services, session),
    );

    api.delete(
        "/auth/unlock-secret",
        {
            schema: {
                summary: "Turn biometric unlock off for this device",
                response: { 200: done },
            },
        },
        async ({ session }) => {
            await disableUnlock(services, session);
            return {};
        },
    );
}

export function accessRoutes(api: Api, services: Services): void {
    signInRoutes(api, services);
    credentialRoutes(api, services);
    sessionRoutes(api, services);
}
