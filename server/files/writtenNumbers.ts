// Numbers as files spell them: $1,234.50, or 1.234,50 from a spreadsheet set to another region.

import Big from "big.js";
import { type Checked, invalid, valid } from "../../rules/refusal";

const WITH_POINT = /^(\d+|[1-9]\d{0,2}([,\s']\d{3})+|(?=\.\d))(\.\d*)?$/;
const WITH_COMMA = /^(\d+|[1-9]\d{0,2}([.\s']\d{3})+),\d+$/;

/** Checks one file's numbers. It remembers the file's decimal mark, so that 1.234 cannot be misread. */
export function numberChecker(separator: string): (text: string) => Checked<string> {
    let fileMark: string | undefined;

    return (text) => {
        const digits = text.replace(/^(\$|usd)\s*|\s*(\$|usd)$/gi, "");
        if (/^[\d.]+e[+-]?\d+$/i.test(digits)) {
            return invalid(
                `“${text}” may have lost digits to scientific notation. Write it in full.`,
            );
        }
        const hasPointForm = WITH_POINT.test(digits);
        const hasCommaForm = WITH_COMMA.test(digits);
        if (!hasPointForm && !hasCommaForm) {
            return invalid(`“${text}” is not a number of zero or more, like 24.53.`);
        }
        if (hasPointForm && hasCommaForm && separator !== ",") {
            return invalid(
                `The comma in “${text}” could mark thousands or decimals. Use a decimal point.`,
            );
        }
        const mark = hasPointForm ? "." : ",";
        if (digits.includes(mark) && (fileMark ??= mark) !== mark) {
            return invalid(
                `“${text}” marks decimals unlike the numbers before it. Use points throughout.`,
            );
        }
        const [whole = "", fraction = ""] = digits.split(mark);
        return valid(new Big(`0${whole.replace(/\D/g, "")}.${fraction}`).toFixed());
    };
}
