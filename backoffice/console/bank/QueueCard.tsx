import { Download } from "lucide-react";
import { type ReactElement } from "react";
import { formatCount, formatDay, formatDollars } from "../../../rules/format";
import { type BankFile } from "../../../server/payments/bankFiles";
import { type QueuedPayments } from "../../../server/staff/paymentQueue";
import Banner from "../components/Banner";
import Button from "../components/Button";
import Card from "../components/Card";
import Figures from "../components/Figures";
import Form from "../components/Form";
import { useMayAct } from "../http/visit";

const WAITING_FOR = {
    later: "a later pay date",
    disputed: "a “This wasn’t me” report to be cleared",
    unverified: "a bank to be verified",
    uncleared: "a purchase’s debit to clear",
};

interface QueueCardProps {
    queue: QueuedPayments[];
    /** A file that nobody has downloaded. No other is written until someone has. */
    uncollected?: BankFile;
}

function totals(count: number, debits: string, credits: string): ReactElement {
    return (
        <Figures
            figures={[
                { label: "Payments", value: count },
                { label: "Debits, money in", value: formatDollars(debits), tone: "indigo" },
                { label: "Credits, money out", value: formatDollars(credits), tone: "amber" },
            ]}
        />
    );
}

export default function QueueCard({ queue, uncollected }: QueueCardProps): ReactElement {
    const mayAct = useMayAct();
    const ready = queue.find(({ state }) => state === "ready");
    const waiting = queue.flatMap(({ state, count }) =>
        state === "ready"
            ? []
            : `${formatCount(count, "payment waits", "payments wait")} for ${WAITING_FOR[state]}.`,
    );

    if (uncollected) {
        return (
            <Card
                title={`File ${uncollected.fileNo} is ready`}
                note={`Download it and hand it to the bank, to take effect on ${formatDay(uncollected.effectiveOn)}.`}
            >
                {totals(uncollected.entryCount, uncollected.debitTotal, uncollected.creditTotal)}
                {mayAct && (
                    <Form action="download" subject={String(uncollected.fileNo)}>
                        <div className="buttons">
                            <Button look="outline" href="/close">
                                Back to the day
                            </Button>
                            <Button icon={Download}>Download file {uncollected.fileNo}</Button>
                        </div>
                    </Form>
                )}
            </Card>
        );
    }
    return (
        <Card
            title="Due now"
            note={
                ready
                    ? "Each payment goes in exactly one file. The totals leave out verification deposits, whose amounts are a secret."
                    : "Nothing is due. Payments appear here once the close has settled them."
            }
        >
            {totals(ready?.count ?? 0, ready?.debits ?? "0", ready?.credits ?? "0")}
            {waiting.length > 0 && <Banner tone="plain">{waiting.join("\n")}</Banner>}
            {mayAct && ready && (
                <Form action="write">
                    <div className="buttons">
                        <Button>Write the bank file</Button>
                    </div>
                </Form>
            )}
        </Card>
    );
}
