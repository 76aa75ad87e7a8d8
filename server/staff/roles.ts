/** In rising order: each role may do everything that the ones before it may. */
export const STAFF_ROLES = ["viewer", "operator", "administrator"] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

export const ROLE_NAMES: Record<StaffRole, string> = {
    viewer: "Viewer",
    operator: "Operator",
    administrator: "Administrator",
};

export interface StaffMember {
    id: string;
    loginId: string;
    name: string;
    role: StaffRole;
    /** Other logins that could have taken this one over, by way of a set-up link. */
    linkHolders: string[];
}

export function hasRole(member: StaffMember, least: StaffRole): boolean {
    return STAFF_ROLES.indexOf(member.role) >= STAFF_ROLES.indexOf(least);
}
