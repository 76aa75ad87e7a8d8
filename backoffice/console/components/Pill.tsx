import { type ReactElement, type ReactNode } from "react";
import { type Tone } from "./tones";

interface PillProps {
    tone: Tone;
    children: ReactNode;
}

export default function Pill({ tone, children }: PillProps): ReactElement {
    return <span className={`pill ${tone}`}>{children}</span>;
}
