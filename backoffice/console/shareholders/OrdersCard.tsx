import { type ReactElement } from "react";
import { type Order } from "../../../contract/orders";
import { formatDay } from "../../../rules/format";
import { describeOrder } from "../../../rules/orders/describe";
import { type OrderStatus } from "../../../rules/terms";
import { capitalised } from "../../wording";
import Card from "../components/Card";
import Lines from "../components/Lines";
import Pill from "../components/Pill";
import Table from "../components/Table";
import { type Tone } from "../components/tones";

const TONES: Record<OrderStatus, Tone> = {
    submitted: "indigo",
    held: "amber",
    priced: "indigo",
    settled: "gain",
    cancelled: "plain",
    rejected: "loss",
};

interface OrdersCardProps {
    orders: Order[];
}

function nameOf(order: Order): ReactElement {
    const href = order.status === "held" ? `/holds/${order.orderNo}` : undefined;
    return <Lines href={href} first={capitalised(describeOrder(order))} second={order.endReason} />;
}

export default function OrdersCard({ orders }: OrdersCardProps): ReactElement {
    return (
        <Card title="Latest orders">
            <Table
                items={orders}
                columns={[
                    { title: "Order", kind: "prose", cell: nameOf },
                    { title: "Number", cell: ({ orderNo }) => orderNo },
                    { title: "Trade date", cell: ({ tradeDate }) => formatDay(tradeDate) },
                    {
                        title: "Status",
                        kind: "control",
                        cell: ({ status, isReversed }) => (
                            <Pill tone={TONES[status]}>{isReversed ? "reversed" : status}</Pill>
                        ),
                    },
                ]}
            />
        </Card>
    );
}
