import { type ReactElement } from "react";

interface GradientCardProps {
    label: string;
    figure: string;
    pill?: string;
    note: string;
}

export default function GradientCard({
    label,
    figure,
    pill,
    note,
}: GradientCardProps): ReactElement {
    return (
        <div className="gradient">
            <p className="spread">
                {label} {pill && <span className="pill">{pill}</span>}
            </p>
            <strong>{figure}</strong>
            <p>{note}</p>
        </div>
    );
}
