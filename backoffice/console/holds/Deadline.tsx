import { type ReactElement } from "react";
import { type Day, daysBetween } from "../../../rules/days";
import { formatShortDay } from "../../../rules/format";
import Pill from "../components/Pill";

const DAYS_OF_WARNING = 4;

interface DeadlineProps {
    /** Only a sale has one. */
    deadline: Day | null;
    today: Day;
}

export default function Deadline({ deadline, today }: DeadlineProps): ReactElement {
    if (!deadline) return <Pill tone="plain">No deadline</Pill>;
    const daysLeft = daysBetween(today, deadline);
    if (daysLeft < 0) return <Pill tone="loss">Was due {formatShortDay(deadline)}</Pill>;
    return (
        <Pill tone={daysLeft <= DAYS_OF_WARNING ? "amber" : "indigo"}>
            Pay by {formatShortDay(deadline)}
        </Pill>
    );
}
