import { type ReactElement } from "react";
import { type Day } from "../../../rules/days";
import { formatDay, formatDollars, formatShortDay, masked } from "../../../rules/format";
import { formatEastern } from "../../../server/clock";
import { type Hold } from "../../../server/holds/findHolds";
import { type Release } from "../../../server/holds/holds";
import { type Approval } from "../../../server/staff/approvals";
import { capitalised, describeHoldReason } from "../../wording";
import Card from "../components/Card";
import Facts from "../components/Facts";
import Page from "../components/Page";
import CorrectionEffects from "../funds/CorrectionEffects";
import { useMayAct } from "../http/visit";
import ActivityCard from "../shareholders/ActivityCard";
import { type Owner } from "../shareholders/owner";
import ProfileCards from "../shareholders/ProfileCards";
import Deadline from "./Deadline";
import DecisionCard from "./DecisionCard";

interface HoldPageProps {
    hold: Hold;
    owner: Owner;
    today: Day;
    asked?: Approval;
    /** What releasing it now would do. */
    release?: Release;
}

export default function HoldPage({
    hold,
    owner,
    today,
    asked,
    release,
}: HoldPageProps): ReactElement {
    const mayAct = useMayAct();
    const bank = owner.banks.find(({ id }) => id === hold.bankLinkId);
    const side = (
        <>
            {mayAct && <DecisionCard hold={hold} asked={asked} />}
            <ProfileCards owner={owner} isLinked />
        </>
    );

    return (
        <Page
            section="Held orders"
            backTo="/holds"
            title={capitalised(hold.description)}
            side={side}
        >
            <Card
                title={`Order ${hold.orderNo}`}
                corner={<Deadline deadline={hold.deadline} today={today} />}
            >
                <Facts
                    facts={{
                        "Why it is held": describeHoldReason(hold.holdReason),
                        [hold.amount ? "Amount" : "Estimated amount"]: formatDollars(
                            hold.estimatedAmount,
                        ),
                        Placed: `${formatEastern(hold.createdAt)}${hold.planId ? ", by a plan" : ""}`,
                        "Trade date": formatDay(hold.tradeDate),
                        "Price if released":
                            release &&
                            (release.order.price ??
                                `Set by the ${formatShortDay(hold.tradeDate)} close`),
                        Account: hold.accountNo,
                        Bank:
                            hold.bankLast4 &&
                            `${bank?.bankName ?? "Removed"}\n${masked(hold.bankLast4)}`,
                    }}
                />
            </Card>
            {release && release.corrected.positions > 0 && (
                <Card
                    title="If released now"
                    note="It is booked on its trade date, and what came after follows."
                >
                    <CorrectionEffects effects={release.corrected} />
                </Card>
            )}
            <ActivityCard owner={owner} />
        </Page>
    );
}
