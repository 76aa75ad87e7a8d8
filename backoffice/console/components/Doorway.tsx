import { type ReactElement, type ReactNode } from "react";
import Brand from "./Brand";
import Document from "./Document";
import Feedback from "./Feedback";

interface DoorwayProps {
    title: string;
    children: ReactNode;
}

/** The page around one card, for someone who is not signed in. */
export default function Doorway({ title, children }: DoorwayProps): ReactElement {
    return (
        <Document title={title}>
            <main className="doorway">
                <Brand />
                <div className="card">
                    <h1>{title}</h1>
                    <Feedback />
                    {children}
                </div>
            </main>
        </Document>
    );
}
