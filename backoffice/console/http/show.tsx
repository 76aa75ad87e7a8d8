import { type FastifyReply } from "fastify";
import { type ReactElement } from "react";
import { renderToStaticMarkup } from "react-dom/server";
import { Refused } from "../../../server/refusals";
import { appearanceOf, takeNotice } from "./cookies";
import { inputOf } from "./forms";
import { type Visit, VisitContext } from "./visit";

/** Sends a page. React escapes every piece of text in it. */
export function show(reply: FastifyReply, page: ReactElement, refused?: Refused): FastifyReply {
    const { request } = reply;
    const visit: Visit = {
        path: request.url.replace(/\?.*/, ""),
        appearance: appearanceOf(request),
        formToken: request.formToken,
        input: inputOf(request),
        staff: request.staff,
        workload: request.workload,
        notice: takeNotice(reply),
        refusal: refused?.refusal,
    };
    const markup = renderToStaticMarkup(<VisitContext value={visit}>{page}</VisitContext>);
    if (refused) reply.status(refused.status);
    return reply.type("text/html; charset=utf-8").send(`<!doctype html>${markup}`);
}

/** Acts on a form. A refusal draws its page again, with the cause and all that was typed. */
export async function actOrShow(
    reply: FastifyReply,
    act: () => Promise<FastifyReply>,
    draw: () => ReactElement | Promise<ReactElement>,
): Promise<FastifyReply> {
    try {
        return await act();
    } catch (error) {
        if (!(error instanceof Refused)) throw error;
        return show(reply, await draw(), error);
    }
}
