import { type ReactElement } from "react";
import { formatCutoff } from "../../../rules/calendar";
import { formatCount, formatShortDay } from "../../../rules/format";
import Banner from "../components/Banner";
import { type CloseDay } from "./closeDay";
import MissingNavs from "./MissingNavs";

interface BlockersProps {
    closeDay: CloseDay;
}

/** What stands between this day and its close. */
export default function Blockers({ closeDay }: BlockersProps): ReactElement {
    const { day, funds, status, isPastCutoff } = closeDay;
    const moved = funds.filter(({ askedNav }) => askedNav);
    const missing = status.waiting.filter(
        (nav) =>
            nav.day < day ||
            (nav.day === day && !moved.some(({ ticker }) => ticker === nav.ticker)),
    );

    if (!isPastCutoff) {
        return (
            <Banner tone="indigo">
                <strong>Orders come in until {formatCutoff(day)}.</strong> The day’s NAVs can be
                entered after that.
            </Banner>
        );
    }
    return (
        <>
            {status.nextDay < day && (
                <Banner tone="indigo">
                    <strong>The days from {formatShortDay(status.nextDay)} are still open.</strong>{" "}
                    This close takes them all, in order.
                </Banner>
            )}
            {status.nextDay <= day && day < status.closableThrough && (
                <Banner tone="indigo">
                    <strong>
                        The days through {formatShortDay(status.closableThrough)} are open too.
                    </strong>{" "}
                    Close them one at a time, or load a file of their NAVs and{" "}
                    <a href={`/close?day=${status.closableThrough}`}>close them together</a>.
                </Banner>
            )}
            {moved.map(({ ticker, name, unsettled }) => (
                <Banner key={ticker} tone="amber">
                    <strong>{name} moved more than 5%.</strong> Correct it, or have a second person{" "}
                    <a href="/approvals">approve it</a>.
                    {unsettled > 0 &&
                        ` Its ${formatCount(unsettled, "order waits", "orders wait")}.`}
                </Banner>
            ))}
            <MissingNavs missing={missing} />
        </>
    );
}
