// The proof of the books. That nothing is negative needs no check here: the tables refuse it.

import { sql } from "kysely";
import pLimit from "p-limit";
import { type Day } from "../../rules/days";
import { type Progress, chunksOf } from "../db/batches";
import { inChunkTransaction } from "../db/transaction";
import { refuse } from "../refusals";
import { type Services } from "../services";
import { CHUNKS_IN_FLIGHT } from "./ownerChunks";
import {
    type Check,
    ordersMatchTheirLegs,
    paymentsMatchTheirSources,
    positionsAddUp,
    pricesAreTheirDaysNavs,
} from "./proofChecks";

const MOST_FAULTS_LISTED = 100;

const DAILY_CHECKS = [positionsAddUp, ordersMatchTheirLegs, paymentsMatchTheirSources];
// A NAV correction that is still under way is no reason to stop a close.
const ALL_CHECKS = [...DAILY_CHECKS, pricesAreTheirDaysNavs];

export interface Proof {
    positions: number;
    faultCount: number;
    /** A sentence for each of the first hundred. */
    faults: string[];
}

/** One statement, so it sees one moment of the books without locking them. */
async function findFaults(
    services: Services,
    checks: readonly Check[],
    userIds: readonly string[],
    since: string,
): Promise<string[]> {
    const findings = checks.map((check) => sql`(${check({ userIds, since })})`);
    const { rows } = await sql<{ sentence: string }>`
        select format('Account %s, %s: %s',
            (select account_no from accounts where id = account_id),
            (select ticker from funds where id = fund_id), fault) as sentence
        from (${sql.join(findings, sql` union all `)}) as finding (account_id, fund_id, fault)
        where fault is not null
    `.execute(services.db);
    return rows.map((row) => row.sentence);
}

/** Proves the owners that a close has just booked `day` for, before their commit. */
export async function requireProof(
    tx: Services,
    userIds: readonly string[],
    day: Day,
): Promise<void> {
    const faults = await findFaults(tx, DAILY_CHECKS, userIds, day);
    if (faults.length === 0) return;
    const lines = [
        `The books do not prove, so ${day} was not closed.`,
        ...faults.slice(0, MOST_FAULTS_LISTED),
    ];
    refuse({ code: "proof_failed", message: lines.join("\n") });
}

export async function proveBooks(services: Services, onProgress?: Progress): Promise<Proof> {
    const { rows: owners } = await sql<{ userId: string; positions: number }>`
        select user_id, count(*)::integer as positions
        from positions join accounts on accounts.id = account_id group by user_id order by user_id
    `.execute(services.db);
    const countPositions = (some: typeof owners): number =>
        some.reduce((count, owner) => count + owner.positions, 0);

    const total = countPositions(owners);
    const proof: Proof = { positions: 0, faultCount: 0, faults: [] };
    async function proveChunk(chunk: typeof owners): Promise<void> {
        const userIds = chunk.map((owner) => owner.userId);
        const faults = await inChunkTransaction(services, (tx) =>
            findFaults(tx, ALL_CHECKS, userIds, "-infinity"),
        );
        proof.positions += countPositions(chunk);
        proof.faultCount += faults.length;
        proof.faults = proof.faults.concat(faults).slice(0, MOST_FAULTS_LISTED);
        onProgress?.("Proving positions", proof.positions, total);
    }
    const inTurn = pLimit(services.db.isTransaction ? 1 : CHUNKS_IN_FLIGHT);
    await Promise.all(chunksOf(owners).map((chunk) => inTurn(proveChunk, chunk)));
    return proof;
}
