import swagger from "@fastify/swagger";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { apiError } from "../../contract/common";
import { devSettings } from "../settings";
import { fakeSender } from "../standIns/inbox";
import { version } from "../../package.json";
import { systemClock } from "../../server/clock";
import { buildApi } from "../../server/http/buildApi";
import { openServices } from "../../server/openServices";

export const OPENAPI_FILE = "docs/openapi.json";

/** Describes the routes as they are mounted. No request is made, so no database is needed. */
export async function describeApi(): Promise<object> {
    const settings = devSettings();
    const base = openServices(settings);
    const services = {
        ...base,
        clock: systemClock,
        sms: fakeSender(base.db, "sms"),
        mail: fakeSender(base.db, "email"),
    };

    const server = buildApi(services, settings, (root) =>
        root.register(swagger, {
            openapi: {
                info: { title: "Fourbell", version },
                components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
                security: [{ session: [] }],
            },
            transform({ schema, ...context }) {
                const response = { ...(schema.response as object), default: apiError };
                const security = context.route.config?.open ? [] : undefined;
                return jsonSchemaTransform({
                    ...context,
                    schema: { ...schema, response, security },
                });
            },
        }),
    );
    await server.ready();
    return server.swagger();
}
