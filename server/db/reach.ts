import pg from "pg";
import { refuse } from "../refusals";
import { CONNECT_TIMEOUT_MS } from "./connect";

/** Runs `work` on a connection of its own, or says within seconds why there is none. */
export async function withConnection<Result>(
    url: string,
    work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
    const client = new pg.Client({
        connectionString: url,
        connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    });
    await client.connect().catch((error: NodeJS.ErrnoException) =>
        refuse({
            code: "no_database",
            message:
                `Cannot use PostgreSQL at ${client.host}:${client.port}: ${error.message || error.code}.\n` +
                "Set DATABASE_URL to a running server, like postgres://user:password@127.0.0.1:5432/fourbell.",
        }),
    );
    try {
        return await work(client);
    } finally {
        await client.end();
    }
}
