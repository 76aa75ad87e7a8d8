// How a plan reads and looks, alike in the list, on its own page and in its form.

import type { LucideIcon } from "lucide-react-native";
import Banknote from "lucide-react-native/icons/banknote";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import type { Plan } from "../../../contract/plans";
import { type Day, dayOfMonth, yearOf } from "../../../rules/days";
import { formatDay, formatShortDay, formatWeekday, monthName } from "../../../rules/format";
import type { Frequency, PlanKind } from "../../../rules/terms";
import type { Tone } from "../../theme/theme";

interface KindLook {
    name: string;
    groupName: string;
    verb: string;
    flow: string;
    icon: LucideIcon;
    tone: Tone;
}

export const KIND_LOOKS: Record<PlanKind, KindLook> = {
    aip: {
        name: "Investment plan",
        groupName: "Automatic investments",
        verb: "Invest",
        flow: "Going in",
        icon: CalendarSync,
        tone: "indigo",
    },
    swp: {
        name: "Withdrawal plan",
        groupName: "Systematic withdrawals",
        verb: "Withdraw",
        flow: "Coming out",
        icon: Banknote,
        tone: "amber",
    },
};

export const FREQUENCY_NAMES: Record<Frequency, string> = {
    monthly: "Monthly",
    quarterly: "Quarterly",
    annually: "Annually",
};

export const PLAN_STATUS_LOOKS: Record<Plan["status"], { label: string; tone: Tone }> = {
    active: { label: "Active", tone: "gain" },
    paused: { label: "Paused", tone: "amber" },
    ended: { label: "Ended", tone: "muted" },
};

export const MARKET_CLOSED = "A run due when the market is closed trades the next business day.";

const DAYS_IN_EVERY_MONTH = 28;
const ORDINAL_SUFFIXES: Record<number, string> = { 1: "st", 2: "nd", 3: "rd" };

function ordinal(date: number): string {
    const isTeen = date > 10 && date < 20;
    const suffix = isTeen ? undefined : ORDINAL_SUFFIXES[date % 10];
    return `${date}${suffix ?? "th"}`;
}

/** Monthly on the 4th */
export function scheduleWords(
    frequency: Frequency,
    startDate: Day,
    nextDate: Day = startDate,
): string {
    const date = dayOfMonth(startDate);
    if (frequency === "annually") return `Every year on ${monthName(nextDate)} ${date}`;
    const inShortMonths = date > DAYS_IN_EVERY_MONTH ? ", or a shorter month’s last day" : "";
    return `${FREQUENCY_NAMES[frequency]} on the ${ordinal(date)}${inShortMonths}`;
}

/** Thu, Feb 4; or Feb 4, 2028 when it falls in another year. */
export function runDayWords(day: Day, today: Day): string {
    return yearOf(day) === yearOf(today) ? formatWeekday(day) : formatDay(day);
}

/** When the plan runs next, or since when it has not. */
export function standingWords({ nextDate, pausedOn, pauseReason }: Plan, today: Day): string {
    if (!pausedOn) return `Next ${runDayWords(nextDate, today)}`;
    return `${pauseReason ? "Since" : "Paused by you,"} ${formatShortDay(pausedOn)}`;
}

export function comingPauseWords(kind: PlanKind, day: Day): string {
    return kind === "swp"
        ? `At today’s value the fund can’t cover the ${formatDay(day)} run, so the plan would pause.`
        : `The ${formatDay(day)} run would go over your IRA limit, so the plan would pause.`;
}
