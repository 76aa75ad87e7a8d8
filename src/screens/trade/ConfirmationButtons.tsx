import type { ReactElement } from "react";
import type { Order } from "../../../contract/orders";
import Button from "../../components/buttons/Button";
import EvenRow from "../../components/layout/EvenRow";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import TapShield from "./TapShield";

interface ConfirmationButtonsProps {
    order: Order;
    onDone: () => void;
}

export default function ConfirmationButtons({
    order,
    onDone,
}: ConfirmationButtonsProps): ReactElement {
    const navigation = useAppNavigation();

    return (
        <TapShield>
            <EvenRow leastWidth={120}>
                <Button
                    kind="outline"
                    label="View order"
                    onPress={() => navigation.replace("Order", { orderId: order.id })}
                />
                <Button label="Done" onPress={onDone} />
            </EvenRow>
        </TapShield>
    );
}
