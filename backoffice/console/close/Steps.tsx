import { Check } from "lucide-react";
import { type ReactElement } from "react";
import { formatCutoff } from "../../../rules/calendar";
import { formatCount, formatShortDay } from "../../../rules/format";
import Card from "../components/Card";
import { type CloseDay, countOrders } from "./closeDay";

interface Step {
    title: string;
    note: string;
    isDone: boolean;
    /** It has work now, whatever the steps before it. */
    hasWork?: boolean;
}

interface StepsProps {
    closeDay: CloseDay;
    paymentsToSend: number;
    proofFaults: number;
}

function pricingSteps({ day, funds, isPastCutoff, isClosed }: CloseDay): Step[] {
    const orders = formatCount(countOrders(funds, "orders"), "order");
    const navCount = funds.filter(({ nav }) => nav).length;
    const whenUnpriced = navCount > 0 ? "Preview ready" : "After the NAVs";
    return [
        { title: "Cutoff", note: `${formatCutoff(day)} · ${orders}`, isDone: isPastCutoff },
        {
            title: "NAVs",
            note: isPastCutoff ? `${navCount} of ${funds.length} accepted` : "After the cutoff",
            isDone: isPastCutoff && navCount === funds.length,
        },
        { title: "Price", note: isClosed ? "All priced" : whenUnpriced, isDone: isClosed },
    ];
}

function settleStep({ isClosed, lateOrders }: CloseDay): Step {
    const title = "Settle";
    if (lateOrders > 0)
        return {
            title,
            note: `${formatCount(lateOrders, "order")} to settle`,
            isDone: false,
            hasWork: true,
        };
    return { title, note: isClosed ? "All settled" : "After pricing", isDone: isClosed };
}

function bankStep({ closeDay: { isClosed }, paymentsToSend }: StepsProps): Step {
    const title = "Bank file";
    if (paymentsToSend > 0)
        return {
            title,
            note: `${formatCount(paymentsToSend, "payment")} to send`,
            isDone: false,
            hasWork: true,
        };
    return { title, note: isClosed ? "Nothing to send" : "After settlement", isDone: isClosed };
}

function proofStep({ closeDay: { status, isClosed }, proofFaults }: StepsProps): Step {
    const title = "Proof";
    if (proofFaults > 0)
        return { title, note: formatCount(proofFaults, "fault"), isDone: false, hasWork: true };
    const note = status.lastClosed
        ? `${formatShortDay(status.lastClosed)} balanced`
        : "With the close";
    return { title, note, isDone: isClosed };
}

export default function Steps(props: StepsProps): ReactElement {
    const steps = [
        ...pricingSteps(props.closeDay),
        settleStep(props.closeDay),
        bankStep(props),
        proofStep(props),
    ];
    const current = steps.find(({ isDone }) => !isDone);

    return (
        <Card>
            <ol className="steps" aria-label="The day’s steps">
                {steps.map((step, place) => (
                    <li key={step.title} aria-current={step === current ? "step" : undefined}>
                        <span
                            className={`tile ${step === current || step.hasWork ? "amber" : "plain"}`}
                        >
                            {step.isDone ? <Check role="img" aria-label="Done" /> : place + 1}
                        </span>
                        <span>
                            <strong>{step.title}</strong> <small>{step.note}</small>
                        </span>
                    </li>
                ))}
            </ol>
        </Card>
    );
}
