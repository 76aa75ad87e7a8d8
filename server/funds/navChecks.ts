// Judging NAVs before they are loaded: which are faulty, which are new, and which move over 5%.

import Big from "big.js";
import { sql } from "kysely";
import { isBusinessDay } from "../../rules/calendar";
import { type Day } from "../../rules/days";
import { type Nav, toNav } from "../../rules/money";
import { loadClosures } from "../calendar/calendar";
import { tradeDateAt } from "../calendar/cutoff";
import { refuseFile } from "../files/faults";
import { type Services } from "../services";

export interface NavEntry {
    /** Where it came from, for messages: "navs.csv, line 12", or the fund's name when typed. */
    place: string;
    ticker: string;
    day: Day;
    /** Rounded to four places here. */
    nav: string;
}

export interface LargeMove extends Omit<NavEntry, "nav"> {
    before: Nav;
    after: Nav;
}

const LARGEST_PLAIN_MOVE = "0.05";
const NAV_CEILING = "1000000";

/** A fund's NAVs by day. Those being loaded carry their entry. */
type Series = Map<Day, { nav: Nav; entry?: NavEntry }>;

export function navMove(before: Nav, after: Nav): Big {
    return new Big(after).minus(before).div(before);
}

export function isLargeMove(before: Nav, after: Nav): boolean {
    return navMove(before, after).abs().gt(LARGEST_PLAIN_MOVE);
}

/** Every fund's NAVs from the last one before `from`, by ticker. */
async function storedSeries(tx: Services, from: Day): Promise<Map<string, Series>> {
    const { rows } = await sql<{ ticker: string; navs: [Day, Nav][] }>`
        select ticker, array_to_json(array(
            select json_build_array(date, nav::text) from navs
            where fund_id = funds.id and date >= coalesce(
                (select max(date) from navs where fund_id = funds.id and date < ${from}), ${from})
        )) as navs
        from funds
    `.execute(tx.db);
    return new Map(
        rows.map(({ ticker, navs }) => [ticker, new Map(navs.map(([day, nav]) => [day, { nav }]))]),
    );
}

interface Market {
    closures: ReadonlySet<Day>;
    /** The first day whose cutoff has not passed. */
    openDay: Day;
}

function faultIn(
    { ticker, day, nav }: NavEntry,
    series: Series | undefined,
    market: Market,
): string | undefined {
    if (!series) return `There is no fund ${ticker}.`;
    if (new Big(nav).lte(0) || new Big(nav).gte(NAV_CEILING))
        return `A NAV must be above 0 and under 1,000,000, not ${nav}.`;
    if (!isBusinessDay(day, market.closures))
        return `The exchange was closed on ${day}, so it is no business day and has no NAV.`;
    if (day >= market.openDay)
        return `The cutoff on ${day} has not passed, so its NAV is not known yet.`;

    const known = series.get(day);
    if (!known || known.nav === nav) return undefined;
    return known.entry
        ? `${ticker} has two NAVs for ${day}: ${nav} here and ${known.nav} at ${known.entry.place}.`
        : `${ticker} already has the NAV ${known.nav} for ${day}. Change it with a NAV correction (navs correct on the command line).`;
}

function largeMovesIn(series: Series): LargeMove[] {
    const points = [...series].sort(([first], [second]) => (first < second ? -1 : 1));
    return points.flatMap(([day, after], index) => {
        const before = points[index - 1]?.[1];
        const entry = after.entry ?? before?.entry;
        if (!before || !entry || !isLargeMove(before.nav, after.nav)) return [];
        return {
            place: entry.place,
            ticker: entry.ticker,
            day,
            before: before.nav,
            after: after.nav,
        };
    });
}

/** Refuses bad entries; otherwise gives those not yet stored, and their moves over 5%. */
export async function checkEntries(
    tx: Services,
    given: readonly NavEntry[],
): Promise<{ fresh: NavEntry[]; largeMoves: LargeMove[] }> {
    const entries = given.map((entry) => ({ ...entry, nav: toNav(entry.nav) }));
    const closures = await loadClosures(tx);
    const market = { closures, openDay: tradeDateAt(tx.clock.now(), closures) };
    const firstDay = entries.reduce(
        (first, { day }) => (day < first ? day : first),
        market.openDay,
    );
    const seriesOf = await storedSeries(tx, firstDay);

    const fresh: NavEntry[] = [];
    const faults: string[] = [];
    for (const entry of entries) {
        const series = seriesOf.get(entry.ticker);
        const fault = faultIn(entry, series, market);
        if (fault) faults.push(`${entry.place}: ${fault}`);
        else if (series && !series.has(entry.day)) {
            series.set(entry.day, { nav: entry.nav, entry });
            fresh.push(entry);
        }
    }
    if (faults.length > 0) refuseFile(faults);

    return { fresh, largeMoves: [...seriesOf.values()].flatMap(largeMovesIn) };
}

export async function findLargeMoves(
    services: Services,
    entries: readonly NavEntry[],
): Promise<LargeMove[]> {
    return (await checkEntries(services, entries)).largeMoves;
}
