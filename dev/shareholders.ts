import { z } from "zod";
import { typed, typedDay } from "../contract/common";
import { checkEmail, checkName, checkTaxId } from "../rules/contact";
import { checkMobile } from "../rules/mobile";
import { normalLoginId } from "../rules/passwords";
import { setCredentials } from "../server/access/credentials";
import { hashPassword } from "../server/access/passwords";
import { insertBankLink, markBankVerified } from "../server/banks/links";
import { inTransaction } from "../server/db/transaction";
import { parsed } from "../server/refusals";
import { type Services } from "../server/services";
import { insertShareholder } from "../server/shareholders/records";

const testShareholder = z.object({
    loginId: z.string().min(1).transform(normalLoginId),
    password: z.string().min(1),
    name: typed(checkName),
    email: typed(checkEmail),
    mobile: typed(checkMobile),
    taxId: typed(checkTaxId),
    birthDate: typedDay,
});
export type TestShareholder = z.input<typeof testShareholder>;

export interface Enrolled {
    id: string;
    bankLinkId: string;
}

const ADDRESS = { line1: "214 Larkspur Lane", city: "Madison", state: "WI", zip: "53711" };
const BANK = {
    bankName: "Prairie Credit Union",
    routingNumber: "012345672",
    accountNumber: "000420042",
    accountType: "checking",
} as const;

/** A shareholder with a login, a verified mobile and a long-standing bank, skipping every code. */
export async function enrollShareholder(services: Services, details: unknown): Promise<Enrolled> {
    const { loginId, password, ...person } = parsed(testShareholder, details);
    const passwordHash = await hashPassword(password);
    return inTransaction(services, async (tx) => {
        const id = await insertShareholder(tx, { ...person, address: ADDRESS });
        await setCredentials(tx, id, { loginId, passwordHash, mobile: person.mobile });
        const bankLinkId = await insertBankLink(tx, id, BANK);
        await markBankVerified(tx, bankLinkId);
        return { id, bankLinkId };
    });
}
