import { type Checked, invalid, valid } from "./refusal";

/** Reads 60, " 60 " or 60%. */
export function checkWholePercent(text: string, least: number): Checked<number> {
    const digits = text.trim().replace(/\s*%$/, "");
    const percent = Number(digits);
    return /^\d{1,3}$/.test(digits) && percent >= least && percent <= 100
        ? valid(percent)
        : invalid(`Enter a whole percent from ${least} to 100.`);
}
