import { type ReactElement } from "react";
import { type Tone } from "./tones";

export interface Figure {
    label: string;
    value: string | number;
    tone?: Tone;
}

interface FiguresProps {
    figures: Figure[];
}

export default function Figures({ figures }: FiguresProps): ReactElement {
    return (
        <dl className="figures">
            {figures.map(({ label, value, tone = "plain" }) => (
                <div key={label} className={tone}>
                    <dt>{label}</dt>
                    <dd>{value.toLocaleString("en-US")}</dd>
                </div>
            ))}
        </dl>
    );
}
