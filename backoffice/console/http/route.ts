// A console route is a page and the actions of its forms. Every form posts to its page's own
// address and names its action, so a refusal can draw that same page again.

import { type FastifyInstance, type FastifyReply } from "fastify";
import { isValidElement, type ReactElement } from "react";
import { type SourceFile } from "../../../server/files/sourceFile";
import { accepted, notFound } from "../../../server/refusals";
import { type Services } from "../../../server/services";
import { actionOf, type ConsoleAction } from "../../../server/staff/approvals";
import { checkReason } from "../../../server/staff/reasons";
import { type StaffMember, type StaffRole } from "../../../server/staff/roles";
import { countWorkload } from "../../../server/staff/workload";
import { leaveNotice } from "./cookies";
import { CARRYING_FORM_BYTES, inputOf, uploadOf } from "./forms";
import { actOrShow, show } from "./show";
import { type Input } from "./visit";

export interface Call {
    services: Services;
    staff: StaffMember;
    input: Input;
    reply: FastifyReply;
    upload(): SourceFile;
    /** Who acts and why: the reason typed in the form, unless the action is routine and gives its own. */
    by(routineReason?: string): ConsoleAction;
}

export interface Done {
    notice?: string;
    /** The same page, unless given. */
    goTo?: string;
}

export interface Download {
    fileName: string;
    content: NodeJS.ReadableStream;
}

type Outcome = Done | Download | ReactElement;

export interface ConsoleRoute {
    path: string;
    config?: { role?: StaffRole; takesFiles?: boolean; reloads?: boolean };
    draw(call: Call): ReactElement | Promise<ReactElement>;
    actions?: Record<string, (call: Call) => Promise<Outcome>>;
}

function callOf(services: Services, reply: FastifyReply): Call {
    const { staff } = reply.request;
    const input = inputOf(reply.request);
    return {
        services,
        staff,
        input,
        reply,
        upload: () => uploadOf(reply.request),
        by: (routineReason) =>
            actionOf(staff, routineReason ?? accepted(checkReason(input.reason ?? ""), "reason")),
    };
}

async function answer({ services, reply }: Call, outcome: Outcome): Promise<FastifyReply> {
    if (isValidElement(outcome)) {
        // The action may have added to what waits.
        reply.request.workload = await countWorkload(services);
        return show(reply, outcome);
    }
    if ("content" in outcome) {
        reply.header("content-disposition", `attachment; filename="${outcome.fileName}"`);
        return reply.type("application/octet-stream").send(outcome.content);
    }
    if (outcome.notice) leaveNotice(reply, outcome.notice);
    return reply.redirect(outcome.goTo ?? reply.request.url, 303);
}

export function mountRoute(server: FastifyInstance, services: Services, route: ConsoleRoute): void {
    const bodyLimit = route.config?.takesFiles ? CARRYING_FORM_BYTES : undefined;
    const options = { config: route.config, bodyLimit };
    server.get(route.path, options, async (_request, reply) =>
        show(reply, await route.draw(callOf(services, reply))),
    );

    const actions = new Map(Object.entries(route.actions ?? {}));
    server.post(route.path, options, (_request, reply) => {
        const call = callOf(services, reply);
        const act = actions.get(call.input.action ?? "") ?? notFound("action");
        return actOrShow(
            reply,
            async () => answer(call, await act(call)),
            () => route.draw(call),
        );
    });
}
