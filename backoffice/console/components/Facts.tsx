import { type ReactElement, type ReactNode } from "react";

interface FactsProps {
    /** Values by label. One that is missing is left out. */
    facts: Record<string, ReactNode>;
}

export default function Facts({ facts }: FactsProps): ReactElement {
    const known = Object.entries(facts).filter(([, value]) => value);
    return (
        <dl className="facts">
            {known.map(([label, value]) => (
                <div key={label}>
                    <dt>{label}</dt>
                    <dd>{value}</dd>
                </div>
            ))}
        </dl>
    );
}
