import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import { type Logger } from "pino";
import { type DB } from "./tables";

export type Database = Kysely<DB>;

export const CONNECT_TIMEOUT_MS = 5_000;
const POOL_SIZE = 16;
const POOL_WAIT_MS = 15_000;
const MOST_PREPARED_STATEMENTS = 1_000;

const SESSION_OPTIONS = [
    "-c timezone=UTC -c datestyle=ISO",
    // Compiling costs more than any of our queries takes.
    "-c jit=off",
    // A server that loses power gives up its locks within a minute.
    "-c tcp_keepalives_idle=30 -c tcp_keepalives_interval=10 -c tcp_keepalives_count=3",
];

// A day must not become a Date at local midnight.
const DATE_ARRAY = 1182;
const TEXT_ARRAY = 1009;
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, (day) => day);
types.setTypeParser(DATE_ARRAY, types.getTypeParser(TEXT_ARRAY) as never);

const statementNames = new Map<string, string>();

function statementName(text: string): string | undefined {
    if (!statementNames.has(text) && statementNames.size < MOST_PREPARED_STATEMENTS) {
        statementNames.set(text, `s${statementNames.size}`);
    }
    return statementNames.get(text);
}

/** Names each statement, so that PostgreSQL parses and plans it once per connection. */
class PreparingClient extends pg.Client {
    // Kysely calls only this one of the overloads, which no single signature can restate.
    override query(text: unknown, values?: unknown): never {
        const statement = { text: text as string, values: values as unknown[] };
        const name = statement.values.length > 0 ? statementName(statement.text) : undefined;
        // The promise that pg would make keeps every result in memory until a full collection.
        return new Promise((resolve, reject) => {
            super.query({ name, ...statement }, (error, result) =>
                error ? reject(error) : resolve(result),
            );
        }) as never;
    }
}

/** A dropped connection fails its own query; unheard, its event would end the process. */
export function outliveLostConnections(pool: pg.Pool, log: Logger): void {
    pool.on("error", (error) => log.warn({ err: error }, "database connection lost"));
    pool.on("connect", (client) => client.on("error", () => undefined));
}

export function connect(url: string, log: Logger): Database {
    const pool = new pg.Pool({
        connectionString: url,
        connectionTimeoutMillis: POOL_WAIT_MS,
        max: POOL_SIZE,
        Client: PreparingClient,
        types,
        options: SESSION_OPTIONS.join(" "),
    });
    outliveLostConnections(pool, log);

    return new Kysely<DB>({
        dialect: new PostgresDialect({ pool }),
        plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
    });
}
