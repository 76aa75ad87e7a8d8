// The auditor's own NYSE calendar. A moment is Eastern time, written "2027-01-04 15:59".

const DAY_MS = 86_400_000;
const [SUNDAY, MONDAY, THURSDAY, SATURDAY] = [0, 1, 4, 6];

const dayAt = (ms) => new Date(ms).toISOString().slice(0, 10);
const dateOf = (year, month, date) => dayAt(Date.UTC(year, month - 1, date));
const weekdayOf = (day) => new Date(day).getUTCDay();

export const daysAfter = (day, count) => dayAt(Date.parse(day) + count * DAY_MS);
export const daysFrom = (first, last) => (Date.parse(last) - Date.parse(first)) / DAY_MS;

/** Keeps the day of the month, or takes the last of a shorter month. */
export function monthsAfter(day, count) {
    const [year, month, date] = day.split("-").map(Number);
    return [dateOf(year, month + count, date), dateOf(year, month + count + 1, 0)].sort()[0];
}

function weekdayFrom(day, weekday) {
    return daysAfter(day, (weekday - weekdayOf(day) + 7) % 7);
}

function observed(day) {
    return daysAfter(day, { [SATURDAY]: -1, [SUNDAY]: 1 }[weekdayOf(day)] ?? 0);
}

/** By the Paschal full moon, as it falls from 1900 to 2199. */
function goodFriday(year) {
    const daysToMoon = (19 * (year % 19) + 24) % 30;
    const fullMoon = dateOf(year, 3, 21 + daysToMoon - (daysToMoon >= 28 ? 1 : 0));
    return daysAfter(weekdayFrom(daysAfter(fullMoon, 1), SUNDAY), -2);
}

const thanksgiving = (year) => weekdayFrom(`${year}-11-22`, THURSDAY);

function holidaysOf(year) {
    return [
        ...["01-01", "06-19", "07-04", "12-25"].map((date) => observed(`${year}-${date}`)),
        ...["01-15", "02-15", "05-25", "09-01"].map((from) =>
            weekdayFrom(`${year}-${from}`, MONDAY),
        ),
        goodFriday(year),
        thanksgiving(year),
    ];
}

function isOpen(day, closures) {
    if ([SATURDAY, SUNDAY].includes(weekdayOf(day)) || closures.has(day)) return false;
    return !holidaysOf(parseInt(day)).includes(day);
}

/** The nearest open day after `day`, or before it with a step of -1. */
export function nextOpenDay(day, closures, step = 1) {
    const next = daysAfter(day, step);
    return isOpen(next, closures) ? next : nextOpenDay(next, closures, step);
}

export function cutoffOf(day) {
    const isEve = ["07-03", "12-24"].includes(day.slice(5));
    const closesEarly = isEve || day === daysAfter(thanksgiving(parseInt(day)), 1);
    return `${day} ${closesEarly ? "13:00" : "16:00"}`;
}

export function tradeDateOf(moment, closures) {
    const day = moment.slice(0, 10);
    return isOpen(day, closures) && moment < cutoffOf(day) ? day : nextOpenDay(day, closures);
}
