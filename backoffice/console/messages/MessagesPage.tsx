import { Mail, MailCheck, MessageSquare, Trash2 } from "lucide-react";
import { type ReactElement } from "react";
import { formatPhone } from "../../../rules/contact";
import { formatCount } from "../../../rules/format";
import { formatEastern } from "../../../server/clock";
import { type UnsentMessage } from "../../../server/messages/unsent";
import Button from "../components/Button";
import Card from "../components/Card";
import Empty from "../components/Empty";
import Facts from "../components/Facts";
import Field from "../components/Field";
import Form from "../components/Form";
import Page from "../components/Page";
import Pill from "../components/Pill";
import Row from "../components/Row";
import { useMayAct } from "../http/visit";

interface MessagesPageProps {
    messages: UnsentMessage[];
}

export default function MessagesPage({ messages }: MessagesPageProps): ReactElement {
    const mayAct = useMayAct();
    return (
        <Page section="Texts and e-mail" title="Unsent messages">
            {messages.length === 0 ? (
                <Card>
                    <Empty
                        icon={MailCheck}
                        title="Everything has been sent"
                        note="A text or e-mail that its server refuses is listed here while it is tried again."
                    />
                </Card>
            ) : (
                <Card
                    title="Still being tried"
                    note="Each goes out by itself once its server takes it. Discard one only if it can never arrive."
                />
            )}
            {messages.map(({ id, channel, recipient, subject, attempts, lastError, createdAt }) => (
                <Card key={id}>
                    <Row
                        icon={channel === "sms" ? MessageSquare : Mail}
                        tone="amber"
                        title={formatPhone(recipient)}
                        note={subject ?? "Text message"}
                        end={<Pill tone="amber">{formatCount(attempts, "try", "tries")}</Pill>}
                    />
                    <Facts facts={{ Queued: formatEastern(createdAt), "Last answer": lastError }} />
                    {mayAct && (
                        <Form action="discard" subject={id}>
                            <div className="inline">
                                <Field name="reason" label="Reason to discard it" />
                                <Button look="outline" icon={Trash2}>
                                    Discard
                                </Button>
                            </div>
                        </Form>
                    )}
                </Card>
            ))}
        </Page>
    );
}
