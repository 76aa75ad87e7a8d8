// Getting in and out. These routes set cookies, and some need no sign-in.

import { type FastifyInstance, type FastifyReply, type FastifyRequest } from "fastify";
import { type ReactElement } from "react";
import { z } from "zod";
import { type Services } from "../../../server/services";
import { findSetUp, finishSetUp, SET_UP_PATH } from "../../../server/staff/credentials";
import { endStaffSession } from "../../../server/staff/sessions";
import { signInStaff } from "../../../server/staff/signIn";
import { forgetSignIn, keepAppearance, keepSignIn, leaveNotice, signInOf } from "../http/cookies";
import { inputOf, readFields } from "../http/forms";
import { actOrShow, show } from "../http/show";
import { APPEARANCES } from "../http/visit";
import OwnLoginPage from "./OwnLoginPage";
import SetUpPage from "./SetUpPage";
import SignInPage from "./SignInPage";

const OPEN = { config: { open: true } };
const FIRST_PAGE = "/close";
const OWN_PATH = /^(\/[\w-]+)+$/;

function enter(reply: FastifyReply, token: string, next: string = FIRST_PAGE): FastifyReply {
    keepSignIn(reply, token);
    return reply.redirect(OWN_PATH.test(next) ? next : FIRST_PAGE, 303);
}

function signInRoutes(server: FastifyInstance, services: Services): void {
    server.get("/sign-in", OPEN, (_request, reply) => show(reply, <SignInPage />));
    server.post("/sign-in", OPEN, (request, reply) => {
        const { loginId = "", password = "", code = "", next } = inputOf(request);
        const attempt = { loginId, password, code, address: request.ip };
        return actOrShow(
            reply,
            async () => enter(reply, await signInStaff(services, attempt), next),
            () => <SignInPage />,
        );
    });
}

function setUpRoutes(server: FastifyInstance, services: Services): void {
    async function draw(request: FastifyRequest): Promise<ReactElement> {
        return <SetUpPage setUp={await findSetUp(services, inputOf(request).setUpToken ?? "")} />;
    }

    const path = `${SET_UP_PATH}:setUpToken`;
    server.get(path, OPEN, async (request, reply) => show(reply, await draw(request)));
    server.post(path, OPEN, (request, reply) => {
        const { setUpToken = "", password = "", code = "" } = inputOf(request);
        return actOrShow(
            reply,
            async () => enter(reply, await finishSetUp(services, { setUpToken, password, code })),
            () => draw(request),
        );
    });
}

function ownLoginRoutes(server: FastifyInstance, services: Services): void {
    server.get("/me", (request, reply) => show(reply, <OwnLoginPage staff={request.staff} />));
    server.post("/me", { config: { role: "viewer" } }, async (request, reply) => {
        const input = inputOf(request);
        if (input.action === "appearance") {
            keepAppearance(reply, readFields(input, { choice: z.enum(APPEARANCES) }).choice);
            return reply.redirect("/me", 303);
        }
        await endStaffSession(services, signInOf(request));
        forgetSignIn(reply);
        leaveNotice(reply, "You are signed out.");
        return reply.redirect("/sign-in", 303);
    });
}

export function entranceRoutes(server: FastifyInstance, services: Services): void {
    server.get("/", (_request, reply) => reply.redirect(FIRST_PAGE));
    signInRoutes(server, services);
    setUpRoutes(server, services);
    ownLoginRoutes(server, services);
}
