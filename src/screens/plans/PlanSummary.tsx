import type { ReactElement } from "react";
import type { Account } from "../../../contract/accounts";
import type { Plan } from "../../../contract/plans";
import { formatDay, formatDollars } from "../../../rules/format";
import { useBankLinks } from "../../api/queries";
import GlassPill from "../../components/cards/GlassPill";
import GradientCard from "../../components/cards/GradientCard";
import ReceiptPanel from "../../components/cards/ReceiptPanel";
import Notice from "../../components/feedback/Notice";
import Row from "../../components/layout/Row";
import AppText from "../../components/text/AppText";
import BigFigure from "../../components/text/BigFigure";
import { bankName } from "../../utils/accountNames";
import { bankLabel } from "../trade/orderWords";
import { withholdingLines } from "../trade/receiptLines";
import PlanIraNotes from "./PlanIraNotes";
import { PLAN_STATUS_LOOKS, scheduleWords } from "./planWords";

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
                        label: bankLabel(plan.kind === "aip"),
                        value: bank ? bankName(bank) : "A bank you removed",
                    },
                    ...withholdingLines(plan.amount, plan.withholdingPercent),
                ]}
            />
            {account?.registration === "ira" && <PlanIraNotes kind={plan.kind} />}
        </>
    );
}
