import Big from "big.js";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import type { ReactElement } from "react";
import type { IraStanding } from "../../../contract/ira";
import { formatDay, formatRoundDollars } from "../../../rules/format";
import { ZERO } from "../../../rules/money";
import type { RequiredDistribution } from "../../../rules/requiredDistribution";
import type { Action } from "../buttons/Button";
import Notice from "../feedback/Notice";

function standingWords(required: RequiredDistribution): string {
    const { year, due, missedLastYear, taken, scheduled } = required;
    const missed = ZERO.lt(missedLastYear)
        ? `, plus ${formatRoundDollars(missedLastYear)} not taken for ${year - 1}`
        : "";
    return (
        `Your ${year} required distribution is ${formatRoundDollars(due)}${missed}: ` +
        `${formatRoundDollars(taken)} taken and ${formatRoundDollars(scheduled)} scheduled.`
    );
}

function catchUpAdvice({ year, missedLastYear, taken }: RequiredDistribution): string {
    if (new Big(taken).gte(missedLastYear)) return "";
    return ` Unless an IRA elsewhere covered ${year - 1}, make it up soon: the IRS penalty is lower if you do.`;
}

interface RequiredDistributionNoticeProps {
    standing: IraStanding | undefined;
    action?: Action;
}

/** Due, taken, scheduled and remaining. It shows nothing to an owner with none due. */
export default function RequiredDistributionNotice({
    standing,
    action,
}: RequiredDistributionNoticeProps): ReactElement | null {
    const required = standing?.requiredDistribution;
    if (!required) return null;
    const { remaining, lastTradeDate } = required;

    if (ZERO.eq(remaining)) {
        return (
            <Notice tone="gain" title="Nothing more to take.">
                {standingWords(required)}
            </Notice>
        );
    }
    return (
        <Notice
            tone="amber"
            icon={CalendarClock}
            title={`${formatRoundDollars(remaining)} left to take by ${formatDay(lastTradeDate)}.`}
            action={action}
        >
            {standingWords(required) + catchUpAdvice(required)}
        </Notice>
    );
}
