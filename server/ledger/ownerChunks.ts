// Long bookkeeping jobs go owner by owner, in chunks that each commit alone. A chunk looks for its
// work only once it holds its owners' locks, so a job can be killed, rerun or run twice at once.

import { inChunkTransaction } from "../db/transaction";
import { type Services } from "../services";
import { lockOwners } from "./locks";

// Memory follows the product of these two.
export const CHUNKS_IN_FLIGHT = 4;
const ITEMS_PER_CHUNK = 250;

export interface OwnerWork {
    userId: string;
    /** How many orders or positions of theirs the job will touch. */
    items: number;
}

interface Chunk {
    userIds: string[];
    items: number;
}

interface ChunkOptions {
    chunkSize?: number;
    onProgress?: (done: number, total: number) => void;
}

function chunkOwners(owners: readonly OwnerWork[], chunkSize: number): Chunk[] {
    const chunks: Chunk[] = [];
    for (const { userId, items } of owners) {
        const last = chunks.at(-1);
        if (last && last.items + items <= chunkSize) {
            last.userIds.push(userId);
            last.items += items;
        } else {
            chunks.push({ userIds: [userId], items });
        }
    }
    return chunks;
}

export async function inOwnerChunks(
    services: Services,
    owners: readonly OwnerWork[],
    work: (tx: Services, userIds: string[]) => Promise<void>,
    { chunkSize = ITEMS_PER_CHUNK, onProgress }: ChunkOptions = {},
): Promise<void> {
    const queue = chunkOwners(owners, chunkSize).values();
    const total = owners.reduce((count, owner) => count + owner.items, 0);
    let done = 0;

    async function drainQueue(): Promise<void> {
        for (const { userIds, items } of queue) {
            await inChunkTransaction(services, async (tx) => {
                await lockOwners(tx, userIds);
                await work(tx, userIds);
            });
            done += items;
            onProgress?.(done, total);
        }
    }

    const lanes = services.db.isTransaction ? 1 : CHUNKS_IN_FLIGHT;
    // Every lane ends before a failure is reported, so nothing is still writing afterwards.
    const outcomes = await Promise.allSettled(Array.from({ length: lanes }, drainQueue));
    const failure = outcomes.find((outcome) => outcome.status === "rejected");
    if (failure) throw failure.reason;
}
