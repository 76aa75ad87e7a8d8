import { randomUUID } from "expo-crypto";
import { type ReactElement, useEffect, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import type { Plan } from "../../../contract/plans";
import { CONSENTS } from "../../../rules/consents";
import type { Read } from "../../api/allOf";
import { useWrite } from "../../api/useWrite";
import Button from "../../components/buttons/Button";
import TermsCard from "../../components/cards/TermsCard";
import InnerPage from "../../components/layout/InnerPage";
import LeaveGuard from "../../components/overlays/LeaveGuard";
import { useToast } from "../../components/overlays/toastContext";
import OfflineNotice from "../../components/status/OfflineNotice";
import StaleBanner from "../../components/status/StaleBanner";
import WriteError from "../../components/status/WriteError";
import AppText from "../../components/text/AppText";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { accountName } from "../../utils/accountNames";
import PlanAmountFields from "./PlanAmountFields";
import PlanBankField from "./PlanBankField";
import {
    blankDraft,
    draftOf,
    newPlanFrom,
    planChangeFrom,
    type PlanChoices,
    type PlanDraft,
    restOfYear,
} from "./planDraft";
import { accountOf, type PlanTarget } from "./planHoldings";
import PlanIraNotes from "./PlanIraNotes";
import PlanScheduleFields from "./PlanScheduleFields";
import PlanTargetFields from "./PlanTargetFields";

interface PlanFormProps {
    title: string;
    /** The plan being edited, if it is not a new one. */
    plan: Plan | undefined;
    wanted: Partial<PlanTarget>;
    choices: PlanChoices;
    /** What the choices were read by, to say how old they are. */
    query: Read<unknown>;
}

export default function PlanForm({
    title,
    plan,
    wanted,
    choices,
    query,
}: PlanFormProps): ReactElement {
    const navigation = useAppNavigation();
    const showToast = useToast();
    const [opened] = useState(() => (plan ? draftOf(plan, choices) : blankDraft(wanted, choices)));
    // Saving again after a lost reply gives back the first plan, not a second.
    const [clientId] = useState(() => randomUUID());
    const [isSaved, setIsSaved] = useState(false);
    const form = useForm({ defaultValues: opened });
    const { control } = form;
    const draft = { ...opened, ...useWatch({ control }) };
    const account = accountOf(draft, choices);
    const save = useWrite(
        (api, values: PlanDraft) =>
            plan
                ? api.changePlan(plan.id, planChangeFrom(values, opened, choices))
                : api.createPlan({ ...newPlanFrom(values, choices), clientId }),
        { form, onSuccess: () => setIsSaved(true) },
    );
    const submit = form.handleSubmit(save.run);

    // Leaving waits for a render, so that the guard is down by then.
    useEffect(() => {
        if (!isSaved) return;
        showToast("Plan saved");
        navigation.goBack();
    }, [isSaved, navigation, showToast]);

    return (
        <InnerPage
            title={title}
            subtitle={account && accountName(account)}
            footer={
                <>
                    {save.message ? <WriteError write={save} /> : <OfflineNotice />}
                    {draft.kind === "aip" && (
                        <AppText variant="caption" color="muted" align="center">
                            {CONSENTS.plan_debits.agreement}
                        </AppText>
                    )}
                    <Button label="Save plan" busy={save.isBusy || isSaved} onPress={submit} />
                </>
            }
        >
            <StaleBanner query={query} />
            <PlanTargetFields control={control} choices={choices} plan={plan} />
            <PlanAmountFields
                control={control}
                choices={choices}
                target={draft}
                onSubmit={submit}
            />
            <PlanScheduleFields control={control} today={choices.today} isNew={!plan} />
            <PlanBankField control={control} banks={choices.banks} kind={draft.kind} />
            {account?.registration === "ira" && (
                <PlanIraNotes kind={draft.kind} restOfYear={restOfYear(draft, choices.today)} />
            )}
            {draft.kind === "aip" && <TermsCard terms={CONSENTS.plan_debits} />}
            <LeaveGuard
                when={form.formState.isDirty && !isSaved}
                title={plan ? "Discard your changes?" : "Discard this plan?"}
            />
        </InnerPage>
    );
}
