import { type Address, type Profile } from "../../contract/profile";
import { notFound } from "../refusals";
import { type Services } from "../services";

export type NewAddress = Omit<Address, "line2"> & { line2?: string | null };

interface AddressColumns extends Omit<Address, "line1" | "line2"> {
    addressLine1: string;
    addressLine2: string | null;
}

export function addressColumns({ line1, line2, city, state, zip }: NewAddress): AddressColumns {
    return { addressLine1: line1, addressLine2: line2 ?? null, city, state, zip };
}

export async function loadProfile(services: Services, userId: string): Promise<Profile> {
    const user = await services.db
        .selectFrom("users")
        .selectAll()
        .where("id", "=", userId)
        .executeTakeFirst();
    if (!user) notFound("shareholder");
    const { addressLine1: line1, addressLine2: line2, city, state, zip } = user;
    return {
        id: user.id,
        loginId: user.loginId ?? "",
        name: user.name,
        birthDate: user.birthDate,
        taxIdLast4: user.taxIdLast4,
        email: user.email,
        mobile: user.mobileE164,
        mobileVerified: user.mobileVerified,
        address: { line1, line2, city, state, zip },
        disputed: user.disputedAt !== null,
    };
}
