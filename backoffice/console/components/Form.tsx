import { randomUUID } from "node:crypto";
import { type ReactElement, type ReactNode } from "react";
import { useVisit } from "../http/visit";
import { TypedContext } from "./typedText";

interface FormProps {
    /** One of the actions of the page's route. */
    action: string;
    /** What it acts on, where a page has this form more than once. */
    subject?: string;
    hasFile?: boolean;
    /** Its buttons are rival decisions, so Enter must not pick one. */
    needsChoice?: boolean;
    children: ReactNode;
}

export default function Form({
    action,
    subject,
    hasFile,
    needsChoice,
    children,
}: FormProps): ReactElement {
    const { formToken, input, refusal } = useVisit();
    const wasRefused = refusal && input.action === action && input.subject === subject;
    const sent = wasRefused
        ? { typed: input, faults: refusal.fields ?? {} }
        : { typed: {}, faults: {} };

    return (
        <form method="post" encType={hasFile ? "multipart/form-data" : undefined} noValidate>
            <input type="hidden" name="formToken" value={formToken} />
            {needsChoice && <button disabled hidden />}
            <input type="hidden" name="formId" value={randomUUID()} />
            <input type="hidden" name="action" value={action} />
            {subject && <input type="hidden" name="subject" value={subject} />}
            <TypedContext value={sent}>{children}</TypedContext>
        </form>
    );
}
