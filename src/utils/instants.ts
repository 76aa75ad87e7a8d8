// Moments, such as a sign-in, in the device's own time zone. Trade dates are days, not moments.

import { lightFormat } from "date-fns/lightFormat";
import type { Day } from "../../rules/days";
import { formatDay, formatShortDay, unbroken } from "../../rules/format";

/** ISO 8601, or milliseconds since 1970 */
type Instant = string | number;

export function localDay(instant: Instant): Day {
    return lightFormat(instant, "yyyy-MM-dd");
}

/** 9:14 am */
export function formatTime(instant: Instant): string {
    return unbroken(lightFormat(instant, "h:mm aaa"));
}

/** Jan 7, 9:14 am */
export function formatInstant(instant: Instant): string {
    return `${unbroken(formatShortDay(localDay(instant)))}, ${formatTime(instant)}`;
}

/** Jan 7, 2027, 9:14 am */
export function formatInstantInFull(instant: Instant): string {
    return `${unbroken(formatDay(localDay(instant)))}, ${formatTime(instant)}`;
}
