import compileStringify, { type Schema } from "fast-json-stringify";
import { validatorCompiler } from "fastify-type-provider-zod";
import { z } from "zod";
import { type Api } from "./api";

/** Reads requests and writes replies by the contract's schemas. */
export function speakJson(api: Api): void {
    api.setValidatorCompiler(validatorCompiler);

    // Only the fields that a schema names are sent, without the cost of validating our own replies.
    api.setSerializerCompiler<z.ZodType>(({ schema }) =>
        compileStringify(z.toJSONSchema(schema, { target: "openapi-3.0" }) as Schema),
    );

    // Many clients send the JSON header on calls that have no body, such as a cancel.
    const parseJson = api.getDefaultJsonParser("error", "error");
    api.addContentTypeParser<string>(
        "application/json",
        { parseAs: "string" },
        (request, body, done) => (body === "" ? done(null) : parseJson(request, body, done)),
    );
}
