import Big from "big.js";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import type { ReactElement } from "react";
import type { IraStanding } from "../../../contract/ira";
import { formatDay, formatRoundDollars } from "../../../rules/format";
import Notice from "../feedback/Notice";

interface RequiredDistributionNoticeProps {
    standing: IraStanding | undefined;
}

/** Due, taken, scheduled and remaining. It shows nothing to an owner with none due. */
export default function RequiredDistributionNotice({
    standing,
}: RequiredDistributionNoticeProps): ReactElement | null {
    const required = standing?.requiredDistribution;
    if (!required || new Big(required.due).eq(0)) return null;

    const { year, deadline, due, taken, scheduled, remaining } = required;
    const figures =
        `Your ${year} required distribution is ${formatRoundDollars(due)}: ` +
        `${formatRoundDollars(taken)} taken and ${formatRoundDollars(scheduled)} scheduled.`;

    if (new Big(remaining).eq(0))
        return (
            <Notice tone="gain" title="Nothing more to take.">
                {figures}
            </Notice>
        );
    return (
        <Notice
            tone="amber"
            icon={CalendarClock}
            title={`${formatRoundDollars(remaining)} left to take by ${formatDay(deadline)}.`}
        >
            {figures}
        </Notice>
    );
}
