import type { ReactElement } from "react";
import { useMarket, useOrders } from "../../api/queries";
import Card from "../../components/cards/Card";
import Section from "../../components/layout/Section";
import MoreRows from "../../components/status/MoreRows";
import QueryState from "../../components/status/QueryState";
import AppText from "../../components/text/AppText";
import OrderRow from "../trade/OrderRow";

const RUNS_PER_PAGE = 6;

interface PastRunsProps {
    planId: string;
}

export default function PastRuns({ planId }: PastRunsProps): ReactElement {
    const runs = useOrders({ planId, limit: RUNS_PER_PAGE });
    const today = useMarket().data?.today;

    return (
        <Section title="Past runs">
            <QueryState query={runs}>
                {({ items }) =>
                    items.length > 0 ? (
                        items.map((order) => (
                            <OrderRow key={order.id} order={order} today={today} />
                        ))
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
