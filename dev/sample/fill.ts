// Lives the sample stories through three years, on a clock of its own, up to the present.

import { businessDayFrom, previousBusinessDay } from "../../rules/calendar";
import { unique } from "../../rules/collections";
import { addMonths, type Day, yearOf } from "../../rules/days";
import { loadClosures } from "../../server/calendar/calendar";
import { easternInstant, today } from "../../server/clock";
import { listDistributions, loadDistributions } from "../../server/funds/distributions";
import { addFund } from "../../server/funds/funds";
import { loadNavs } from "../../server/funds/navs";
import { deliverWaiting } from "../../server/messages/deliver";
import { runTodaysPlans } from "../../server/plans/runPlans";
import { type Services } from "../../server/services";
import { setStaffCredentials } from "../../server/staff/credentials";
import { addStaff } from "../../server/staff/members";
import { catchUp, closeEachEvening, closingTime } from "../evenings";
import { DEV_STAFF } from "../madeUpMarket";
import { enrollShareholder } from "../shareholders";
import { actAs, type Actor, DAY_OF_MONTH } from "./actor";
import { SAMPLE_FUNDS, sampleDistributions } from "./funds";
import { INVESTOR, RETIREE, SAMPLE_SHAREHOLDERS, SAMPLE_STAFF, TEST_PASSWORD } from "./logins";
import { INVESTOR_STORY, RETIREE_STORY, type Story, STORY_MONTHS } from "./stories";

const STORIES = new Map([
    [INVESTOR, INVESTOR_STORY],
    [RETIREE, RETIREE_STORY],
]);

const MORNING = 10;
const EVENING = 18;

async function addFunds(services: Services, firstDay: Day, lastYear: number): Promise<void> {
    const closures = await loadClosures(services);
    const day = previousBusinessDay(firstDay, closures);
    for (const { details } of SAMPLE_FUNDS) await addFund(services, details, DEV_STAFF);
    const entries = SAMPLE_FUNDS.map(({ details: { ticker }, firstNav }) => ({
        place: ticker,
        ticker,
        day,
        nav: firstNav,
    }));
    await loadNavs(services, { entries }, DEV_STAFF);
    await loadDistributions(services, sampleDistributions(firstDay, lastYear, closures), DEV_STAFF);
}

async function addPeople(services: Services): Promise<[Actor, Story][]> {
    for (const { secret, ...member } of SAMPLE_STAFF) {
        const { id } = await addStaff(services, member, DEV_STAFF);
        await setStaffCredentials(services, id, { password: TEST_PASSWORD, secret });
    }
    const cast: [Actor, Story][] = [];
    for (const person of SAMPLE_SHAREHOLDERS) {
        const actor = await actAs(services, await enrollShareholder(services, person));
        cast.push([actor, STORIES.get(person) ?? {}]);
    }
    return cast;
}

export async function fillSampleData(present: Services): Promise<void> {
    const closures = await loadClosures(present);
    const lastDay = today(present.clock);
    const dayIn = (month: number): Day =>
        businessDayFrom(addMonths(lastDay, month - STORY_MONTHS, DAY_OF_MONTH), closures);

    let now = easternInstant(dayIn(0), MORNING);
    // Three years of old alerts would bury the inbox.
    const nobody = { send: async (): Promise<void> => undefined };
    const past: Services = { ...present, clock: { now: () => now }, sms: nobody, mail: nobody };

    await addFunds(past, dayIn(0), yearOf(lastDay) + 1);
    const cast = await addPeople(past);
    const exDates = unique((await listDistributions(past)).map(({ exDate }) => exDate));

    for (let month = 0; month < STORY_MONTHS; month++) {
        // Closing every evening of three years would be slow, and most have nothing to book.
        for (const exDate of exDates.filter(
            (day) => dayIn(month - 1) < day && day < dayIn(month),
        )) {
            now = closingTime(exDate);
            await catchUp(past);
        }
        now = easternInstant(dayIn(month), MORNING);
        await catchUp(past);
        for (const [actor, story] of cast) await story[month]?.(actor);
        await runTodaysPlans(past);
        now = easternInstant(dayIn(month), EVENING);
        await catchUp(past);
    }
    await closeEachEvening(past, present.clock.now());
    now = present.clock.now();
    await catchUp(past);
    await deliverWaiting(past);
}
