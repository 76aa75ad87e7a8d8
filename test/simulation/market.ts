// What staff learn from the market: NAVs, distributions and closures, some late and some wrong.

import { declareClosure } from "../../server/calendar/closures";
import { correctNav } from "../../server/corrections/correctNav";
import { loadDistributions } from "../../server/funds/distributions";
import { loadNavs } from "../../server/funds/navs";
import { givenFund } from "../support/fixtures";
import { STAFF } from "../support/world";
import { daysAfter, nextOpenDay } from "./auditor/calendar";
import { dollarText, navText, rateText } from "./auditor/numbers";

export const FIRST_NAV_DAY = "2026-12-31";

// From a fund where a cent is a hundred share units to one where a share unit is six cents.
const FIRST_NAVS = { PENY: 1_0437n, BOND: 10_1300n, GROW: 24_3100n, DEAR: 612_1900n };

export async function openFunds(world) {
    const leastFirstCents = 250_00n;
    const funds = [];
    for (const [ticker, nav] of Object.entries(FIRST_NAVS)) {
        const terms = {
            nav: navText(nav),
            navDate: FIRST_NAV_DAY,
            minInitial: dollarText(leastFirstCents),
        };
        const { id } = await givenFund(world, ticker, terms);
        funds.push({
            id,
            ticker,
            nav,
            leastFirstCents,
            navs: new Map([[FIRST_NAV_DAY, nav]]),
            distributions: new Map(),
        });
    }
    return funds;
}

function moved(random, nav, mostBasisPoints) {
    return nav + (nav * BigInt(random.between(-mostBasisPoints, mostBasisPoints))) / 10_000n;
}

function strikeNavs(sim, day) {
    const { random } = sim;
    for (const fund of sim.funds) {
        fund.nav = moved(random, fund.nav, random.chance(0.02) ? 900 : 150);
        const daysLate = random.chance(0.04) ? random.between(1, 5) : 0;
        sim.unloadedNavs.push({ fund, day, nav: fund.nav, arrives: daysAfter(day, daysLate) });
    }
    sim.struckThrough = day;
}

/** For the evening: strikes each day's NAVs up to today, and loads those that have arrived. */
export async function publishNavs(sim, arrivedBy = sim.today) {
    const nextDay = () => nextOpenDay(sim.struckThrough, sim.closures);
    while (nextDay() <= sim.today) strikeNavs(sim, nextDay());

    const arrived = sim.unloadedNavs.filter(({ arrives }) => arrives <= arrivedBy);
    sim.unloadedNavs = sim.unloadedNavs.filter(({ arrives }) => arrives > arrivedBy);
    const entries = arrived.map(({ fund: { ticker }, day, nav }) => ({
        place: ticker,
        ticker,
        day,
        nav: navText(nav),
    }));
    await loadNavs(sim.world.services, { entries, acceptMoves: true }, STAFF);
    for (const { fund, day, nav } of arrived) fund.navs.set(day, nav);
}

/** Favours the days that most hangs on: ex-dates, and the last of a quarter. */
function dayToCorrect({ random }, fund) {
    const recent = [...fund.navs.keys()].sort().slice(-70);
    const quarterOf = (day) => Math.ceil(day.slice(5, 7) / 3);
    const weighty = recent.filter(
        (day, index) =>
            fund.distributions.has(day) || quarterOf(day) !== quarterOf(recent[index + 1] ?? day),
    );
    return random.pick(
        weighty.length > 0 && random.chance(0.2) ? weighty : recent.slice(-random.pick([3, 70])),
    );
}

export async function correctPastNav(sim) {
    const fund = sim.random.pick(sim.funds);
    const day = dayToCorrect(sim, fund);
    const nav = moved(sim.random, fund.navs.get(day), 400);
    await correctNav(sim.world.services, { ticker: fund.ticker, day, nav: navText(nav) }, STAFF);
    fund.navs.set(day, nav);
}

async function distribute(sim, daysAhead) {
    const { random } = sim;
    const { ticker, nav, distributions } = random.pick(sim.funds);
    const exDate = nextOpenDay(daysAfter(sim.today, daysAhead - 1), sim.closures);
    if (distributions.has(exDate) || exDate <= FIRST_NAV_DAY) return;

    const rate = () => BigInt(random.between(1, Number(nav)));
    const rates = [rate(), random.pick([0n, rate()]), random.pick([0n, rate()])];
    const [income, shortGain, longGain] = rates.map(rateText);
    const payDate = daysAfter(exDate, random.between(0, 5));
    const entry = { place: ticker, ticker, exDate, payDate, income, shortGain, longGain };
    await loadDistributions(sim.world.services, [entry], STAFF);
    distributions.set(exDate, rates);
}

export const declareDistribution = (sim) => distribute(sim, sim.random.pick([0, 1, 10]));
export const loadLateDistribution = (sim) => distribute(sim, -sim.random.between(1, 30));

export async function shutExchange(sim) {
    const date = nextOpenDay(
        daysAfter(sim.today, sim.struckThrough < sim.today ? -1 : 0),
        sim.closures,
    );
    const movedTo = nextOpenDay(date, sim.closures);
    const paying = sim.funds.filter(({ distributions }) => distributions.has(date));
    if (paying.some(({ distributions }) => distributions.has(movedTo))) return;

    await declareClosure(sim.world.services, { date, reason: "A storm" }, STAFF);
    sim.closures.add(date);
    for (const { distributions } of paying) {
        distributions.set(movedTo, distributions.get(date)).delete(date);
    }
    for (const order of sim.owners.flatMap((owner) => owner.orders)) {
        if (order.day === date && ["accepted", "held"].includes(order.state)) order.day = movedTo;
    }
}
