import { CircleAlert, CircleCheck, Info, type LucideIcon, TriangleAlert } from "lucide-react";
import { type ReactElement, type ReactNode } from "react";
import { type Tone } from "./tones";

const ICONS: Record<Tone, LucideIcon> = {
    indigo: Info,
    plain: Info,
    amber: TriangleAlert,
    gain: CircleCheck,
    loss: CircleAlert,
};

interface BannerProps {
    tone: Tone;
    role?: "alert" | "status";
    children: ReactNode;
}

export default function Banner({ tone, role, children }: BannerProps): ReactElement {
    const Icon = ICONS[tone];
    return (
        <div className={`banner ${tone}`} role={role}>
            <Icon />
            <p>{children}</p>
        </div>
    );
}
