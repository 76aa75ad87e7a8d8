// An application for a new account: what its four steps collect, and what the server is sent.

import type { Control } from "react-hook-form";
import type { AccountDraft } from "../../../contract/accounts";
import type { BankLink } from "../../../contract/banks";
import type { Fund } from "../../../contract/funds";
import { checkTaxId } from "../../../rules/contact";
import type { Registration } from "../../../rules/terms";
import { checkDollars } from "../../../rules/typedAmounts";
import { ApiError } from "../../api/apiError";
import { cleaned } from "../../components/fields/cleaned";
import { toContribution } from "../../components/ira/iraChoices";
import type { ScreenParams } from "../../navigation/routes";

export const STEPS = { registration: 0, fund: 1, funding: 2, review: 3 };

export const STEP_TITLES = [
    "Choose an account type",
    "Choose a fund",
    "Make your first investment",
    "Review and sign",
];

/** The fields are named as the server names them, so its refusals land beside them. */
export interface ApplicationValues {
    registration: Registration;
    coOwner: { name: string; birthDate: string; taxId: string };
    contribution: string;
    fundId: string;
    amount: string;
    bankLinkId: string;
}

/** What each step takes. */
export interface StepProps {
    control: Control<ApplicationValues>;
}

/** For a step with a typed field, where Enter goes on to the next. */
export interface TypedStepProps extends StepProps {
    onSubmit: () => void;
}

const STEP_OF_FIELD: Record<keyof ApplicationValues, number> = {
    registration: STEPS.registration,
    coOwner: STEPS.registration,
    fundId: STEPS.fund,
    amount: STEPS.funding,
    contribution: STEPS.funding,
    bankLinkId: STEPS.funding,
};

/** The earliest step that holds a field which the server refused. */
export function stepAtFault(error: unknown): number | undefined {
    const paths = error instanceof ApiError ? Object.keys(error.fields) : [];
    return Object.entries(STEP_OF_FIELD).find(([field]) =>
        paths.some((path) => path.startsWith(field)),
    )?.[1];
}

export function startApplication(
    link: ScreenParams["OpenAccount"],
    funds: readonly Fund[],
    banks: readonly BankLink[],
): ApplicationValues {
    return {
        registration: "individual",
        coOwner: { name: "", birthDate: "", taxId: "" },
        contribution: "",
        fundId: funds.find(({ id }) => id === link?.fundId)?.id ?? "",
        amount: link?.amount ?? "",
        bankLinkId: (banks.find(({ verified }) => verified) ?? banks[0])?.id ?? "",
    };
}

export function draftAccount(values: ApplicationValues): AccountDraft {
    const { registration, coOwner, fundId, bankLinkId } = values;
    return {
        registration,
        fundId,
        bankLinkId,
        amount: cleaned(checkDollars(values.amount)),
        coOwner:
            registration === "joint"
                ? { ...coOwner, taxId: cleaned(checkTaxId(coOwner.taxId)) }
                : undefined,
        contribution: registration === "ira" ? toContribution(values.contribution) : undefined,
    };
}
