import Big from "big.js";
import type { ReactElement } from "react";
import type { IraStanding } from "../../../contract/ira";
import { formatRoundDollars } from "../../../rules/format";
import type { Dollars } from "../../../rules/money";
import Card from "../cards/Card";
import ProgressBar from "../feedback/ProgressBar";
import Row from "../layout/Row";
import AppText from "../text/AppText";

export type ContributionYear = IraStanding["contributionYears"][number];

interface ContributionMeterProps {
    contributionYear: ContributionYear;
    /** What the order or plan being filled in would add to the year. */
    adding?: Dollars;
}

/** How much of one year's limit is used, across all of the owner's IRAs here. */
export default function ContributionMeter({
    contributionYear,
    adding,
}: ContributionMeterProps): ReactElement {
    const { year, limit, used } = contributionYear;
    const total = new Big(used).plus(adding ?? 0);
    const room = new Big(limit).minus(total);
    const isOver = room.lt(0);
    const roomText = formatRoundDollars(room.abs());
    const standing = total.gt(used)
        ? `${roomText} left after this.`
        : `${roomText} left to contribute.`;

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
                {isOver ? `That is ${roomText} over the limit.` : standing} IRAs you hold elsewhere
                count too.
            </AppText>
        </Card>
    );
}
