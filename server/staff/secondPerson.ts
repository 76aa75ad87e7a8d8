// The console's way into the operations that may need a second person: each does at once what one
// person may do, and asks for approval of the rest.

import { groupBy } from "../../rules/collections";
import { formatCount, formatDay } from "../../rules/format";
import { checkMobile } from "../../rules/mobile";
import { type Nav } from "../../rules/money";
import { fieldRefusal } from "../../rules/refusal";
import { correctNav, type NavCorrection } from "../corrections/correctNav";
import { type CorrectionSummary } from "../corrections/summary";
import { preview } from "../db/transaction";
import { fundByTicker } from "../funds/funds";
import { findLargeMoves, type NavEntry } from "../funds/navChecks";
import { type LoadedNavs, loadNavs } from "../funds/navs";
import { findHold } from "../holds/findHolds";
import { rejectHold, releaseHold } from "../holds/holds";
import { loadPrices } from "../ledger/prices";
import { loadProfile } from "../profile/profile";
import { accepted, refuse } from "../refusals";
import { type Services } from "../services";
import { subjectOf } from "./approvalRequests";
import { amongApprovals, askApproval, type ConsoleAction, withdrawApproval } from "./approvals";

export interface EnteredNavs extends LoadedNavs {
    /** The tickers whose NAVs wait for approval. */
    asked: string[];
}

export interface WrongNav extends NavCorrection {
    fundName: string;
    wrongNav: Nav;
}

export interface CorrectionPreview extends WrongNav {
    effects: CorrectionSummary;
}

/** Whatever a preview records is taken back with the rest. */
const PREVIEWER = { actor: "preview", reason: "Preview" };

/** A fund with a move over 5% waits with all its entries, and holds up no other fund. */
export function enterNavs(
    services: Services,
    entries: readonly NavEntry[],
    by: ConsoleAction,
): Promise<EnteredNavs> {
    return amongApprovals(services, async (tx) => {
        const movesOf = groupBy(await findLargeMoves(tx, entries), (move) => move.ticker);
        for (const [ticker, ownEntries] of groupBy(entries, (entry) => entry.ticker)) {
            const moves = movesOf.get(ticker) ?? [];
            const request = { kind: "navs", ticker, entries: ownEntries, moves } as const;
            const summary = `Accept ${formatCount(moves.length, "move")} over 5% in the NAV of ${ticker}`;
            if (moves.length > 0) await askApproval(tx, { request, summary }, by);
            else await withdrawApproval(tx, subjectOf(request), by);
        }
        const calm = entries.filter(({ ticker }) => !movesOf.has(ticker));
        return { ...(await loadNavs(tx, { entries: calm }, by)), asked: [...movesOf.keys()] };
    });
}

export async function releaseOrAsk(
    services: Services,
    orderNo: string,
    by: ConsoleAction,
): Promise<"released" | "asked"> {
    const hold = await findHold(services, orderNo);
    if (!hold.isLarge) {
        await releaseHold(services, orderNo, by);
        return "released";
    }
    // Trying it first refuses now whatever would be refused at approval.
    await previewRelease(services, orderNo);
    const summary = `Release order ${hold.orderNo} of ${hold.ownerName}, to ${hold.description}`;
    await askApproval(
        services,
        { request: { kind: "release", orderNo: hold.orderNo }, summary },
        by,
    );
    return "asked";
}

export function previewRelease(
    services: Services,
    orderNo: string,
): ReturnType<typeof releaseHold> {
    return preview(services, (tx) => releaseHold(tx, orderNo, PREVIEWER));
}

/** Also withdraws a request to release it. */
export function rejectHeldOrder(
    services: Services,
    orderNo: string,
    by: ConsoleAction,
): Promise<void> {
    return amongApprovals(services, async (tx) => {
        await rejectHold(tx, orderNo, by);
        await withdrawApproval(tx, subjectOf({ kind: "release", orderNo }), by);
    });
}

export async function findWrongNav(
    services: Services,
    { ticker, day, nav }: NavCorrection,
): Promise<WrongNav> {
    const fund = await fundByTicker(services, ticker);
    const wrongNav = (await loadPrices(services, [fund.id], day, day)).navOf(fund.id, day);
    if (!wrongNav)
        refuse(fieldRefusal("no_nav", "day", `There is no NAV for ${formatDay(day)} to correct.`));
    if (wrongNav === nav)
        refuse(fieldRefusal("same_nav", "nav", `The NAV for ${formatDay(day)} is already ${nav}.`));
    return { ticker: fund.ticker, fundName: fund.name, day, nav, wrongNav };
}

export async function previewNavCorrection(
    services: Services,
    correction: NavCorrection,
): Promise<CorrectionPreview> {
    const wrong = await findWrongNav(services, correction);
    return { ...wrong, effects: await preview(services, (tx) => correctNav(tx, wrong, PREVIEWER)) };
}

export async function askNavCorrection(
    services: Services,
    correction: NavCorrection,
    by: ConsoleAction,
): Promise<void> {
    const { fundName, wrongNav, ...previewed } = await previewNavCorrection(services, correction);
    const summary = `Correct the ${formatDay(previewed.day)} NAV of ${fundName} from ${wrongNav} to ${previewed.nav}`;
    await askApproval(services, { request: { kind: "correction", ...previewed }, summary }, by);
}

export async function askPhoneRecovery(
    services: Services,
    typed: { userId: string; mobile: string },
    by: ConsoleAction,
): Promise<void> {
    const mobile = accepted(checkMobile(typed.mobile), "mobile");
    const { id: userId, name } = await loadProfile(services, typed.userId);
    const summary = `Recover the phone of ${name}`;
    await askApproval(services, { request: { kind: "phone", userId, mobile }, summary }, by);
}
