// Places at most one order. Every attempt from one visit to a form carries the same client id, so
// the server cannot take two. An attempt with no reply is looked up, and only the shareholder
// sends it again.

import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useState } from "react";
import type { Order } from "../../../contract/orders";
import type { Api } from "../../api/api";
import { isUnanswered } from "../../api/apiError";
import { useIsOnline } from "../../api/connection";
import { useWrite } from "../../api/useWrite";
import { findOrder, useSentOrders } from "./sentOrders";

/** What is known of an attempt that got no reply. */
type Doubt = "unknown" | "notReceived";

export interface Placement<Draft> {
    place: (draft: Draft) => void;
    lookUp: () => void;
    /** Clears a refusal, before the form is reviewed again. */
    reset: () => void;
    order: Order | undefined;
    doubt: Doubt | undefined;
    /** Why the order was turned down, or could not be sent. */
    message: string | undefined;
    isBusy: boolean;
}

export function usePlacement<Draft>(
    send: (api: Api, draft: Draft, clientId: string) => Promise<Order>,
): Placement<Draft> {
    const sentOrders = useSentOrders();
    const isConnected = useIsOnline();
    const [clientId] = useState(() => randomUUID());
    const [order, setOrder] = useState<Order>();
    const [doubt, setDoubt] = useState<Doubt>();

    async function settleDoubt(api: Api): Promise<Order | undefined> {
        setDoubt("unknown");
        const found = await findOrder(api, clientId);
        if (!found) setDoubt("notReceived");
        return found;
    }

    async function attempt(api: Api, draft: Draft): Promise<Order | undefined> {
        // A slow request can arrive after the lookup that missed it.
        const lateArrival = doubt && (await findOrder(api, clientId));
        if (lateArrival) return lateArrival;
        await sentOrders.remember(clientId);
        try {
            return await send(api, draft, clientId);
        } catch (error) {
            if (isUnanswered(error)) return settleDoubt(api);
            if (!doubt) await sentOrders.forget(clientId);
            throw error;
        }
    }

    const placing = useWrite(attempt, { onSuccess: setOrder });
    const lookingUp = useWrite(settleDoubt, {
        onSuccess: (found) => {
            placing.reset();
            setOrder(found);
        },
    });
    const isBusy = placing.isBusy || lookingUp.isBusy;

    const lookUpIfInDoubt = useEffectEvent(() => {
        if (doubt === "unknown" && !order && !isBusy) lookingUp.run();
    });

    useEffect(() => {
        if (isConnected) lookUpIfInDoubt();
    }, [isConnected]);

    // In an effect, so that an order confirmed after its form was left is still reported on Home.
    useEffect(() => {
        if (order) void sentOrders.forget(clientId);
    }, [order, clientId, sentOrders]);

    return {
        place: placing.run,
        lookUp: lookingUp.run,
        reset: placing.reset,
        order,
        doubt,
        message: placing.message,
        isBusy,
    };
}

/** Whether leaving now would surely leave no order behind. */
export function isUnsent({ order, doubt, isBusy }: Placement<never>): boolean {
    return !order && !isBusy && doubt !== "unknown";
}
