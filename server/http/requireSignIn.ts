import { findSession } from "../access/sessions";
import { refuse } from "../refusals";
import { type Services } from "../services";
import { type Api } from "./api";

/** Closes every route but those marked open. */
export function requireSignIn(api: Api, services: Services): void {
    api.decorateRequest("session");
    api.addHook("onRequest", async (request) => {
        if (request.routeOptions.config.open) return;
        const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
        // A refresh that the app made by itself is no sign that anyone is there.
        const renew = request.headers["x-background"] === undefined;
        const session = token && (await findSession(services, token, { renew }));
        if (!session) refuse({ code: "signed_out", message: "Please sign in again." }, 401);
        request.session = session;
    });
}
