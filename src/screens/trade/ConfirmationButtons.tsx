import type { ReactElement } from "react";
import type { Order } from "../../../contract/orders";
import Button from "../../components/buttons/Button";
import EvenRow from "../../components/layout/EvenRow";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import TapShield from "./TapShield";

interface ConfirmationButtonsProps {
    order: Order;
}

export default function ConfirmationButtons({ order }: ConfirmationButtonsProps): ReactElement {
    const navigation = useAppNavigation();

    return (
        <TapShield>
            <EvenRow leastWidth={120}>
                <Button
                    kind="outline"
                    label="View order"
                    onPress={() => navigation.replace("Order", { orderId: order.id })}
                />
                <Button label="Done" onPress={navigation.goBack} />
            </EvenRow>
        </TapShield>
    );
}
