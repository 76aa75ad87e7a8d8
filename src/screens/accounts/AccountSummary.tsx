import type { ReactElement } from "react";
import type { Account } from "../../../contract/accounts";
import { laterOf } from "../../../rules/days";
import { formatDollars, formatSignedDollars } from "../../../rules/format";
import type { AccountStatus } from "../../../rules/terms";
import { usePerformance } from "../../api/queries";
import FigureTiles from "../../components/cards/FigureTiles";
import { asOfWords, returnWords } from "./accountLook";
import ValueCard from "./ValueCard";

const EMPTY_CAPTIONS: Record<AccountStatus, string> = {
    pending: "Pending until its first order settles",
    active: "No shares held",
    closed: "This account is closed",
};

function valueCaption({ positions, status }: Account): string {
    if (positions.length === 0) return EMPTY_CAPTIONS[status];
    return asOfWords(positions.map(({ navDate }) => navDate).reduce(laterOf));
}

interface AccountSummaryProps {
    account: Account;
}

/** What an account is worth, and how much of that was put in and how much earned. */
export default function AccountSummary({ account }: AccountSummaryProps): ReactElement {
    const lifetime = usePerformance(account.id, "all").data;

    return (
        <>
            <ValueCard
                value={account.value}
                caption={valueCaption(account)}
                footnote={`Cost basis ${formatDollars(account.costBasis)}`}
                badge={lifetime && returnWords(lifetime)}
            />
            <FigureTiles
                figures={[
                    {
                        label: "Money in, net",
                        value: lifetime ? formatDollars(lifetime.netMoneyIn) : "—",
                    },
                    {
                        label: "Earnings",
                        value: lifetime ? formatSignedDollars(lifetime.earnings) : "—",
                    },
                ]}
            />
        </>
    );
}
