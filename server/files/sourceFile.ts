import { createReadStream } from "node:fs";
import { Readable } from "node:stream";

/** A file that staff hand in, from disk or an upload. It can be read more than once. */
export interface SourceFile {
    name: string;
    open(): Readable;
}

export function fileAt(path: string): SourceFile {
    return { name: path, open: () => createReadStream(path) };
}

export function fileOf(name: string, content: Buffer | string): SourceFile {
    return { name, open: () => Readable.from(Buffer.from(content)) };
}
