import { useQueryClient } from "@tanstack/react-query";
import { type ReactElement, useEffect } from "react";
import { useMarket, useOrders } from "../../api/queries";
import { refreshStale } from "../../api/queryClient";
import Section from "../../components/layout/Section";
import MoreRows from "../../components/status/MoreRows";
import OrderRow from "./OrderRow";

interface PendingOrdersProps {
    /** All accounts, unless given. */
    accountId?: string;
}

/** The orders still on their way. It shows nothing when there are none. */
export default function PendingOrders({ accountId }: PendingOrdersProps): ReactElement | null {
    const queryClient = useQueryClient();
    const orders = useOrders({ accountId, state: "open" });
    const today = useMarket().data?.today;
    const pending = orders.data?.items ?? [];
    const progress = pending.map(({ id, status }) => id + status).join();

    // An order that moves on has changed the charts and the history around it.
    useEffect(() => refreshStale(queryClient), [queryClient, progress]);

    if (pending.length === 0) return null;

    return (
        <Section title="Pending">
            {pending.map((order) => (
                <OrderRow key={order.id} order={order} today={today} />
            ))}
            <MoreRows query={orders} />
        </Section>
    );
}
