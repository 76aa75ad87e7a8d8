// Starting and stopping a process that serves.

import { type FastifyInstance } from "fastify";
import { refuse, Refused } from "./refusals";
import { type Settings } from "./settings";

export interface Running {
    stop(): Promise<void>;
}

const GRACE_MS = 20_000;
const IDLE_SWEEP_MS = 50;

async function listenOn(
    server: FastifyInstance,
    host: string,
    port: number,
    setting: string,
): Promise<void> {
    await server.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== "EADDRINUSE") throw error;
        refuse({
            code: "port_taken",
            message: `Port ${port} is in use. Stop what uses it, or set ${setting}.`,
        });
    });
}

/** `close` drops only the connections idle at that moment, and a proxy keeps the rest open. */
async function drain(server: FastifyInstance): Promise<void> {
    const sweep = setInterval(() => server.server.closeIdleConnections(), IDLE_SWEEP_MS);
    await server.close();
    clearInterval(sweep);
}

/** Stopping lets the requests under way finish. */
export async function listen(
    api: FastifyInstance,
    staffConsole: FastifyInstance,
    settings: Settings,
): Promise<Running> {
    await listenOn(staffConsole, settings.CONSOLE_HOST, settings.CONSOLE_PORT, "CONSOLE_PORT");
    await listenOn(api, settings.HOST, settings.PORT, "PORT");
    return {
        async stop(): Promise<void> {
            await Promise.all([api, staffConsole].map(drain));
        },
    };
}

/** Runs until told to stop. Work cut off after the grace period is safe to run again. */
export async function runUntilStopped(start: () => Promise<Running>): Promise<void> {
    const running = await start().catch((error: unknown) => {
        console.error(error instanceof Refused ? error.message : error);
        process.exit(1);
    });
    await new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
    setTimeout(() => process.exit(1), GRACE_MS).unref();
    await running.stop();
}
