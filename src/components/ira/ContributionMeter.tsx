import Big from "big.js";
import type { ReactElement } from "react";
import type { IraStanding } from "../../../contract/ira";
import { formatRoundDollars } from "../../../rules/format";
import type { Dollars } from "../../../rules/money";
import Card from "../cards/Card";
import ProgressBar from "../feedback/ProgressBar";
import Row from "../layout/Row";
import AppText from "../text/AppText";

interface ContributionMeterProps {
    contributionYear: IraStanding["contributionYears"][number];
    /** What the order or plan being filled in would add to the year. */
    adding?: Dollars;
    addingName?: string;
    note?: string;
}

/** How much of one year's limit is used, across all of the owner's IRAs here. */
export default function ContributionMeter({
    contributionYear: { year, limit, used },
    adding,
    addingName = "this purchase",
    note = "IRAs you hold elsewhere count too.",
}: ContributionMeterProps): ReactElement {
    const total = new Big(used).plus(adding ?? 0);
    const room = new Big(limit).minus(total);
    const isOver = room.lt(0);
    const roomWords = `${formatRoundDollars(room.abs())} ${isOver ? "over the limit" : "left"}`;

    return (
        <Card>
            <Row spread wrap>
                <AppText>{year} contributions</AppText>
                <AppText variant="strong">
                    {formatRoundDollars(total)} of {formatRoundDollars(limit)}
                </AppText>
            </Row>
            <ProgressBar
                label={`Share of the ${year} limit used`}
                fraction={total.div(limit).toNumber()}
                tone={isOver ? "amber" : "indigo"}
            />
            <AppText variant="label" color={isOver ? "amber" : "muted"}>
                {total.gt(used) ? `${roomWords} after ${addingName}` : roomWords}. {note}
            </AppText>
        </Card>
    );
}
