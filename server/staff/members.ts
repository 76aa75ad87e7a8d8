// Who may use the console, and in what role.

import { checkName } from "../../rules/contact";
import { checkLoginId, normalLoginId } from "../../rules/passwords";
import { fieldRefusal } from "../../rules/refusal";
import { clearLockout } from "../access/lockout";
import { takeTurn } from "../db/locks";
import { inTransaction } from "../db/transaction";
import { recordStaffAction, type StaffAction } from "../messages/staffActions";
import { accepted, notFound, refuse } from "../refusals";
import { type Services } from "../services";
import { blankCredentials } from "./credentials";
import { type StaffMember, type StaffRole } from "./roles";
import { endSessionsOf } from "./sessions";
import { staffLockoutKey } from "./signIn";

export interface StaffListing extends StaffMember {
    standing: "active" | "invited" | "off";
    signedInAt: Date | null;
}

/** The command line has no hands to name: whoever uses it needs no second person anyway. */
type LinkMaker = StaffAction & { hands?: string[] };

export async function listStaff(services: Services): Promise<StaffListing[]> {
    const rows = await services.db
        .selectFrom("staff")
        .select(["id", "loginId", "name", "role", "linkHolders"])
        .select(["signedInAt", "active", "setUpExpiresAt"])
        .orderBy("active", "desc")
        .orderBy("name")
        .execute();
    return rows.map(({ active, setUpExpiresAt, ...member }) => {
        const standingWhenOn = setUpExpiresAt ? "invited" : "active";
        return { ...member, standing: active ? standingWhenOn : "off" };
    });
}

export function addStaff(
    services: Services,
    typed: { loginId: string; name: string; role: StaffRole },
    by: LinkMaker,
): Promise<{ id: string; setUpToken: string }> {
    return inTransaction(services, async (tx) => {
        const name = accepted(checkName(typed.name), "name");
        const loginId = accepted(checkLoginId(typed.loginId), "loginId");
        const { setUpToken, columns } = blankCredentials(tx, by.hands);
        const added = await tx.db
            .insertInto("staff")
            .values({ loginId, name, role: typed.role, ...columns, createdAt: tx.clock.now() })
            .onConflict((conflict) => conflict.column("loginId").doNothing())
            .returning("id")
            .executeTakeFirst();
        if (!added)
            refuse(fieldRefusal("login_taken", "loginId", `The login ${loginId} is taken.`), 409);
        await recordStaffAction(tx, by, {
            detail: `Added ${name} (${loginId}) to the staff as ${typed.role}.`,
        });
        return { id: added.id, setUpToken };
    });
}

/** For a forgotten password or a lost phone: voids both, and gives a new set-up token. */
export function resetStaff(services: Services, loginId: string, by: LinkMaker): Promise<string> {
    return inTransaction(services, async (tx) => {
        await clearLockout(tx, staffLockoutKey(loginId));
        const { setUpToken, columns } = blankCredentials(tx, by.hands);
        const member = await tx.db
            .updateTable("staff")
            .set(columns)
            .where("loginId", "=", normalLoginId(loginId))
            .returning(["id", "loginId", "active"])
            .executeTakeFirst();
        if (!member) notFound("staff login");
        if (!member.active)
            refuse({ code: "switched_off", message: "Switch this login on before resetting it." });
        await endSessionsOf(tx, member.id);
        await recordStaffAction(tx, by, {
            detail: `Reset the password and authenticator of ${member.loginId}.`,
        });
        return setUpToken;
    });
}

async function countAdministrators(tx: Services): Promise<number> {
    const members = await listStaff(tx);
    return members.filter(({ role, standing }) => role === "administrator" && standing === "active")
        .length;
}

export function changeStaff(
    services: Services,
    loginId: string,
    change: { role: StaffRole; active: boolean },
    by: StaffAction,
): Promise<void> {
    return inTransaction(services, async (tx) => {
        await takeTurn(tx, "staff roles");
        const hadAdministrator = (await countAdministrators(tx)) > 0;
        const member = await tx.db
            .updateTable("staff")
            .set({ role: change.role, active: change.active })
            .where("loginId", "=", normalLoginId(loginId))
            .returning(["id", "loginId"])
            .executeTakeFirst();
        if (!member) notFound("staff login");
        if (hadAdministrator && (await countAdministrators(tx)) === 0) {
            refuse(
                {
                    code: "last_administrator",
                    message: "Make someone else an administrator first.",
                },
                409,
            );
        }
        if (!change.active) await endSessionsOf(tx, member.id);
        const detail = `Set the staff login ${member.loginId} to ${change.role}, switched ${change.active ? "on" : "off"}.`;
        await recordStaffAction(tx, by, { detail });
    });
}
