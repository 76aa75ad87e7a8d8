import { type ReactElement } from "react";
import { addressOf } from "../http/addressOf";
import { type Input, useVisit } from "../http/visit";
import Button from "./Button";

interface PagerProps {
    next?: string;
    /** The search that every page shares. */
    keep?: Input;
    /** Where the list is, on a long page. */
    anchor?: string;
}

export default function Pager({ next, keep, anchor = "" }: PagerProps): ReactElement | null {
    const { path, input } = useVisit();
    const pageAt = (cursor?: string): string => addressOf(path, { ...keep, cursor }) + anchor;
    if (!next && !input.cursor) return null;
    return (
        <div className="buttons">
            {input.cursor && (
                <Button look="outline" href={pageAt()}>
                    Newest
                </Button>
            )}
            {next && (
                <Button look="outline" href={pageAt(next)}>
                    Older
                </Button>
            )}
        </div>
    );
}
