import { type ReactElement, useEffect } from "react";
import { useAccount, useBeneficiaries } from "../../api/queries";
import Button from "../../components/buttons/Button";
import Notice from "../../components/feedback/Notice";
import InnerPage from "../../components/layout/InnerPage";
import LeaveGuard from "../../components/overlays/LeaveGuard";
import QueryState from "../../components/status/QueryState";
import StaleBanner from "../../components/status/StaleBanner";
import WriteError from "../../components/status/WriteError";
import { recoverFocus } from "../../device/pageFocus";
import type { ScreenProps } from "../../navigation/routes";
import { accountName } from "../../utils/accountNames";
import BeneficiaryEditor from "./BeneficiaryEditor";
import { useBeneficiaryDraft } from "./useBeneficiaryDraft";

export default function BeneficiariesScreen({ route }: ScreenProps<"Beneficiaries">): ReactElement {
    const { accountId } = route.params;
    const account = useAccount(accountId).data;
    const saved = useBeneficiaries(accountId);
    const draft = useBeneficiaryDraft(accountId, saved.refetch);

    // The Save button goes once there is nothing left to save.
    useEffect(() => recoverFocus(), [draft.people]);

    return (
        <InnerPage
            title="Beneficiaries"
            subtitle={account ? accountName(account) : undefined}
            footer={
                draft.people && (
                    <>
                        {draft.refusal && <Notice tone="loss">{draft.refusal.message}</Notice>}
                        <WriteError write={draft.write} />
                        <Button
                            label="Save beneficiaries"
                            busy={draft.write.isBusy}
                            onPress={draft.save}
                        />
                    </>
                )
            }
        >
            <StaleBanner query={saved} />
            {account?.registration === "joint" && (
                <Notice>
                    Beneficiaries inherit a joint account only after both owners have died.
                </Notice>
            )}
            <QueryState query={saved}>
                {(people) => (
                    <BeneficiaryEditor people={draft.people ?? people} onChange={draft.change} />
                )}
            </QueryState>
            <LeaveGuard when={draft.people !== undefined} title="Discard your changes?" />
        </InnerPage>
    );
}
