// A little more than the average width of Inter's letters and digits, as a share of the font size.
const CHARACTER_EMS = 0.62;

/** About the least width in which a text can wrap without splitting a word or an amount. */
export function longestWordWidth(text: string, fontSize: number): number {
    const longest = Math.max(...text.split(/[ -]/).map((word) => word.length));
    return longest * CHARACTER_EMS * fontSize;
}
