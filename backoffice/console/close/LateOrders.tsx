import { ShieldCheck } from "lucide-react";
import { type ReactElement } from "react";
import { formatCount } from "../../../rules/format";
import Button from "../components/Button";
import Card from "../components/Card";
import Form from "../components/Form";
import Row from "../components/Row";
import { useMayAct } from "../http/visit";

interface LateOrdersProps {
    count: number;
}

/** A sale released on its last day cannot wait for the next evening's close. */
export default function LateOrders({ count }: LateOrdersProps): ReactElement | null {
    const mayAct = useMayAct();
    if (count === 0) return null;
    return (
        <Card>
            <Row
                icon={ShieldCheck}
                tone="amber"
                title={`${formatCount(count, "order was", "orders were")} released after the close`}
                note="No money moves for an order until it is settled."
            />
            {mayAct && (
                <Form action="settle">
                    <div className="buttons">
                        <Button>Settle now</Button>
                    </div>
                </Form>
            )}
        </Card>
    );
}
