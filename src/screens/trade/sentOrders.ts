// An order's client id is stored on the device before the order is sent, and stays there until the
// shareholder has been told what became of it. So a lost reply can be looked up after a restart.

import { useMemo } from "react";
import type { Order } from "../../../contract/orders";
import { unique } from "../../../rules/collections";
import type { Api } from "../../api/api";
import { useUserNote } from "../../session/useUserNote";
import { ignoreFailure } from "../../utils/ignoreFailure";

interface SentOrders {
    list: () => Promise<string[]>;
    remember: (clientId: string) => Promise<void>;
    forget: (clientId: string) => Promise<void>;
}

export function useSentOrders(): SentOrders {
    const note = useUserNote("sentOrders");

    return useMemo(() => {
        async function list(): Promise<string[]> {
            return (await note.read())?.split(" ") ?? [];
        }

        async function remember(clientId: string): Promise<void> {
            await note.write(unique([...(await list()), clientId]).join(" "));
        }

        async function forget(clientId: string): Promise<void> {
            const others = (await list()).filter((other) => other !== clientId);
            await (others.length > 0 ? note.write(others.join(" ")) : note.remove());
        }

        // An id that could not be forgotten is only looked up once more.
        return { list, remember, forget: (clientId) => forget(clientId).catch(ignoreFailure) };
    }, [note]);
}

export async function findOrder(api: Api, clientId: string): Promise<Order | undefined> {
    const { items } = await api.orders({ clientId });
    return items[0];
}
