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
}

interface StepsProps {
    closeDay: CloseDay;
    paymentsToSend: number;
    proofFaults: number;
}

function bookingSteps({ day, funds, isPastCutoff, isClosed }: CloseDay): Step[] {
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
        { title: "Settle", note: isClosed ? "All settled" : "After pricing", isDone: isClosed },
    ];
}

function bankStep({ closeDay, paymentsToSend }: StepsProps): Step {
    const title = "Bank file";
    if (!closeDay.isClosed) return { title, note: "After settlement", isDone: false };
    const isDone = paymentsToSend === 0;
    return {
        title,
        note: isDone ? "Nothing to send" : `${formatCount(paymentsToSend, "payment")} to send`,
        isDone,
    };
}

function proofStep({ closeDay: { status, isClosed }, proofFaults }: StepsProps): Step {
    const title = "Proof";
    if (proofFaults > 0) return { title, note: formatCount(proofFaults, "fault"), isDone: false };
    const note = status.lastClosed
        ? `${formatShortDay(status.lastClosed)} balanced`
        : "With the close";
    return { title, note, isDone: isClosed };
}

export default function Steps(props: StepsProps): ReactElement {
    const steps = [...bookingSteps(props.closeDay), bankStep(props), proofStep(props)];
    const undone = steps.filter(({ isDone }) => !isDone);
    const [current] = undone;
    // Once the day is closed, no step waits for another.
    const pressing = props.closeDay.isClosed ? undone : [current];

    return (
        <Card>
            <ol className="steps" aria-label="The day’s steps">
                {steps.map((step, place) => (
                    <li key={step.title} aria-current={step === current ? "step" : undefined}>
                        <span className={`tile ${pressing.includes(step) ? "amber" : "plain"}`}>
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
