import { sql } from "kysely";

const MOST_LINES_SHOWN = 8;

/** Throws unless both sides have the same rows, in any order, and shows those that differ. */
export function agree(subject, auditorRows, productRows) {
    const surplus = new Map();
    const count = (step) => (row) => {
        const line = row.join(" ");
        surplus.set(line, (surplus.get(line) ?? 0) + step);
    };
    auditorRows.forEach(count(1));
    productRows.forEach(count(-1));
    const differences = [...surplus]
        .filter(([, extra]) => extra !== 0)
        .sort()
        .map(([line, extra]) => `  ${extra > 0 ? "auditor" : "product"}: ${line}`);
    if (differences.length === 0) return;
    const shown = differences.slice(0, MOST_LINES_SHOWN).join("\n");
    throw new Error(`The auditor disagrees on ${subject}:\n${shown}`);
}

export function agreeOn(subject, auditorValue, productValue) {
    agree(subject, [[auditorValue]], [[productValue]]);
}

/** What the product has stored, each row as an array. */
export function stored({ db }) {
    return async (...query) => (await sql(...query).execute(db)).rows.map(Object.values);
}
