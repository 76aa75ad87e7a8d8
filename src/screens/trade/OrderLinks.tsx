import FileText from "lucide-react-native/icons/file-text";
import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import type { Order } from "../../../contract/orders";
import { yearOf } from "../../../rules/days";
import { useAccount, useCompany } from "../../api/queries";
import SettingsRow from "../../components/rows/SettingsRow";
import { dial } from "../../device/dial";
import { useAppNavigation, useOpenTab } from "../../navigation/useAppNavigation";
import { accountName } from "../../utils/accountNames";
import { REGISTRATION_ICONS } from "../accounts/accountLook";

interface OrderLinksProps {
    order: Order;
}

export default function OrderLinks({ order }: OrderLinksProps): ReactElement {
    const navigation = useAppNavigation();
    const openTab = useOpenTab();
    const { accountId, status, tradeDate } = order;
    const account = useAccount(accountId).data;
    const supportPhone = useCompany().data?.supportPhone;

    return (
        <>
            {status === "settled" && (
                <SettingsRow
                    icon={FileText}
                    title="Confirmations"
                    subtitle="In Documents"
                    onPress={() =>
                        openTab("Documents", {
                            accountId,
                            kind: "confirm",
                            year: String(yearOf(tradeDate)),
                        })
                    }
                />
            )}
            {(status === "held" || status === "rejected") && supportPhone !== undefined && (
                <SettingsRow
                    icon={Phone}
                    title="Call us about this order"
                    subtitle={supportPhone}
                    onPress={() => dial(supportPhone)}
                />
            )}
            {account && (
                <SettingsRow
                    icon={REGISTRATION_ICONS[account.registration]}
                    title="View account"
                    subtitle={accountName(account)}
                    onPress={() => navigation.navigate("Account", { accountId }, { pop: true })}
                />
            )}
        </>
    );
}
