import { type ZodType } from "zod";
import { type Checked, fieldRefusal, type Refusal } from "../rules/refusal";

/** Carries a refusal out of an operation, undoing its transaction on the way. */
export class Refused extends Error {
    constructor(
        readonly refusal: Refusal,
        readonly status: number,
    ) {
        super(refusal.message);
    }
}

/** Extra properties, such as `locked_until`, reach the caller too. */
export function refuse<Body extends Refusal>(refusal: Body, status: number = 422): never {
    throw new Refused(refusal, status);
}

/** Also the answer for something that belongs to another user. */
export function notFound(what: string): never {
    refuse({ code: "not_found", message: `We couldn’t find that ${what}.` }, 404);
}

/** The clean value, or a refusal beside `field`. */
export function accepted<Value>(checked: Checked<Value>, field: string): Value {
    if (!checked.ok) refuse(fieldRefusal("invalid_input", field, checked.message), 400);
    return checked.value;
}

/** For input that does not come through an API route: its clean form, or a refusal by field. */
export function parsed<Value>(schema: ZodType<Value>, input: unknown): Value {
    const result = schema.safeParse(input);
    if (result.success) return result.data;
    refuse(
        invalidInput(result.error.issues.map(({ path, message }) => [path.join("."), message])),
        400,
    );
}

/** Keeps each field's first fault, and leads with the first of all. */
export function invalidInput(
    faults: readonly (readonly [field: string, message: string])[],
): Refusal {
    const fields: Record<string, string> = {};
    for (const [field, message] of faults) if (field) fields[field] ??= message;
    return { code: "invalid_input", message: faults[0]?.[1] ?? "Check what you entered.", fields };
}
