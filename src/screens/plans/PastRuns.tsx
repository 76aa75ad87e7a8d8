import type { ReactElement } from "react";
import type { Order } from "../../../contract/orders";
import { formatDay } from "../../../rules/format";
import { useOrders } from "../../api/queries";
import Card from "../../components/cards/Card";
import StatusPill from "../../components/feedback/StatusPill";
import Section from "../../components/layout/Section";
import CardRow from "../../components/rows/CardRow";
import MoreRows from "../../components/status/MoreRows";
import QueryState from "../../components/status/QueryState";
import AppText from "../../components/text/AppText";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { orderTitle, STATUS_LOOKS } from "../trade/orderWords";

const RUNS_PER_PAGE = 6;

interface PastRunsProps {
    planId: string;
}

export default function PastRuns({ planId }: PastRunsProps): ReactElement {
    const navigation = useAppNavigation();
    const runs = useOrders({ planId, limit: RUNS_PER_PAGE });

    function renderRun(order: Order): ReactElement {
        const { icon, label, tone } = STATUS_LOOKS[order.status];
        return (
            <CardRow
                key={order.id}
                icon={icon}
                tone={tone}
                title={orderTitle(order)}
                subtitle={formatDay(order.tradeDate)}
                trailing={<StatusPill label={label} tone={tone} />}
                onPress={() => navigation.navigate("Order", { orderId: order.id })}
            />
        );
    }

    return (
        <Section title="Past runs">
            <QueryState query={runs}>
                {({ items }) =>
                    items.length > 0 ? (
                        items.map(renderRun)
                    ) : (
                        <Card>
                            <AppText color="muted">
                                No runs yet. Each shows here on the morning of its date, and you can
                                cancel it until that day’s cutoff.
                            </AppText>
                        </Card>
                    )
                }
            </QueryState>
            <MoreRows query={runs} />
        </Section>
    );
}
