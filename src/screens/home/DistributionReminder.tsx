import type { ReactElement } from "react";
import type { Account } from "../../../contract/accounts";
import { daysBetween } from "../../../rules/days";
import { ZERO } from "../../../rules/money";
import { useIraStanding, useMarket } from "../../api/queries";
import RequiredDistributionNotice from "../../components/ira/RequiredDistributionNotice";
import { useAppNavigation } from "../../navigation/useAppNavigation";

const REMINDER_DAYS = 60;

interface DistributionReminderProps {
    accounts: readonly Account[];
}

/** Missing the deadline is penalized, so near it the notice comes to Home as well. */
export default function DistributionReminder({
    accounts,
}: DistributionReminderProps): ReactElement | null {
    const navigation = useAppNavigation();
    const ira = accounts.find(
        ({ registration, value }) => registration === "ira" && ZERO.lt(value),
    );
    const standing = useIraStanding(ira !== undefined).data;
    const today = useMarket().data?.today;
    const required = standing?.requiredDistribution;

    if (!ira || !today || !required || ZERO.eq(required.remaining)) return null;
    if (daysBetween(today, required.deadline) > REMINDER_DAYS) return null;
    return (
        <RequiredDistributionNotice
            standing={standing}
            action={{
                label: "Sell from your IRA",
                onPress: () => navigation.navigate("Trade", { type: "sell", accountId: ira.id }),
            }}
        />
    );
}
