import { z } from "zod";
import { typed } from "../../contract/common";
import { typedAddress } from "../../contract/profile";
import { checkBirthDate, checkEmail, checkName, checkTaxId } from "../../rules/contact";
import { type Day } from "../../rules/days";
import { checkMobile } from "../../rules/mobile";
import { fieldRefusal, valid } from "../../rules/refusal";
import { sendInvitations } from "../access/invitations";
import { today } from "../clock";
import { takeTurn } from "../db/locks";
import { inTransaction } from "../db/transaction";
import { recordStaffAction, type StaffAction } from "../messages/staffActions";
import { parsed, refuse } from "../refusals";
import { type Services } from "../services";
import { insertShareholder, type ShareholderDetails } from "./records";

function detailsSchema(day: Day): z.ZodType<ShareholderDetails> {
    return z.object({
        name: typed(checkName),
        birthDate: typed((text) => checkBirthDate(text, day)),
        taxId: typed(checkTaxId),
        email: typed(checkEmail),
        mobile: typed((text) => (text.trim() === "" ? valid(null) : checkMobile(text))).nullish(),
        address: typedAddress,
    });
}

/** One record a person, or limits that are set per person could be passed. */
async function requireNewTaxId(tx: Services, taxId: string): Promise<void> {
    await takeTurn(tx, "adding a shareholder");
    const alike = await tx.db
        .selectFrom("users")
        .select(["name", "taxIdSealed"])
        .where("taxIdLast4", "=", taxId.slice(-4))
        .execute();
    const holder = alike.find(({ taxIdSealed }) => tx.keys.open(taxIdSealed) === taxId);
    if (holder)
        refuse(fieldRefusal("tax_id_taken", "taxId", `${holder.name} already has that tax ID.`));
}

/** Takes the details as staff typed them, and e-mails an invitation. */
export function addShareholder(
    services: Services,
    input: ShareholderDetails,
    by: StaffAction,
): Promise<{ id: string }> {
    return inTransaction(services, async (tx) => {
        const details = parsed(detailsSchema(today(tx.clock)), input);
        await requireNewTaxId(tx, details.taxId);
        const id = await insertShareholder(tx, details);
        await sendInvitations(tx, [{ id, name: details.name, email: details.email }]);
        await recordStaffAction(tx, by, {
            userId: id,
            detail: `Added and invited ${details.name}.`,
        });
        return { id };
    });
}
