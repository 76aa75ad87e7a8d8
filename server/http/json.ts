import compileStringify, { type Schema } from "fast-json-stringify";
import { validatorCompiler } from "fastify-type-provider-zod";
import { z } from "zod";
import { type Api } from "./api";

type ReplyWriter = (reply: unknown) => string;

/** Sends only the fields that the schema names, without the cost of validating our own replies. */
function replyWriter(schema: z.ZodType): ReplyWriter {
    let write: ReplyWriter | undefined;
    return (reply) => {
        // Compiled at first use, so that a server starts sooner.
        write ??= compileStringify(z.toJSONSchema(schema, { target: "openapi-3.0" }) as Schema);
        return write(reply);
    };
}

/** Reads requests and writes replies by the contract's schemas. */
export function speakJson(api: Api): void {
    api.setValidatorCompiler(validatorCompiler);
    api.setSerializerCompiler<z.ZodType>(({ schema }) => replyWriter(schema));

    // Many clients send the JSON header on calls that have no body, such as a cancel.
    const parseJson = api.getDefaultJsonParser("error", "error");
    api.addContentTypeParser<string>(
        "application/json",
        { parseAs: "string" },
        (request, body, done) => (body === "" ? done(null) : parseJson(request, body, done)),
    );
}
