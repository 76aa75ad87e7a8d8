import type { ReactElement } from "react";
import type { Order } from "../../../contract/orders";
import type { Day } from "../../../rules/days";
import StatusPill from "../../components/feedback/StatusPill";
import CardRow from "../../components/rows/CardRow";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { fundWords, orderTitle, STATUS_LOOKS, timingWords } from "./orderWords";

interface OrderRowProps {
    order: Order;
    today: Day | undefined;
}

export default function OrderRow({ order, today }: OrderRowProps): ReactElement {
    const navigation = useAppNavigation();
    const { label, tone, icon } = STATUS_LOOKS[order.status];

    return (
        <CardRow
            icon={icon}
            tone={tone}
            title={orderTitle(order)}
            subtitle={`${fundWords(order.fundName, order.toFundName)} · ${timingWords(order, today)}`}
            trailing={<StatusPill label={label} tone={tone} />}
            onPress={() => navigation.navigate("Order", { orderId: order.id })}
        />
    );
}
