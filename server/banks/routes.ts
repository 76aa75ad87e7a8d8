import { challenge } from "../../contract/access";
import { bankLink, bankRemoval, bankVerification, newBankLink } from "../../contract/banks";
import { byId, done, listOf } from "../../contract/common";
import { changeStatus } from "../access/confirmChange";
import { type Api } from "../http/api";
import { type Services } from "../services";
import { addBankLink, removeBankLink } from "./changeBanks";
import { verifyBankLink } from "./deposits";
import { listBankLinks } from "./links";

export function bankRoutes(api: Api, services: Services): void {
    api.get(
        "/bank-links",
        { schema: { summary: "Linked banks", response: { 200: listOf(bankLink) } } },
        async ({ session }) => ({ items: await listBankLinks(services, session.userId) }),
    );

    api.post(
        "/bank-links",
        {
            schema: {
                summary: "Add a bank, with a code",
                body: newBankLink,
                response: { 200: bankLink, 202: challenge },
            },
        },
        async ({ session, body }, reply) => {
            const outcome = await addBankLink(services, session.userId, body);
            return reply.status(changeStatus(outcome)).send(outcome);
        },
    );

    api.post(
        "/bank-links/:id/verify",
        {
            schema: {
                summary: "Verify a bank by its two small deposits",
                params: byId,
                body: bankVerification,
                response: { 200: bankLink },
            },
        },
        ({ session, params, body }) => verifyBankLink(services, session.userId, params.id, body),
    );

    api.post(
        "/bank-links/:id/remove",
        {
            schema: {
                summary: "Remove a bank, with a code",
                params: byId,
                body: bankRemoval.nullish(),
                response: { 200: done, 202: challenge },
            },
        },
        async ({ session, params, body }, reply) => {
            const outcome = await removeBankLink(services, session.userId, params.id, body ?? {});
            return reply.status(changeStatus(outcome)).send(outcome);
        },
    );
}
