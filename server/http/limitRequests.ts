// A limit on requests per address that holds across servers. Each server draws permits from
// PostgreSQL a block at a time, so most requests cost no query.

import { type FastifyInstance } from "fastify";
import { sql } from "kysely";
import { MINUTE_MS } from "../../rules/days";
import { refuse } from "../refusals";
import { type Services } from "../services";

const BLOCKS_PER_LIMIT = 100;
const LARGEST_BLOCK = 1_000;

interface Allowance {
    permits: number;
    isSpent: boolean;
    drawing?: Promise<void>;
}

function minuteOf(services: Services): number {
    return Math.floor(services.clock.now().getTime() / MINUTE_MS);
}

async function drawPermits(
    services: Services,
    address: string,
    perMinute: number,
): Promise<number> {
    const block = Math.min(Math.ceil(perMinute / BLOCKS_PER_LIMIT), LARGEST_BLOCK);
    const { granted } = await services.db
        .insertInto("requestCounts")
        .values({ address, minute: minuteOf(services), granted: block })
        .onConflict((conflict) =>
            conflict
                .columns(["address", "minute"])
                .doUpdateSet({ granted: sql`request_counts.granted + ${block}` }),
        )
        .returning("granted")
        .executeTakeFirstOrThrow();
    return Math.max(0, Math.min(block, perMinute - (granted - block)));
}

export function limitRequests(
    server: FastifyInstance,
    services: Services,
    perMinute: number,
): void {
    const allowances = new Map<string, Allowance>();
    let allowanceMinute = minuteOf(services);

    function allowanceOf(address: string): Allowance {
        const minute = minuteOf(services);
        if (minute !== allowanceMinute) allowances.clear();
        allowanceMinute = minute;
        const allowance = allowances.get(address) ?? { permits: 0, isSpent: false };
        allowances.set(address, allowance);
        return allowance;
    }

    async function refill(allowance: Allowance, address: string): Promise<void> {
        try {
            allowance.permits = await drawPermits(services, address, perMinute);
            allowance.isSpent = allowance.permits === 0;
        } finally {
            allowance.drawing = undefined;
        }
    }

    server.addHook("onRequest", async (request, reply) => {
        const allowance = allowanceOf(request.ip);
        while (allowance.permits === 0 && !allowance.isSpent) {
            await (allowance.drawing ??= refill(allowance, request.ip));
        }
        if (allowance.isSpent) {
            reply.header("retry-after", 60 - services.clock.now().getUTCSeconds());
            refuse(
                { code: "too_many_requests", message: "Too many requests. Try again in a minute." },
                429,
            );
        }
        allowance.permits -= 1;
    });
}

export async function purgeRequestCounts(services: Services): Promise<void> {
    await sql`delete from request_counts where minute <> ${minuteOf(services)}`.execute(
        services.db,
    );
}
