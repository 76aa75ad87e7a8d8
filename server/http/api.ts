import {
    type FastifyBaseLogger,
    type FastifyInstance,
    type RawReplyDefaultExpression,
    type RawRequestDefaultExpression,
    type RawServerDefault,
} from "fastify";
import { type ZodTypeProvider } from "fastify-type-provider-zod";
import { type Session } from "../access/sessions";

/** Fastify under /api, with request and reply types read from the contract's schemas. */
export type Api = FastifyInstance<
    RawServerDefault,
    RawRequestDefaultExpression,
    RawReplyDefaultExpression,
    FastifyBaseLogger,
    ZodTypeProvider
>;

declare module "fastify" {
    interface FastifyRequest {
        /** Who is signed in, on every route that is not open. */
        session: Session;
    }

    interface FastifyContextConfig {
        /** The route needs no sign-in. */
        open?: boolean;
    }
}
