import { type ReactElement, type ReactNode } from "react";

interface CardProps {
    id?: string;
    title?: string;
    /** A line under the title. */
    note?: ReactNode;
    /** Sits at the right of the title. */
    corner?: ReactNode;
    children?: ReactNode;
}

export default function Card({ id, title, note, corner, children }: CardProps): ReactElement {
    return (
        <section id={id} className="card">
            {title && (
                <div className="card-head">
                    <div>
                        <h2>{title}</h2>
                        {note && <p className="muted">{note}</p>}
                    </div>
                    {corner}
                </div>
            )}
            {children}
        </section>
    );
}
