import type { ReactElement } from "react";
import type { Account } from "../../../contract/accounts";
import type { IraStanding } from "../../../contract/ira";
import type { Plan } from "../../../contract/plans";
import type { Day } from "../../../rules/days";
import { formatDollars, formatRoundDollars } from "../../../rules/format";
import { REGISTRATION_NAMES } from "../../../rules/terms";
import ProgressBar from "../../components/feedback/ProgressBar";
import StatusPill from "../../components/feedback/StatusPill";
import Row from "../../components/layout/Row";
import Stack from "../../components/layout/Stack";
import CardRow from "../../components/rows/CardRow";
import AppText from "../../components/text/AppText";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { accountName } from "../../utils/accountNames";
import { comingPauseWords, KIND_LOOKS, PLAN_STATUS_LOOKS, standingWords } from "./planWords";

/** With its number only where the owner has another of its type. */
function shortName(account: Account, accounts: readonly Account[]): string {
    const alike = accounts.filter(({ registration }) => registration === account.registration);
    return alike.length > 1 ? accountName(account) : REGISTRATION_NAMES[account.registration];
}

interface PlanCardProps {
    plan: Plan;
    accounts: readonly Account[];
    standing: IraStanding | undefined;
    today: Day;
    /** The run that it could not make, as things stand. */
    pausesOn: Day | undefined;
}

export default function PlanCard({
    plan,
    accounts,
    standing,
    today,
    pausesOn,
}: PlanCardProps): ReactElement {
    const navigation = useAppNavigation();
    const { icon, tone } = KIND_LOOKS[plan.kind];
    const account = accounts.find(({ id }) => id === plan.accountId);
    const contributes = plan.kind === "aip" && account?.registration === "ira";
    const thisYear = contributes ? standing?.contributionYears[0] : undefined;
    const warning = plan.pauseReason ?? (pausesOn && comingPauseWords(plan.kind, pausesOn));

    return (
        <CardRow
            icon={icon}
            tone={tone}
            title={plan.fundName}
            subtitle={
                account ? `${shortName(account, accounts)} · ${plan.frequency}` : plan.frequency
            }
            amount={formatDollars(plan.amount)}
            onPress={() => navigation.navigate("Plan", { planId: plan.id })}
        >
            {thisYear && (
                <Stack gap="xs">
                    <ProgressBar
                        label={`Share of the ${thisYear.year} limit used`}
                        fraction={Number(thisYear.used) / Number(thisYear.limit)}
                    />
                    <AppText variant="label" color="muted">
                        {thisYear.year}: {formatRoundDollars(thisYear.used)} of{" "}
                        {formatRoundDollars(thisYear.limit)} contributed
                    </AppText>
                </Stack>
            )}
            <Row spread wrap>
                <StatusPill {...PLAN_STATUS_LOOKS[plan.status]} />
                <AppText variant="label" color="muted">
                    {standingWords(plan, today)}
                </AppText>
            </Row>
            {warning !== undefined && (
                <AppText variant="label" color="amber">
                    {warning}
                </AppText>
            )}
        </CardRow>
    );
}
