import type { ReactElement } from "react";
import { type Registration, REGISTRATION_NAMES, REGISTRATIONS } from "../../../rules/terms";
import ChoiceTiles from "../../components/choices/ChoiceTiles";
import { useField } from "../../components/fields/useField";
import { REGISTRATION_ICONS } from "../accounts/accountLook";
import type { TypedStepProps } from "./application";
import CoOwnerFields from "./CoOwnerFields";

const DESCRIPTIONS: Record<Registration, string> = {
    individual: "Yours alone. Add or take out money at any time.",
    joint: "Shared with one other adult, such as a spouse.",
    ira: "For retirement. Tax waits until you take money out.",
};

const OPTIONS = REGISTRATIONS.map((registration) => ({
    value: registration,
    label: REGISTRATION_NAMES[registration],
    description: DESCRIPTIONS[registration],
    icon: REGISTRATION_ICONS[registration],
}));

export default function RegistrationStep({ control, onSubmit }: TypedStepProps): ReactElement {
    const registration = useField(control, "registration");

    return (
        <>
            <ChoiceTiles label="Account type" options={OPTIONS} {...registration} />
            {registration.value === "joint" && (
                <CoOwnerFields control={control} onSubmit={onSubmit} />
            )}
        </>
    );
}
