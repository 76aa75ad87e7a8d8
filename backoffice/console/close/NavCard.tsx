import { ChartLine, Upload } from "lucide-react";
import { type ReactElement } from "react";
import { formatCount, formatShortDay } from "../../../rules/format";
import Button from "../components/Button";
import Card from "../components/Card";
import Empty from "../components/Empty";
import Form from "../components/Form";
import { useMayAct } from "../http/visit";
import Blockers from "./Blockers";
import { type CloseDay, countOrders } from "./closeDay";
import NavTable from "./NavTable";

interface NavCardProps {
    closeDay: CloseDay;
    paymentsToSend: number;
}

export default function NavCard({ closeDay, paymentsToSend }: NavCardProps): ReactElement {
    const { day, funds, isPastCutoff, isClosed } = closeDay;
    const mayAct = useMayAct();
    const mayEnter = mayAct && isPastCutoff && funds.some(({ nav }) => !nav);
    const mayCorrect = mayAct && funds.some(({ nav }) => nav);
    const mayPreview = mayAct && isPastCutoff && !isClosed;
    const hasBlanks = funds.some(({ nav, askedNav }) => !nav && !askedNav);
    const ready = countOrders(funds, "ready");

    if (funds.length === 0) {
        return (
            <Card>
                <Empty
                    icon={ChartLine}
                    title="No funds yet"
                    note="Add the first fund, and its NAVs will be entered here each day."
                >
                    {mayAct && <Button href="/funds/new">Add a fund</Button>}
                </Empty>
            </Card>
        );
    }
    return (
        <Card
            title={`NAVs for ${formatShortDay(day)}`}
            note={mayCorrect && "To correct an accepted NAV, choose its fund."}
            corner={
                mayAct && (
                    <Button look="outline" icon={Upload} href="/close/navs">
                        Load a file
                    </Button>
                )
            }
        >
            <Form action="enterNavs" subject={day}>
                <NavTable
                    day={day}
                    funds={funds}
                    isPastCutoff={isPastCutoff}
                    isEditable={mayEnter}
                />
                <Blockers closeDay={closeDay} />
                <div className="buttons">
                    {mayEnter && <Button look={hasBlanks ? "solid" : "outline"}>Save NAVs</Button>}
                    {mayPreview && (
                        <Button look={hasBlanks ? "outline" : "solid"} choice="preview">
                            Preview{" "}
                            {ready > 0 && closeDay.status.nextDay >= day
                                ? formatCount(ready, "order")
                                : "the close"}
                        </Button>
                    )}
                    {mayAct && !mayPreview && paymentsToSend > 0 && (
                        <Button href="/bank-files">Go to the bank file</Button>
                    )}
                </div>
            </Form>
        </Card>
    );
}
