// Days as files spell them. Slashes are read month first, as Americans write them.

import { type Day, dayOf, isDay } from "../../rules/days";
import { monthName } from "../../rules/format";
import { type Checked, invalid, valid } from "../../rules/refusal";

const MONTHS = Array.from({ length: 12 }, (_, index) =>
    monthName(dayOf(2000, index + 1, 1)).toLowerCase(),
);

// The day is taken as written: shifting it by the offset would move a NAV to another day.
const TIME_OF_DAY = /[t ]\d{1,2}:\d{2}(:\d{2}(\.\d+)?)? ?([ap]m)? ?(z|utc|[+-]\d{2}(:?\d{2})?)?$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;

const SPELLINGS = [
    /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})$/,
    /^(?<month>\d{1,2})[-/](?<day>\d{1,2})[-/](?<year>\d{4}|\d{2})$/,
    /^(?<year>(19|20)\d{2})(?<month>\d{2})(?<day>\d{2})$/,
    /^(?<month>[a-z]{3,9})\.?[ -](?<day>\d{1,2})(st|nd|rd|th)?,?[ -](?<year>\d{4}|\d{2})$/,
    /^(?<day>\d{1,2})(st|nd|rd|th)?[ -]?(?<month>[a-z]{3,9})[.,]?[ -]?(?<year>\d{4}|\d{2})$/,
];

function monthNumber(month: string): number {
    return Number(month) || MONTHS.findIndex((name) => name.startsWith(month)) + 1;
}

function fullYear(year: string, latestYear: number): number {
    return year.length === 4 ? Number(year) : latestYear - ((latestYear - Number(year)) % 100);
}

export function checkWrittenDay(text: string, latestYear: number): Checked<Day> {
    const bare = text
        .toLowerCase()
        .replace(/\s+/g, " ")
        .replace(WEEKDAY, "")
        .replace(TIME_OF_DAY, "");
    for (const spelling of SPELLINGS) {
        const { year, month, day } = spelling.exec(bare)?.groups ?? {};
        if (!year || !month || !day) continue;
        const written = [fullYear(year, latestYear), monthNumber(month), day]
            .map((part) => String(part).padStart(2, "0"))
            .join("-");
        if (isDay(written)) return valid(written);
    }
    return invalid(`Write “${text}” as a date like 2027-01-31, or month first like 1/31/2027.`);
}
