import { type LucideIcon } from "lucide-react";
import { type ReactElement, type ReactNode } from "react";
import { type Tone } from "./tones";

interface RowProps {
    icon: LucideIcon;
    tone?: Tone;
    title: ReactNode;
    note?: ReactNode;
    /** An amount, a pill or a control, at the right. */
    end?: ReactNode;
}

export default function Row({
    icon: Icon,
    tone = "plain",
    title,
    note,
    end,
}: RowProps): ReactElement {
    return (
        <span className="row">
            <span className={`tile ${tone}`}>
                <Icon />
            </span>
            <span className="row-text">
                <strong>{title}</strong> {note && <small>{note}</small>}
            </span>
            {end && <span className="row-end">{end}</span>}
        </span>
    );
}
