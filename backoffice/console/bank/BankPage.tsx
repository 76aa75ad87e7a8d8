import { CircleAlert, CircleCheck, Download, Landmark } from "lucide-react";
import { type ReactElement } from "react";
import { type List } from "../../../contract/common";
import { formatDay, formatDollars } from "../../../rules/format";
import { type BankFile } from "../../../server/payments/bankFiles";
import { type StaffItem } from "../../../server/payments/staffItems";
import { type QueuedPayments } from "../../../server/staff/paymentQueue";
import Button from "../components/Button";
import Card from "../components/Card";
import Empty from "../components/Empty";
import FileForm from "../components/FileForm";
import Form from "../components/Form";
import Lines from "../components/Lines";
import Page from "../components/Page";
import Pager from "../components/Pager";
import Row from "../components/Row";
import Table from "../components/Table";
import { useMayAct } from "../http/visit";
import { itemTitle } from "./itemKinds";
import QueueCard from "./QueueCard";

interface BankPageProps {
    queue: QueuedPayments[];
    uncollected?: BankFile;
    files: List<BankFile>;
    items: StaffItem[];
}

function downloadAgain({ fileNo }: BankFile): ReactElement {
    return (
        <Form action="download" subject={String(fileNo)}>
            <Button look="link" icon={Download}>
                Download<span className="unseen"> another copy of file {fileNo}</span>
            </Button>
        </Form>
    );
}

export default function BankPage({
    queue,
    uncollected,
    files,
    items,
}: BankPageProps): ReactElement {
    const mayAct = useMayAct();
    const side = (
        <>
            {mayAct && (
                <Card
                    title="Returns"
                    note="A returned debit reverses its purchase. The rest is listed below."
                >
                    <FileForm
                        label="File from the bank"
                        hint="Reading a file twice changes nothing."
                        button="Preview returns"
                    />
                </Card>
            )}
            <h2>To follow up</h2>
            {items.map((item) => (
                <a key={item.id} className="card" href={`/bank-files/items/${item.id}`}>
                    <Row
                        icon={CircleAlert}
                        tone="amber"
                        title={itemTitle(item)}
                        note={item.ownerName ?? "No shareholder"}
                        end={item.amount && formatDollars(item.amount)}
                    />
                </a>
            ))}
            {items.length === 0 && (
                <Card>
                    <Row
                        icon={CircleCheck}
                        title="Nothing to follow up"
                        note="Returned credits, notices of change and cash owed appear here."
                    />
                </Card>
            )}
        </>
    );

    return (
        <Page section="Moving the money" title="Bank files" side={side}>
            <QueueCard queue={queue} uncollected={uncollected} />
            <Card
                title="Earlier files"
                note="A copy is the same byte for byte, so the bank must get each file only once."
            >
                <Table
                    items={files.items}
                    whenEmpty={
                        <Empty
                            icon={Landmark}
                            title="No earlier files"
                            note="Each file is kept here, to download again byte for byte."
                        />
                    }
                    columns={[
                        {
                            title: "File",
                            cell: (file) => (
                                <Lines
                                    first={`File ${file.fileNo}`}
                                    second={formatDay(file.writtenOn)}
                                />
                            ),
                        },
                        {
                            title: "Payments",
                            kind: "figure",
                            cell: (file) => file.entryCount.toLocaleString("en-US"),
                        },
                        {
                            title: "Debits",
                            kind: "figure",
                            cell: (file) => formatDollars(file.debitTotal),
                        },
                        {
                            title: "Credits",
                            kind: "figure",
                            cell: (file) => formatDollars(file.creditTotal),
                        },
                        {
                            title: "Download",
                            kind: "control",
                            cell: (file) => mayAct && downloadAgain(file),
                        },
                    ]}
                />
                <Pager next={files.next} />
            </Card>
        </Page>
    );
}
