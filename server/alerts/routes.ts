import { auditEvent, preferences } from "../../contract/alerts";
import { byId, done, listOf, pageQuery } from "../../contract/common";
import { type Api } from "../http/api";
import { type Services } from "../services";
import { listAuditEvents } from "./auditEvents";
import { disputeEvent } from "./dispute";
import { changePreferences, loadPreferences } from "./preferences";

export function alertRoutes(api: Api, services: Services): void {
    api.get(
        "/preferences",
        { schema: { summary: "Text alerts and e-delivery", response: { 200: preferences } } },
        ({ session }) => loadPreferences(services, session.userId),
    );

    api.put(
        "/preferences",
        {
            schema: {
                summary: "Change any of the preferences",
                body: preferences.partial(),
                response: { 200: preferences },
            },
        },
        ({ session, body }) => changePreferences(services, session.userId, body),
    );

    api.get(
        "/audit-events",
        {
            schema: {
                summary: "What has happened, newest first",
                querystring: pageQuery,
                response: { 200: listOf(auditEvent) },
            },
        },
        ({ session, query }) => listAuditEvents(services, session.userId, query),
    );

    api.post(
        "/audit-events/:id/dispute",
        {
            schema: {
                summary: "Report an event as “This wasn’t me”",
                params: byId,
                response: { 200: done },
            },
        },
        async ({ session, params }) => {
            await disputeEvent(services, session, params.id);
            return {};
        },
    );
}
