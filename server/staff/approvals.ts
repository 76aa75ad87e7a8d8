// What the console will not let one person do alone. A request is stored exactly as it will be
// carried out, and is carried out in the commit that marks it approved, so it happens once.

import { sql } from "kysely";
import { LIMITS } from "../../rules/limits";
import { takeTurn } from "../db/locks";
import { type ApprovalStatus } from "../db/tables";
import { inTransaction } from "../db/transaction";
import { recordStaffAction, type StaffAction } from "../messages/staffActions";
import { notFound, refuse } from "../refusals";
import { type Services } from "../services";
import { type ApprovalRequest, carryOut, subjectOf } from "./approvalRequests";
import { handsBehind, isSecondPerson } from "./hands";
import { type StaffMember } from "./roles";

export interface Approval {
    id: string;
    request: ApprovalRequest;
    summary: string;
    reason: string;
    status: ApprovalStatus;
    askedBy: string;
    askedHands: string[];
    askerLogin: string;
    askerName: string;
    askedAt: Date;
    deciderName: string | null;
    decidedAt: Date | null;
}

/** A signed-in member of staff, and why they act. */
export interface ConsoleAction extends StaffAction {
    staffId: string;
    hands: string[];
}

export function actionOf(member: StaffMember, reason: string): ConsoleAction {
    return { staffId: member.id, hands: handsBehind(member), actor: member.loginId, reason };
}

/** Runs work that asks for, decides or replaces approvals. Such work takes turns. */
export function amongApprovals<Result>(
    services: Services,
    work: (tx: Services) => Promise<Result>,
): Promise<Result> {
    return inTransaction(services, async (tx) => {
        await takeTurn(tx, "approvals");
        return work(tx);
    });
}

/** Those waiting first, and then the newest page of the rest; or the one with `id`. */
export function listApprovals(
    services: Services,
    only: { id?: string; status?: ApprovalStatus } = {},
): Promise<Approval[]> {
    return services.db
        .selectFrom("approvals")
        .innerJoin("staff as asker", "asker.id", "askedBy")
        .leftJoin("staff as decider", "decider.id", "decidedBy")
        .select(["approvals.id", "summary", "reason", "status", "decidedAt"])
        .select(["askedBy", "askedHands", "askedAt"])
        .select([
            "asker.loginId as askerLogin",
            "asker.name as askerName",
            "decider.name as deciderName",
        ])
        .select(sql<ApprovalRequest>`request`.as("request"))
        .where((where) => where.and({ "approvals.id": only.id, status: only.status }))
        .orderBy(sql`status <> 'waiting'`)
        .orderBy("seq", "desc")
        .limit(LIMITS.rowsPerPage)
        .execute();
}

/** For a request that events have overtaken. */
export async function withdrawApproval(
    tx: Services,
    subject: string,
    by: ConsoleAction,
): Promise<void> {
    await tx.db
        .updateTable("approvals")
        .set({ status: "withdrawn", decidedBy: by.staffId, decidedAt: tx.clock.now() })
        .where("subject", "=", subject)
        .where("status", "=", "waiting")
        .execute();
}

export function askApproval(
    services: Services,
    { request, summary }: Pick<Approval, "request" | "summary">,
    by: ConsoleAction,
): Promise<void> {
    return amongApprovals(services, async (tx) => {
        const subject = subjectOf(request);
        await withdrawApproval(tx, subject, by);
        await tx.db
            .insertInto("approvals")
            .values({
                subject,
                request: JSON.stringify(request),
                summary,
                reason: by.reason,
                askedBy: by.staffId,
                askedHands: by.hands,
                askedAt: tx.clock.now(),
            })
            .execute();
        await recordStaffAction(tx, by, { detail: `Asked for approval: ${summary}.` });
    });
}

async function waitingApproval(tx: Services, id: string): Promise<Approval> {
    const [approval = notFound("request")] = await listApprovals(tx, { id });
    if (approval.status === "waiting") return approval;
    refuse(
        { code: "already_decided", message: `That request was already ${approval.status}.` },
        409,
    );
}

async function recordDecision(
    tx: Services,
    id: string,
    status: ApprovalStatus,
    decidedBy: string,
): Promise<void> {
    await tx.db
        .updateTable("approvals")
        .set({ status, decidedBy, decidedAt: tx.clock.now() })
        .where("id", "=", id)
        .execute();
}

/** Why this member of staff cannot be the second person, if they cannot. */
export function obstacleToApproving(approval: Approval, member: StaffMember): string | undefined {
    if (isSecondPerson(member, approval.askedHands)) return undefined;
    return approval.askedBy === member.id
        ? "You asked for this, so someone else must approve it."
        : `One person has held both your login and ${approval.askerName}’s, through a set-up link, so you cannot approve this.`;
}

export function approve(services: Services, id: string, approver: StaffMember): Promise<Approval> {
    return amongApprovals(services, async (tx) => {
        const approval = await waitingApproval(tx, id);
        const obstacle = obstacleToApproving(approval, approver);
        if (obstacle) refuse({ code: "same_person", message: obstacle }, 403);

        const { askerLogin, reason } = approval;
        await carryOut(tx, approval.request, {
            actor: askerLogin,
            reason,
            approver: approver.loginId,
        });
        await recordDecision(tx, id, "approved", approver.id);
        return approval;
    });
}

/** Declining one's own request withdraws it. */
export function decline(services: Services, id: string, by: ConsoleAction): Promise<void> {
    return amongApprovals(services, async (tx) => {
        const { askedBy, summary } = await waitingApproval(tx, id);
        const isOwn = askedBy === by.staffId;
        await recordDecision(tx, id, isOwn ? "withdrawn" : "declined", by.staffId);
        await recordStaffAction(tx, by, {
            detail: `${isOwn ? "Withdrew" : "Declined"} a request: ${summary}.`,
        });
    });
}
