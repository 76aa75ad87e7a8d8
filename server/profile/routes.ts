import { challenge, codeProof } from "../../contract/access";
import { profile, profileChange } from "../../contract/profile";
import { changeStatus } from "../access/confirmChange";
import { type Api } from "../http/api";
import { type Services } from "../services";
import { changeProfile } from "./changeProfile";
import { loadProfile } from "./profile";
import { verifyMobile } from "./verifyMobile";

export function profileRoutes(api: Api, services: Services): void {
    api.get(
        "/profile",
        { schema: { summary: "The shareholder’s details", response: { 200: profile } } },
        ({ session }) => loadProfile(services, session.userId),
    );

    api.patch(
        "/profile",
        {
            schema: {
                summary: "Change the e-mail address, mobile number or address, with a code",
                body: profileChange,
                response: { 200: profile, 202: challenge },
            },
        },
        async ({ session, body }, reply) => {
            const outcome = await changeProfile(services, session.userId, body);
            return reply.status(changeStatus(outcome)).send(outcome);
        },
    );

    api.post(
        "/profile/verify-mobile",
        {
            schema: {
                summary: "Verify the mobile number, with a code sent to it",
                body: codeProof.nullish(),
                response: { 200: profile, 202: challenge },
            },
        },
        async ({ session, body }, reply) => {
            const outcome = await verifyMobile(services, session.userId, body ?? {});
            return reply.status(changeStatus(outcome)).send(outcome);
        },
    );
}
