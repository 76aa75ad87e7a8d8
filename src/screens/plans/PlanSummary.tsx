import type { ReactElement } from "react";
import type { Account } from "../../../contract/accounts";
import type { Plan } from "../../../contract/plans";
import { formatDay, formatDollars } from "../../../rules/format";
import { withholdingOn } from "../../../rules/ira";
import { useBankLinks } from "../../api/queries";
import GlassPill from "../../components/cards/GlassPill";
import GradientCard from "../../components/cards/GradientCard";
import ReceiptPanel, { type ReceiptLine } from "../../components/cards/ReceiptPanel";
import Notice from "../../components/feedback/Notice";
import Row from "../../components/layout/Row";
import AppText from "../../components/text/AppText";
import BigFigure from "../../components/text/BigFigure";
import { bankName } from "../../utils/accountNames";
import PlanIraNotes from "./PlanIraNotes";
import { KIND_LOOKS, PLAN_STATUS_LOOKS, scheduleWords } from "./planWords";

function withholdingLines({ amount, withholdingPercent }: Plan): ReceiptLine[] {
    if (withholdingPercent === null) return [];
    const { withheld, net } = withholdingOn(amount, withholdingPercent);
    return [
        { label: `Federal tax withheld, ${withholdingPercent}%`, value: formatDollars(withheld) },
        { label: "You receive", value: formatDollars(net) },
    ];
}

interface PlanSummaryProps {
    plan: Plan;
    account: Account | undefined;
}

export default function PlanSummary({ plan, account }: PlanSummaryProps): ReactElement {
    const banks = useBankLinks().data;
    const bank = banks?.find(({ id }) => id === plan.bankLinkId);

    return (
        <>
            <GradientCard kind="navy">
                <Row spread wrap>
                    <AppText variant="item" color="white">
                        {plan.fundName}
                    </AppText>
                    <GlassPill label={PLAN_STATUS_LOOKS[plan.status].label} />
                </Row>
                <BigFigure color="white">{formatDollars(plan.amount)}</BigFigure>
                <AppText color="white">
                    {scheduleWords(plan.frequency, plan.startDate, plan.nextDate)}
                </AppText>
            </GradientCard>
            {plan.pauseReason !== null && (
                <Notice tone="amber" title="We paused this plan.">
                    {plan.pauseReason}
                </Notice>
            )}
            <ReceiptPanel
                onPage
                lines={[
                    plan.pausedOn
                        ? { label: "Paused on", value: formatDay(plan.pausedOn) }
                        : { label: "Next run", value: formatDay(plan.nextDate) },
                    banks && {
                        label: KIND_LOOKS[plan.kind].bankLabel,
                        value: bank ? bankName(bank) : "A bank you removed",
                    },
                    ...withholdingLines(plan),
                ]}
            />
            {account?.registration === "ira" && <PlanIraNotes kind={plan.kind} />}
        </>
    );
}
