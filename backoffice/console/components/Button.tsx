import { type LucideIcon } from "lucide-react";
import { type ReactElement, type ReactNode } from "react";

interface ButtonProps {
    look?: "solid" | "outline" | "caution" | "link";
    icon?: LucideIcon;
    /** Makes it a link. Otherwise it sends its form. */
    href?: string;
    /** Sent as `choice`, where a form has several buttons. */
    choice?: string;
    children: ReactNode;
}

export default function Button({
    look = "solid",
    icon: Icon,
    href,
    choice,
    children,
}: ButtonProps): ReactElement {
    const className = `button ${look}`;
    const face = (
        <>
            {Icon && <Icon />}
            {children}
        </>
    );
    if (href)
        return (
            <a className={className} href={href}>
                {face}
            </a>
        );
    return (
        <button className={className} name={choice && "choice"} value={choice}>
            {face}
        </button>
    );
}
