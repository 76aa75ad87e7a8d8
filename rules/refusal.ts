/** An expected "no": a code for programs, a sentence for people, and the fields at fault. */
export interface Refusal {
    code: string;
    message: string;
    fields?: Record<string, string>;
}

/** Something a person typed: its clean form, or what is wrong with it. */
export type Checked<Value> = { ok: true; value: Value } | { ok: false; message: string };

export function valid<Value>(value: Value): Checked<Value> {
    return { ok: true, value };
}

export function invalid(message: string): Checked<never> {
    return { ok: false, message };
}

export function fieldRefusal(code: string, field: string, message: string): Refusal {
    return { code, message, fields: { [field]: message } };
}
