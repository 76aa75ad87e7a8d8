// The money-weighted return: the one steady rate at which an investor's own deposits and
// withdrawals would have grown to what they hold. It is a ratio and not money, so floats will do.

import { type Day, addMonths, daysBetween } from "./days";

/** Negative when paid in. What is still held counts as paid out on the last day. */
export interface CashFlow {
    date: Day;
    amount: number;
}

interface PersonalReturn {
    periodReturn: number | null;
    annualReturn: number | null;
}

interface Solution {
    growth: number;
    from: Day;
    to: Day;
}

type Curve = (growth: number) => number;

const DAYS_A_YEAR = 365;

// "Growth" is the logarithm of what a dollar becomes over the whole period. Unlike an annual rate
// it stays moderate when a fortnight's loss annualizes to nearly −100%.
const FIRST_STEP = 0.01;
const STEP_RATIO = 1.3;
const WIDEST_GROWTH = 600;
const PRECISION = 1e-12;

function halveToZero(curve: Curve, inner: number, outer: number): number {
    const innerSign = Math.sign(curve(inner));
    while (Math.abs(outer - inner) > PRECISION) {
        const middle = (inner + outer) / 2;
        if (Math.sign(curve(middle)) === innerSign) inner = middle;
        else outer = middle;
    }
    return inner;
}

// Flows can balance at several rates. Searching outward finds the one nearest to no growth, and
// cannot overshoot as Newton's method does after a sharp loss.
function nearestZero(curve: Curve): number | null {
    const startSign = Math.sign(curve(0));
    if (startSign === 0) return 0;
    let inner = 0;
    for (let outer = FIRST_STEP; outer < WIDEST_GROWTH; outer *= STEP_RATIO) {
        for (const side of [startSign, -startSign]) {
            const hasCrossed = Math.sign(curve(side * outer)) !== startSign;
            if (hasCrossed) return halveToZero(curve, side * inner, side * outer);
        }
        inner = outer;
    }
    return null;
}

function solve(flows: readonly CashFlow[]): Solution | null {
    const moved = flows.filter((flow) => flow.amount !== 0);
    if (!moved.some((flow) => flow.amount < 0)) return null;
    const isTotalLoss = moved.length < flows.length && moved.every((flow) => flow.amount < 0);
    const days = (isTotalLoss ? flows : moved).map((flow) => flow.date).sort();
    const [from, to] = [days[0], days.at(-1)];
    if (!from || !to || from === to) return null;
    if (isTotalLoss) return { growth: -Infinity, from, to };

    const span = daysBetween(from, to);
    const timed = moved.map(({ date, amount }) => ({ amount, at: daysBetween(from, date) / span }));
    const growth = nearestZero((guess) =>
        timed.reduce((worth, { amount, at }) => worth + amount * Math.exp(-guess * at), 0),
    );
    return growth === null ? null : { growth, from, to };
}

function annualized({ growth, from, to }: Solution): number {
    return Math.expm1((growth * DAYS_A_YEAR) / daysBetween(from, to));
}

/** Null where no rate exists. Under one year it is not annualized, which would exaggerate it. */
export function personalReturn(flows: readonly CashFlow[]): PersonalReturn {
    const solved = solve(flows);
    if (!solved) return { periodReturn: null, annualReturn: null };
    return {
        periodReturn: Math.expm1(solved.growth),
        annualReturn: solved.to >= addMonths(solved.from, 12) ? annualized(solved) : null,
    };
}
