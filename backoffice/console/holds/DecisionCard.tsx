import { type ReactElement } from "react";
import { formatDollars } from "../../../rules/format";
import { type Hold } from "../../../server/holds/findHolds";
import { obstacleToRelease } from "../../../server/holds/holds";
import { type Approval } from "../../../server/staff/approvals";
import Banner from "../components/Banner";
import Button from "../components/Button";
import Card from "../components/Card";
import Form from "../components/Form";
import ReasonField from "../components/ReasonField";

interface DecisionCardProps {
    hold: Hold;
    /** A request to release it that already waits. */
    asked?: Approval;
}

function obstacleTo({ hold, asked }: DecisionCardProps): ReactElement | undefined {
    const refusal = obstacleToRelease(hold);
    if (refusal) {
        return (
            <Banner tone="amber">
                {refusal.message}{" "}
                {refusal.code === "disputed" && (
                    <a href={`/shareholders/${hold.userId}`}>Open their page</a>
                )}
            </Banner>
        );
    }
    if (!asked) return undefined;
    return (
        <Banner tone="indigo">
            {asked.askerName} asked to release it. That waits under{" "}
            <a href="/approvals">Approvals</a>.
        </Banner>
    );
}

export default function DecisionCard(props: DecisionCardProps): ReactElement {
    const { isLarge, amountAtStake } = props.hold;
    const obstacle = obstacleTo(props);
    return (
        <Card
            title="Your decision"
            note={
                isLarge &&
                !obstacle &&
                `With ${formatDollars(amountAtStake)} at stake, a second person approves the release.`
            }
        >
            {obstacle}
            <Form action="decide" needsChoice>
                <ReasonField hint="What you checked, such as a call to the number on file. The owner does not see it." />
                <div className="buttons">
                    <Button look="caution" choice="reject">
                        Reject
                    </Button>
                    {!obstacle && (
                        <Button choice="release">{isLarge ? "Ask to release" : "Release"}</Button>
                    )}
                </div>
            </Form>
        </Card>
    );
}
