import { z } from "zod";
import { beneficiary, beneficiarySet } from "../../contract/beneficiaries";
import { id, listOf } from "../../contract/common";
import { type Api } from "../http/api";
import { type Services } from "../services";
import { listBeneficiaries, saveBeneficiaries } from "./beneficiaries";

export function beneficiaryRoutes(api: Api, services: Services): void {
    const response = { 200: listOf(beneficiary) };

    api.get(
        "/beneficiaries",
        {
            schema: {
                summary: "An account’s beneficiaries",
                querystring: z.object({ accountId: id }),
                response,
            },
        },
        async ({ session, query }) => ({
            items: await listBeneficiaries(services, session.userId, query.accountId),
        }),
    );

    api.put(
        "/beneficiaries",
        {
            schema: {
                summary: "Replace an account’s beneficiaries",
                body: beneficiarySet,
                response,
            },
        },
        async ({ session, body }) => ({
            items: await saveBeneficiaries(services, session.userId, body),
        }),
    );
}
