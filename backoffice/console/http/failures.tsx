import { type FastifyError, type FastifyInstance } from "fastify";
import { LIMITS } from "../../../rules/limits";
import { notFound, Refused } from "../../../server/refusals";
import FailurePage from "../components/FailurePage";
import { show } from "./show";

const TOO_LARGE = `A file can be at most ${LIMITS.uploadBytes / 1024 ** 2} MB, and a form ${LIMITS.requestBytes / 1024} KB. Load a larger file from the command line.`;

function answerTo(error: FastifyError): [status: number, message: string] {
    if (error instanceof Refused) return [error.status, error.message];
    if (error.statusCode === 413) return [413, TOO_LARGE];
    if (error.statusCode && error.statusCode < 500)
        return [error.statusCode, "We couldn’t read that request."];
    return [500, "Something went wrong on our side. Please try again."];
}

export function showFailures(server: FastifyInstance): void {
    server.setErrorHandler((error: FastifyError, request, reply) => {
        const [status, message] = answerTo(error);
        if (status >= 500) request.log.error({ err: error }, "request failed");
        return show(reply.status(status), <FailurePage status={status} message={message} />);
    });
    server.setNotFoundHandler(() => notFound("page"));
}
