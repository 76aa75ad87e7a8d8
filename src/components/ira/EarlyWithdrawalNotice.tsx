import type { ReactElement } from "react";
import Notice from "../feedback/Notice";

export default function EarlyWithdrawalNotice(): ReactElement {
    return (
        <Notice tone="amber" title="You’re under 59½.">
            The IRS may charge a 10% early-withdrawal tax on top of income tax. What we withhold may
            not cover it.
        </Notice>
    );
}
