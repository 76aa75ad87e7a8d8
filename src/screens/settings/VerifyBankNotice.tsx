import Landmark from "lucide-react-native/icons/landmark";
import type { ReactElement } from "react";
import { DAYS_TO_VERIFY } from "../../../rules/banks";
import { useBankLinks } from "../../api/queries";
import Notice from "../../components/feedback/Notice";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { awaitsDeposits } from "./bankWords";

/** The deposits take days to arrive, so it is easy to forget that they must be entered. */
export default function VerifyBankNotice(): ReactElement | null {
    const navigation = useAppNavigation();
    const bank = useBankLinks().data?.find(awaitsDeposits);

    if (!bank) return null;
    return (
        <Notice
            tone="amber"
            icon={Landmark}
            title={`Look for our two small deposits at ${bank.bankName}.`}
            action={{
                label: "Verify this bank",
                onPress: () => navigation.navigate("Banks", { verify: bank.id }),
            }}
        >
            Any purchase from it is reversed unless you verify it within {DAYS_TO_VERIFY} days of
            the order.
        </Notice>
    );
}
