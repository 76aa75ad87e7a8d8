import { type ReactElement } from "react";
import { LONGEST_REASON } from "../../../server/staff/reasons";
import Field from "./Field";

interface ReasonFieldProps {
    hint?: string;
}

export default function ReasonField({
    hint = "Kept in the audit trail.",
}: ReasonFieldProps): ReactElement {
    return <Field name="reason" label="Reason" hint={hint} maxLength={LONGEST_REASON} required />;
}
