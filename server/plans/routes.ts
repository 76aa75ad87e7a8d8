import { byId, listOf } from "../../contract/common";
import { newPlan, plan, planChange } from "../../contract/plans";
import { type Api } from "../http/api";
import { type Services } from "../services";
import { changePlan, endPlan } from "./changePlan";
import { createPlan } from "./createPlan";
import { listPlans } from "./findPlans";

export function planRoutes(api: Api, services: Services): void {
    api.get(
        "/plans",
        { schema: { summary: "Active and paused plans", response: { 200: listOf(plan) } } },
        async ({ session }) => ({ items: await listPlans(services, session.userId) }),
    );

    api.post(
        "/plans",
        { schema: { summary: "Set up a plan", body: newPlan, response: { 200: plan } } },
        ({ session, body }) => createPlan(services, session.userId, body),
    );

    api.patch(
        "/plans/:id",
        {
            schema: {
                summary: "Edit, pause or resume a plan",
                params: byId,
                body: planChange,
                response: { 200: plan },
            },
        },
        ({ session, params, body }) => changePlan(services, session.userId, params.id, body),
    );

    api.delete(
        "/plans/:id",
        { schema: { summary: "End a plan", params: byId, response: { 200: plan } } },
        ({ session, params }) => endPlan(services, session.userId, params.id),
    );
}
