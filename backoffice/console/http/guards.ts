import { timingSafeEqual } from "node:crypto";
import { type FastifyInstance, type FastifyRequest } from "fastify";
import { hashToken } from "../../../server/access/tokens";
import { refuse } from "../../../server/refusals";
import { type Services } from "../../../server/services";
import { hasRole, type StaffMember, type StaffRole } from "../../../server/staff/roles";
import { findSignedInStaff } from "../../../server/staff/sessions";
import { countWorkload, type Workload } from "../../../server/staff/workload";
import { signInOf, visitorOf } from "./cookies";
import { inputOf } from "./forms";

declare module "fastify" {
    interface FastifyRequest {
        /** Who is signed in to the console, on every route that is not open. */
        staff: StaffMember;
        workload: Workload;
        formToken: string;
    }

    interface FastifyContextConfig {
        /** The least role that the route needs. Unless given, viewers read and operators act. */
        role?: StaffRole;
        /** The page reloads itself, which is no sign that anyone is there. */
        reloads?: boolean;
    }
}

function signInAddress(request: FastifyRequest): string {
    const [next = "/"] = request.url.split("?");
    if (next === "/") return "/sign-in";
    const query = new URLSearchParams({ next });
    if (request.method === "POST") query.set("unsaved", "yes");
    return `/sign-in?${query}`;
}

/** Closes every route but those marked open. */
export function requireStaff(server: FastifyInstance, services: Services): void {
    server.decorateRequest("staff");
    server.decorateRequest("workload");
    server.addHook("onRequest", async (request, reply) => {
        const { open, reloads, role } = request.routeOptions.config;
        if (open) return;
        const isAction = request.method === "POST";
        const renew = isAction || !reloads;
        const staff = await findSignedInStaff(services, signInOf(request), { renew });
        if (!staff) return reply.redirect(signInAddress(request), 303);
        request.staff = staff;
        request.workload = await countWorkload(services);
        const needed = role ?? (isAction ? "operator" : "viewer");
        if (!hasRole(staff, needed)) {
            refuse(
                {
                    code: "not_allowed",
                    message: `This needs the ${needed} role. Ask an administrator.`,
                },
                403,
            );
        }
    });
}

/**
 * Takes a form only from our own pages. Each carries a keyed hash of the sign-in's token or, before
 * there is one, of the browser's name, which another site can neither read nor work out.
 */
export function requireOwnForms(server: FastifyInstance, services: Services): void {
    server.decorateRequest("formToken", "");
    server.addHook("onRequest", async (request, reply) => {
        request.formToken = services.keys.keyedHash(
            `form:${signInOf(request) || visitorOf(reply)}`,
        );
    });
    server.addHook("preHandler", async (request) => {
        if (request.method !== "POST") return;
        const site = request.headers["sec-fetch-site"] ?? "same-origin";
        const sent = hashToken(inputOf(request).formToken ?? "");
        if (site !== "same-origin" || !timingSafeEqual(sent, hashToken(request.formToken))) {
            const message =
                "That form is out of date, so nothing was changed. Open its page again.";
            refuse({ code: "stale_form", message }, 403);
        }
    });
}
