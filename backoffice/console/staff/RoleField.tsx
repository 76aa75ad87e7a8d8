import { type ReactElement } from "react";
import { ROLE_NAMES, type StaffRole } from "../../../server/staff/roles";
import Field from "../components/Field";

interface RoleFieldProps {
    initial: StaffRole;
}

export default function RoleField({ initial }: RoleFieldProps): ReactElement {
    return (
        <Field
            name="role"
            label="Role"
            hint="Viewers only read. Operators do the day’s work, and approve requests. Administrators also manage staff."
            initial={initial}
            choices={Object.entries(ROLE_NAMES)}
        />
    );
}
