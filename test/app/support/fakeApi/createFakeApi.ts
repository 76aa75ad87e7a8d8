// The app's Api with no server behind it: fixed accounts, a lockout after five wrong passwords, holds
// over $50,000, and switches that make calls fail. Tests may edit `state` before or during a run.

import { ApiError } from "../../../../src/api/apiError";
import { phone } from "../phone";
import { accountCalls } from "./accountCalls";
import { openCalls, securityCalls, startSession } from "./accessCalls";
import { fixedData } from "./fixedData";
import { orderCalls } from "./orderCalls";
import { profileCalls } from "./profileCalls";
import { refuse } from "./replies";

export function createFakeApi() {
    const state = fixedData();
    const switches = { offline: false, timeout: false, serverError: false };
    let startCall;

    function answer(handler, parameters, isAllowed) {
        if (switches.offline || !phone.hasNetwork) throw new ApiError("offline");
        if (switches.timeout) throw new ApiError("timeout");
        if (switches.serverError) throw new ApiError("server", 500);
        if (!isAllowed) refuse({ code: "signed_out", message: "Please sign in again." }, 401);
        const reply = handler(...parameters) ?? {};
        // A copy, as the wire would make.
        return "byteLength" in reply ? reply : JSON.parse(JSON.stringify(reply));
    }

    function serve(handlers, isAllowed) {
        const asCall =
            (handler) =>
            async (...parameters) => {
                const call = startCall();
                await Promise.resolve();
                try {
                    const reply = answer(handler, parameters, isAllowed(call.token));
                    call.onEnd();
                    return reply;
                } catch (error) {
                    call.onEnd(error);
                    throw error;
                }
            };
        return Object.fromEntries(
            Object.entries(handlers).map(([name, handler]) => [name, asCall(handler)]),
        );
    }

    const signedInCalls = {
        ...securityCalls(state),
        ...profileCalls(state),
        ...accountCalls(state),
        ...orderCalls(state),
    };
    return {
        ...serve(openCalls(state), () => true),
        ...serve(signedInCalls, (token) => token !== undefined && token === state.token),
        connect: (start) => {
            startCall = start;
        },
        state,
        switches,
        startSession: () => startSession(state),
    };
}
