// Walks an application through its steps. One form holds every step's values, so going back loses
// nothing, and only the fields on screen are checked on the way forward.

import { useEffect, useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import type { AccountDraft } from "../../../contract/accounts";
import type { Order, OrderReview } from "../../../contract/orders";
import type { Api } from "../../api/api";
import { useWrite, type WriteStatus } from "../../api/useWrite";
import { hideKeyboard } from "../../utils/hideKeyboard";
import { type Placement, usePlacement } from "../trade/usePlacement";
import { type ApplicationValues, draftAccount, stepAtFault, STEPS } from "./application";

/** An application as it stood when the server reviewed it. */
export interface ReviewedApplication {
    draft: AccountDraft;
    review: OrderReview;
}

interface Application {
    form: UseFormReturn<ApplicationValues>;
    /** One of `STEPS`. */
    step: number;
    reviewing: WriteStatus;
    /** Set on the last step only. */
    reviewed: ReviewedApplication | undefined;
    placement: Placement<AccountDraft>;
    stepForward: () => void;
    stepBack: () => void;
}

async function sendApplication(api: Api, draft: AccountDraft, clientId: string): Promise<Order> {
    const { order } = await api.openAccount({ ...draft, clientId, consent: true });
    return order;
}

export function useApplication(defaultValues: ApplicationValues): Application {
    const form = useForm({ defaultValues });
    const [formStep, setFormStep] = useState(STEPS.registration);
    const [reviewed, setReviewed] = useState<ReviewedApplication>();
    const placement = usePlacement(sendApplication);

    async function review(api: Api, draft: AccountDraft): Promise<void> {
        try {
            setReviewed({ draft, review: await api.reviewAccount(draft) });
        } catch (error) {
            setFormStep(stepAtFault(error) ?? STEPS.funding);
            throw error;
        }
    }

    const reviewing = useWrite(review, { form, refreshes: false });

    const stepForward = form.handleSubmit((values) => {
        hideKeyboard();
        if (formStep === STEPS.funding) reviewing.run(draftAccount(values));
        else setFormStep(formStep + 1);
    });

    // A form once submitted checks every keystroke, and would scold a new step's half-typed amount.
    useEffect(
        () => form.reset(undefined, { keepValues: true, keepDirty: true, keepErrors: true }),
        [form, formStep],
    );

    function stepBack(): void {
        if (placement.isBusy || reviewing.isBusy) return;
        placement.reset();
        reviewing.reset();
        if (reviewed) setReviewed(undefined);
        else setFormStep(formStep - 1);
    }

    return {
        form,
        step: reviewed ? STEPS.review : formStep,
        reviewing,
        reviewed,
        placement,
        stepForward: () => void stepForward(),
        stepBack,
    };
}
