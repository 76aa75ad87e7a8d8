import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useCallback, useEffect, useState } from "react";
import type { Order } from "../../../contract/orders";
import { describeOrder } from "../../../rules/orders/describe";
import type { Api } from "../../api/api";
import { useApi } from "../../api/apiContext";
import { useIsOnline } from "../../api/connection";
import Notice from "../../components/feedback/Notice";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { ignoreFailure } from "../../utils/ignoreFailure";
import { findOrder, useSentOrders } from "./sentOrders";

interface Outcome {
    clientId: string;
    /** Undefined when the server has no such order. */
    order: Order | "unknown" | undefined;
}

async function outcomeOf(api: Api, clientId: string): Promise<Outcome> {
    return { clientId, order: await findOrder(api, clientId).catch(() => "unknown" as const) };
}

/** Says what became of each order whose reply never came, before the shareholder repeats it. */
export default function UnansweredOrders(): ReactElement[] {
    const api = useApi();
    const navigation = useAppNavigation();
    const sentOrders = useSentOrders();
    const isFocused = useIsFocused();
    const isConnected = useIsOnline();
    const [outcomes, setOutcomes] = useState<Outcome[]>([]);

    const lookUp = useCallback(() => {
        sentOrders
            .list()
            .then((clientIds) => Promise.all(clientIds.map((clientId) => outcomeOf(api, clientId))))
            .then(setOutcomes, ignoreFailure);
    }, [api, sentOrders]);

    useEffect(() => {
        if (isFocused) lookUp();
    }, [isFocused, isConnected, lookUp]);

    function dismiss(clientId: string): void {
        setOutcomes(outcomes.filter((outcome) => outcome.clientId !== clientId));
        void sentOrders.forget(clientId);
    }

    function open(clientId: string, orderId: string): void {
        dismiss(clientId);
        navigation.navigate("Order", { orderId });
    }

    return outcomes.map(({ clientId, order }) => {
        if (order === "unknown") {
            return (
                <Notice
                    key={clientId}
                    tone="amber"
                    title="We haven’t heard back about an earlier order."
                    action={{ label: "Check again", onPress: lookUp }}
                >
                    It may have gone through, so don’t place it again yet.
                </Notice>
            );
        }
        return order ? (
            <Notice
                key={clientId}
                tone="gain"
                title="Your earlier order reached us."
                action={{ label: "View order", onPress: () => open(clientId, order.id) }}
            >
                Order {order.orderNo}: {describeOrder(order)}.
            </Notice>
        ) : (
            <Notice
                key={clientId}
                tone="amber"
                title="Your earlier order wasn’t placed."
                action={{ label: "Dismiss", onPress: () => dismiss(clientId) }}
            >
                We have no record of it, so nothing was bought or sold.
            </Notice>
        );
    });
}
