import { LockOpen, Mail, Receipt, ShieldAlert, Smartphone } from "lucide-react";
import { type ReactElement } from "react";
import { type Account } from "../../../contract/accounts";
import { masked } from "../../../rules/format";
import Button from "../components/Button";
import Field from "../components/Field";
import ReasonField from "../components/ReasonField";
import Task from "../components/Task";
import { type Owner } from "./owner";

const HOW_CHECKED = "Say how you checked who is asking.";

interface ShareholderTasksProps {
    owner: Owner;
    accounts: Account[];
}

export default function ShareholderTasks({ owner, accounts }: ShareholderTasksProps): ReactElement {
    const holdings = accounts.flatMap(({ accountNo, positions }) =>
        positions.map(({ ticker, fundName }): [string, string] => [
            `${accountNo} ${ticker}`,
            `${fundName} in ${masked(accountNo)}`,
        ]),
    );

    return (
        <>
            {owner.disputed && (
                <Task
                    action="clearDispute"
                    icon={ShieldAlert}
                    tone="amber"
                    title="Clear the report"
                    note="Lets new sales through again"
                >
                    <ReasonField hint="Say what you found." />
                    <Button>Clear the report</Button>
                </Task>
            )}
            {owner.enrolled ? (
                <>
                    <Task
                        action="unlock"
                        icon={LockOpen}
                        tone={owner.lockedUntil ? "amber" : "plain"}
                        title="Unlock sign-in"
                        note="After too many tries"
                    >
                        <ReasonField hint={HOW_CHECKED} />
                        <Button>Unlock</Button>
                    </Task>
                    <Task
                        action="recoverPhone"
                        icon={Smartphone}
                        title="Recover a lost phone"
                        note="Signs out every device"
                    >
                        <Field name="mobile" label="New mobile number" type="tel" />
                        <ReasonField hint={HOW_CHECKED} />
                        <Button>Ask for approval</Button>
                    </Task>
                </>
            ) : (
                <Task
                    action="invite"
                    icon={Mail}
                    title="Send an invitation"
                    note="Voids any earlier one"
                >
                    <Field name="email" label="E-mail address" type="email" initial={owner.email} />
                    <ReasonField />
                    <Button>Send the invitation</Button>
                </Task>
            )}
            {holdings.length > 0 && (
                <Task
                    action="postFee"
                    icon={Receipt}
                    title="Post a fee"
                    note="At the last closed NAV"
                >
                    <Field
                        name="holding"
                        label="Holding"
                        blank="Choose a holding"
                        choices={holdings}
                    />
                    <Field name="amount" label="Amount ($)" inputMode="decimal" />
                    <ReasonField hint="The shareholder sees this beside the fee." />
                    <Button look="caution">Post the fee</Button>
                </Task>
            )}
        </>
    );
}
