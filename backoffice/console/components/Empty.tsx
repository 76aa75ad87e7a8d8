import { type LucideIcon } from "lucide-react";
import { type ReactElement, type ReactNode } from "react";

interface EmptyProps {
    icon: LucideIcon;
    title: string;
    note: string;
    children?: ReactNode;
}

export default function Empty({ icon: Icon, title, note, children }: EmptyProps): ReactElement {
    return (
        <div className="empty">
            <span className="tile indigo">
                <Icon />
            </span>
            <strong>{title}</strong>
            <p className="muted">{note}</p>
            {children}
        </div>
    );
}
