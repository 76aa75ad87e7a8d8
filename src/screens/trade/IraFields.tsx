import type { ReactElement } from "react";
import { useIraStanding } from "../../api/queries";
import { enterSubmits } from "../../components/fields/enterKey";
import { useField } from "../../components/fields/useField";
import ContributionField from "../../components/ira/ContributionField";
import EarlyWithdrawalNotice from "../../components/ira/EarlyWithdrawalNotice";
import { checkWithholding } from "../../components/ira/iraChoices";
import RequiredDistributionNotice from "../../components/ira/RequiredDistributionNotice";
import WithholdingField from "../../components/ira/WithholdingField";
import QueryState from "../../components/status/QueryState";
import { estimateTicket } from "./estimate";
import type { TypedTicketProps } from "./ticket";

/** The tax year of a purchase in an IRA, or the withholding on a sale. */
export default function IraFields({ control, ticket, onSubmit }: TypedTicketProps): ReactElement {
    const isBuy = ticket.type === "buy";
    const standing = useIraStanding();
    const contribution = useField(control, "contribution");
    const withholding = useField(
        control,
        "withholdingPercent",
        isBuy ? undefined : checkWithholding,
    );
    const amount = estimateTicket(ticket)?.amount;

    if (isBuy) {
        return (
            <QueryState query={standing}>
                {(loaded) => (
                    <ContributionField standing={loaded} adding={amount} {...contribution} />
                )}
            </QueryState>
        );
    }

    return (
        <>
            <WithholdingField gross={amount} {...withholding} {...enterSubmits(onSubmit)} />
            {standing.data?.isEarlyWithdrawal && <EarlyWithdrawalNotice />}
            <RequiredDistributionNotice standing={standing.data} />
        </>
    );
}
