// The auditor's cost basis for one holding: lots, average cost or FIFO, and wash sales.

import { daysAfter, daysFrom, monthsAfter } from "./calendar";
import { portion, total } from "./numbers";

const WASH_DAYS = 30;

export function emptyHolding(account, fund) {
    return {
        account,
        fund,
        shares: 0n,
        basis: 0n,
        method: "average",
        lots: [],
        losses: [],
        gains: [],
    };
}

/** Divides `cents` among `parts` by their shares. The running total is what gets rounded. */
function spread(cents, parts, field) {
    const whole = total(parts, "shares");
    let before = 0n;
    for (const part of parts) {
        part[field] = portion(cents, before + part.shares, whole) - portion(cents, before, whole);
        before += part.shares;
    }
}

/** Leaves `shares` in the lot at `index`, and any others in a new lot behind it. */
function trimLot(lots, index, shares) {
    const lot = lots[index];
    if (shares >= lot.shares) return;
    const basis = portion(lot.basis, shares, lot.shares);
    lots.splice(index + 1, 0, { ...lot, shares: lot.shares - shares, basis: lot.basis - basis });
    Object.assign(lot, { shares, basis });
}

function washAgainstLots(holding, loss) {
    const { gain } = loss;
    const earliest = daysAfter(gain.date, -WASH_DAYS);
    for (let index = 0; index < holding.lots.length && loss.shares > 0n; index += 1) {
        const lot = holding.lots[index];
        if (lot.isReplacement || lot.acquired < earliest || lot.purchase === gain.purchase)
            continue;
        trimLot(holding.lots, index, loss.shares);
        const disallowed = portion(loss.cents, lot.shares, loss.shares);
        loss.cents -= disallowed;
        loss.shares -= lot.shares;
        gain.disallowed += disallowed;
        holding.basis += disallowed;
        lot.basis += disallowed;
        lot.isReplacement = true;
        lot.heldFrom = daysAfter(lot.acquired, -daysFrom(gain.heldFrom, gain.date));
    }
}

function washLosses(holding, day) {
    holding.losses = holding.losses.filter(
        (loss) => loss.shares > 0n && daysFrom(loss.gain.date, day) <= WASH_DAYS,
    );
    for (const loss of holding.losses) washAgainstLots(holding, loss);
}

/** Shares held under average cost keep it. */
export function changeMethod(holding, method) {
    if (holding.method === "average" && method === "fifo")
        spread(holding.basis, holding.lots, "basis");
    holding.method = method;
}

export function addLot(holding, day, shares, basis) {
    holding.lots.push({ purchase: Symbol(), acquired: day, heldFrom: day, shares, basis });
    holding.shares += shares;
    holding.basis += basis;
    washLosses(holding, day);
}

function takeOldest(lots, shares) {
    const taken = [];
    for (let wanted = shares; wanted > 0n; wanted -= taken.at(-1).shares) {
        trimLot(lots, 0, wanted);
        taken.push(lots.shift());
    }
    return taken;
}

export function sellLots(holding, day, shares, proceeds) {
    const sold = takeOldest(holding.lots, shares);
    if (holding.method === "average")
        spread(portion(holding.basis, shares, holding.shares), sold, "basis");
    holding.shares -= shares;
    holding.basis -= total(sold, "basis");
    if (holding.account.registration === "ira") return;

    spread(proceeds, sold, "proceeds");
    // At average cost no lot of a winning sale loses, whichever way its cents were rounded.
    const allWin = holding.method === "average" && proceeds >= total(sold, "basis");
    for (const lot of sold) {
        const term = day > monthsAfter(lot.heldFrom, 12) ? "long" : "short";
        const gain = { ...lot, date: day, term, disallowed: 0n };
        holding.gains.push(gain);
        const cents = lot.basis - lot.proceeds;
        if (cents > 0n && !allWin) holding.losses.push({ gain, cents, shares: lot.shares });
    }
    washLosses(holding, day);
}
