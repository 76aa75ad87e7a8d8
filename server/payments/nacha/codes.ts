const MEANINGS: Record<string, string> = {
    R01: "insufficient funds",
    R02: "account closed",
    R03: "no such account",
    R04: "invalid account number",
    R07: "authorization revoked",
    R08: "payment stopped",
    R09: "uncollected funds",
    R10: "not authorized",
    R11: "not as authorized",
    R16: "account frozen",
    R20: "not a transaction account",
    R23: "credit refused",
    C01: "new account number",
    C02: "new routing number",
    C03: "new routing and account numbers",
    C05: "new account type",
};

/** "insufficient funds (code R01)", or the code alone when it is not one we know. */
export function describeCode(code: string): string {
    const meaning = MEANINGS[code];
    return meaning ? `${meaning} (code ${code})` : `code ${code}`;
}
