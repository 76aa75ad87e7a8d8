import { type z } from "zod";
import { type accountDraft } from "../../contract/accounts";
import { checkCoOwnerBirthDate } from "../../rules/coOwner";
import { fieldRefusal } from "../../rules/refusal";
import { today } from "../clock";
import { accepted, refuse } from "../refusals";
import { type Services } from "../services";

/** A joint account has one co-owner, an adult other than the owner. No other account has any. */
export async function requireFitCoOwner(
    services: Services,
    userId: string,
    { registration, coOwner }: z.output<typeof accountDraft>,
): Promise<void> {
    if ((registration === "joint") !== Boolean(coOwner)) {
        const message = coOwner
            ? "Only a joint account has a co-owner."
            : "A joint account needs its co-owner’s name, date of birth and tax ID.";
        refuse(fieldRefusal("invalid_input", "coOwner", message), 400);
    }
    if (!coOwner) return;

    accepted(checkCoOwnerBirthDate(coOwner.birthDate, today(services.clock)), "coOwner.birthDate");
    const owner = await services.db
        .selectFrom("users")
        .select("taxIdSealed")
        .where("id", "=", userId)
        .executeTakeFirstOrThrow();
    if (services.keys.open(owner.taxIdSealed) === coOwner.taxId) {
        const message = "That is your own tax ID. Enter the co-owner’s.";
        refuse(fieldRefusal("invalid_input", "coOwner.taxId", message), 400);
    }
}
