import { ChevronLeft, User } from "lucide-react";
import { type ReactElement, type ReactNode } from "react";
import { useVisit } from "../http/visit";
import Document from "./Document";
import Feedback from "./Feedback";
import Rail from "./Rail";

interface PageProps {
    /** The line in capitals over the title. */
    section: string;
    /** Makes that line a link back. */
    backTo?: string;
    title: string;
    /** Spans both columns. */
    lead?: ReactNode;
    /** The narrow column, which follows the main one on a phone unless `isSideFirst`. */
    side?: ReactNode;
    isSideFirst?: boolean;
    children: ReactNode;
}

export default function Page({
    section,
    backTo,
    title,
    lead,
    side,
    isSideFirst,
    children,
}: PageProps): ReactElement {
    const { staff } = useVisit();
    return (
        <Document title={title}>
            <Rail />
            <main id="content" className="page">
                <div className="heading">
                    <div>
                        {backTo ? (
                            <a className="eyebrow" href={backTo}>
                                <ChevronLeft />
                                {section}
                            </a>
                        ) : (
                            <p className="eyebrow">{section}</p>
                        )}
                        <h1>{title}</h1>
                    </div>
                    <a
                        className="round"
                        href="/me"
                        aria-label={`Signed in as ${staff?.name}`}
                        title={staff?.name}
                    >
                        <User />
                    </a>
                </div>
                <Feedback />
                {lead}
                <div className={isSideFirst ? "columns side-first" : "columns"}>
                    <div className="stack">{children}</div>
                    {side && <div className="stack side">{side}</div>}
                </div>
            </main>
        </Document>
    );
}
