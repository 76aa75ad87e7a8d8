// Every failure leaves as `{code, message, fields?}`.

import {
    type FastifyError,
    type FastifyReply,
    type FastifyRequest,
    type FastifySchemaValidationError,
} from "fastify";
import { LIMITS } from "../../rules/limits";
import { type Refusal } from "../../rules/refusal";
import { invalidInput, Refused } from "../refusals";

export const NO_SUCH_ADDRESS: Refusal = { code: "not_found", message: "We couldn’t find that." };

const TOO_LARGE: Refusal = {
    code: "too_large",
    message: `A request can be at most ${LIMITS.requestBytes / 1024} KB.`,
};
const UNREADABLE: Refusal = { code: "unreadable", message: "Send the request as valid JSON." };
const OUR_FAULT: Refusal = {
    code: "server_error",
    message: "Something went wrong on our side. Please try again.",
};

function fieldFault({
    instancePath,
    message = "",
}: FastifySchemaValidationError): [string, string] {
    return [instancePath.slice(1).replaceAll("/", "."), message];
}

function answerTo(error: FastifyError): [status: number, body: Refusal] {
    if (error instanceof Refused) return [error.status, error.refusal];
    if (error.validationContext === "params") return [404, NO_SUCH_ADDRESS];
    if (error.validation) return [400, invalidInput(error.validation.map(fieldFault))];
    if (error.statusCode === 413) return [413, TOO_LARGE];
    if (error.statusCode && error.statusCode < 500) return [error.statusCode, UNREADABLE];
    return [500, OUR_FAULT];
}

export function replyWithError(
    error: FastifyError,
    request: FastifyRequest,
    reply: FastifyReply,
): void {
    const [status, body] = answerTo(error);
    if (status >= 500) request.log.error({ err: error }, "request failed");
    reply.status(status).type("application/json").send(body);
}
