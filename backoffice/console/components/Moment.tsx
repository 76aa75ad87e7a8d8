import { type ReactElement } from "react";
import { formatEastern } from "../../../server/clock";
import Lines from "./Lines";

interface MomentProps {
    at: Date;
}

export default function Moment({ at }: MomentProps): ReactElement {
    return (
        <time dateTime={at.toISOString()}>
            <Lines
                first={formatEastern(at, "MMM d, yyyy")}
                second={formatEastern(at, "h:mm aaa 'ET'")}
            />
        </time>
    );
}
