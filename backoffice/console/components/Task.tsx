import { ChevronDown, type LucideIcon } from "lucide-react";
import { type ReactElement, type ReactNode } from "react";
import { useMayAct, useVisit } from "../http/visit";
import Form from "./Form";
import Row from "./Row";
import { type Tone } from "./tones";

interface TaskProps {
    action: string;

    icon: LucideIcon;
    tone?: Tone;
    title: string;
    note?: string;
    startsOpen?: boolean;
    children: ReactNode;
}

/** A row that opens to show its form, and stays open when that form is refused. */
export default function Task({
    action,
    startsOpen,
    children,
    ...row
}: TaskProps): ReactElement | null {
    const { input, refusal } = useVisit();
    const mayAct = useMayAct();
    if (!mayAct) return null;
    return (
        <details className="task" open={startsOpen ?? (refusal && input.action === action)}>
            <summary>
                <Row {...row} end={<ChevronDown />} />
            </summary>
            <Form action={action}>{children}</Form>
        </details>
    );
}
