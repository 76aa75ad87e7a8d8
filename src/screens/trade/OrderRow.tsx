import type { ReactElement } from "react";
import type { Order } from "../../../contract/orders";
import type { Day } from "../../../rules/days";
import { formatDay, formatShortDay, unbroken } from "../../../rules/format";
import { isOpenOrder } from "../../../rules/orders/status";
import StatusPill from "../../components/feedback/StatusPill";
import CardRow from "../../components/rows/CardRow";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { fundWords, ORDER_TYPE_ICONS, orderTitle, statusLook } from "./orderWords";

function awaitedWords({ status, tradeDate }: Order, today: Day | undefined): string {
    if (status === "held") return "under review";
    if (status === "priced") return "settling";
    if (today !== undefined && tradeDate < today) return "awaiting its price";
    return `at ${tradeDate === today ? "today’s" : `the ${formatShortDay(tradeDate)}`} price`;
}

function secondLine(order: Order, today: Day | undefined): string {
    const funds = fundWords(order.fundName, order.toFundName);
    const when = isOpenOrder(order) ? awaitedWords(order, today) : formatDay(order.tradeDate);
    return `${funds} · ${unbroken(when)}`;
}

interface OrderRowProps {
    order: Order;
    today: Day | undefined;
}

export default function OrderRow({ order, today }: OrderRowProps): ReactElement {
    const navigation = useAppNavigation();
    const { label, tone, icon } = statusLook(order);

    return (
        <CardRow
            {...(order.status === "settled"
                ? { icon: ORDER_TYPE_ICONS[order.type] }
                : { icon, tone })}
            title={orderTitle(order)}
            subtitle={secondLine(order, today)}
            badge={<StatusPill label={label} tone={tone} />}
            onPress={() => navigation.navigate("Order", { orderId: order.id })}
        />
    );
}
