// The four things that need a second person, and the operation that each one becomes.

import { type NavCorrection, correctNav } from "../corrections/correctNav";
import { type CorrectionSummary } from "../corrections/summary";
import { type LargeMove, type NavEntry } from "../funds/navChecks";
import { loadNavs } from "../funds/navs";
import { releaseHold } from "../holds/holds";
import { type StaffAction } from "../messages/staffActions";
import { type Services } from "../services";
import { recoverPhone } from "../shareholders/recover";

export type ApprovalRequest =
    | { kind: "release"; orderNo: string }
    | { kind: "navs"; ticker: string; entries: NavEntry[]; moves: LargeMove[] }
    | ({ kind: "correction"; effects: CorrectionSummary } & NavCorrection)
    | { kind: "phone"; userId: string; mobile: string };

export function subjectOf(request: ApprovalRequest): string {
    switch (request.kind) {
        case "release":
            return `order ${request.orderNo}`;
        case "navs": {
            const days = request.entries.map(({ day }) => day).sort();
            return `NAVs ${request.ticker} ${days[0]} ${days.at(-1)}`;
        }
        case "correction":
            return `correction ${request.ticker} ${request.day}`;
        case "phone":
            return `phone ${request.userId}`;
    }
}

export function carryOut(
    tx: Services,
    request: ApprovalRequest,
    by: StaffAction,
): Promise<unknown> {
    switch (request.kind) {
        case "release":
            return releaseHold(tx, request.orderNo, by);
        case "navs":
            return loadNavs(tx, { entries: request.entries, acceptMoves: true }, by);
        case "correction":
            return correctNav(tx, request, by);
        case "phone":
            return recoverPhone(tx, request, by);
    }
}
