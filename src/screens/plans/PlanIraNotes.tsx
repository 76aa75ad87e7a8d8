import type { ReactElement } from "react";
import type { Dollars } from "../../../rules/money";
import type { PlanKind } from "../../../rules/terms";
import { useIraStanding } from "../../api/queries";
import ContributionMeter from "../../components/ira/ContributionMeter";
import EarlyWithdrawalNotice from "../../components/ira/EarlyWithdrawalNotice";
import RequiredDistributionNotice from "../../components/ira/RequiredDistributionNotice";

interface PlanIraNotesProps {
    kind: PlanKind;
    /** What the plan being filled in would move in the rest of this year. */
    restOfYear?: Dollars;
}

/** What an IRA's owner should know about money going in, or coming out, on a schedule. */
export default function PlanIraNotes({ kind, restOfYear }: PlanIraNotesProps): ReactElement | null {
    const standing = useIraStanding().data;
    const thisYear = standing?.contributionYears[0];

    if (!standing || !thisYear) return null;
    if (kind === "aip") {
        return (
            <ContributionMeter
                contributionYear={thisYear}
                adding={restOfYear}
                addingName="this year’s runs"
                note="The plan pauses rather than go over."
            />
        );
    }
    return (
        <>
            {standing.isEarlyWithdrawal && <EarlyWithdrawalNotice />}
            <RequiredDistributionNotice standing={standing} />
        </>
    );
}
