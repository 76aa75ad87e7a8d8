/** Keeps each masked number in a sentence, such as •••• 0042, on one line. */
export function withUnbrokenMasks(text: string): string {
    return text.replaceAll("• ", "•\u00A0");
}
