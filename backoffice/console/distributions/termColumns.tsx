import { formatDay } from "../../../rules/format";

import { type Distribution } from "../../../server/funds/distributions";
import { formatPerShare } from "../../wording";
import Lines from "../components/Lines";
import { type Column } from "../components/Table";

export const TERM_COLUMNS: [Column<Distribution>, ...Column<Distribution>[]] = [
    {
        title: "Fund",
        kind: "prose",
        cell: ({ fundName, ticker }) => <Lines first={fundName} second={ticker} />,
    },
    { title: "Ex-date", cell: ({ exDate }) => formatDay(exDate) },
    { title: "Pay date", cell: ({ payDate }) => formatDay(payDate) },
    { title: "Income", kind: "figure", cell: ({ income }) => formatPerShare(income) },
    { title: "Short gain", kind: "figure", cell: ({ shortGain }) => formatPerShare(shortGain) },
    { title: "Long gain", kind: "figure", cell: ({ longGain }) => formatPerShare(longGain) },
];
