import { sql } from "kysely";
import { company, done } from "../../contract/common";
import { refuse } from "../refusals";
import { type Services } from "../services";
import { type Api } from "./api";

export function aboutRoutes(api: Api, services: Services): void {
    api.get(
        "/health",
        {
            config: { open: true },
            schema: { summary: "Whether the server is ready", response: { 200: done } },
        },
        async () => {
            await sql`select 1`
                .execute(services.db)
                .catch(() =>
                    refuse({ code: "not_ready", message: "The database is not answering." }, 503),
                );
            return {};
        },
    );

    api.get(
        "/company",
        {
            config: { open: true },
            schema: { summary: "The fund company", response: { 200: company } },
        },
        () => services.company,
    );
}
