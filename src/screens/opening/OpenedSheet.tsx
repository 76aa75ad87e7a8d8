import type { ReactElement } from "react";
import type { Order } from "../../../contract/orders";
import Sheet from "../../components/overlays/Sheet";
import AppText from "../../components/text/AppText";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import Confirmation from "../trade/Confirmation";
import ConfirmationButtons from "../trade/ConfirmationButtons";

interface OpenedSheetProps {
    order: Order;
    wasInDoubt: boolean;
}

export default function OpenedSheet({ order, wasInDoubt }: OpenedSheetProps): ReactElement {
    const navigation = useAppNavigation();

    return (
        <Sheet
            visible
            title="Account opened"
            onClose={navigation.popToTop}
            footer={<ConfirmationButtons order={order} onDone={navigation.popToTop} />}
        >
            <AppText color="muted">It shows as pending until this order settles.</AppText>
            <Confirmation order={order} wasInDoubt={wasInDoubt} />
        </Sheet>
    );
}
