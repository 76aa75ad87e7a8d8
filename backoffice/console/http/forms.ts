// Reading what a form or an address sends.

import { buffer } from "node:stream/consumers";
import formBody from "@fastify/formbody";
import multipart from "@fastify/multipart";
import { type FastifyInstance, type FastifyRequest } from "fastify";
import { z } from "zod";
import { id } from "../../../contract/common";
import { LIMITS } from "../../../rules/limits";
import { fieldRefusal } from "../../../rules/refusal";
import { fileOf, type SourceFile } from "../../../server/files/sourceFile";
import { notFound, parsed, refuse } from "../../../server/refusals";
import { type Input } from "./visit";

declare module "fastify" {
    interface FastifyContextConfig {
        takesFiles?: boolean;
    }
}

const MOST_FIELDS_WITH_A_FILE = 10;
/** Base 64 makes a carried file a third longer. */
export const CARRYING_FORM_BYTES = Math.ceil((LIMITS.uploadBytes * 4) / 3) + LIMITS.requestBytes;

export function acceptForms(server: FastifyInstance): void {
    server.removeAllContentTypeParsers();
    server.register(formBody);
    server.register(multipart, {
        attachFieldsToBody: "keyValues",
        limits: {
            files: 1,
            fileSize: LIMITS.uploadBytes,
            fields: MOST_FIELDS_WITH_A_FILE,
            fieldSize: LIMITS.requestBytes,
        },
        async onFile(part) {
            Object.assign(part, { value: fileOf(part.filename, await part.toBuffer()) });
        },
    });
    server.addHook("onRequest", async (request) => {
        const hasFile = /^\s*multipart/i.test(request.headers["content-type"] ?? "");
        if (hasFile && !request.routeOptions.config.takesFiles) {
            refuse({ code: "no_files", message: "This page takes no files." }, 415);
        }
    });
}

/** The database cannot hold a null character, so text with one counts as not sent. */
function isText(entry: [string, unknown]): entry is [string, string] {
    return typeof entry[1] === "string" && !entry[1].includes("\0");
}

export function inputOf({ query, body, params }: FastifyRequest): Input {
    const entries = [query, body, params].flatMap((part) => Object.entries(part ?? {}));
    return Object.fromEntries(entries.filter(isText));
}

/** The file just chosen, or the one that a preview carried to its confirmation. */
export function uploadOf(request: FastifyRequest): SourceFile {
    const { file } = request.body as { file?: SourceFile };
    if (file?.name) return file;
    const { carriedName, carriedContent } = inputOf(request);
    if (carriedName && carriedContent)
        return fileOf(carriedName, Buffer.from(carriedContent, "base64url"));
    return refuse(fieldRefusal("invalid_input", "file", "Choose a file."), 400);
}

/** The fields that send a previewed file again, since a browser cannot choose it a second time. */
export async function carried(file: SourceFile): Promise<Input> {
    const content = await buffer(file.open());
    return { carriedName: file.name, carriedContent: content.toString("base64url") };
}

/** The clean values, or a refusal with every fault beside its field. A blank counts as not sent. */
export function readFields<Shape extends z.ZodRawShape>(
    input: Input,
    shape: Shape,
): z.infer<z.ZodObject<Shape>> {
    const filled = Object.entries(input).filter(([, text]) => text?.trim());
    return parsed(z.object(shape), Object.fromEntries(filled));
}

export function readId(text: string | undefined, what: string): string {
    return id.safeParse(text).data ?? notFound(what);
}
