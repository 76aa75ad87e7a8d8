import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import type { Day } from "../../../rules/days";
import { checkStartDate } from "../../../rules/plans";
import { FREQUENCIES } from "../../../rules/terms";
import DateField from "../../components/fields/DateField";
import PickerField from "../../components/fields/PickerField";
import { useField } from "../../components/fields/useField";
import type { PlanDraft } from "./planDraft";
import { FREQUENCY_NAMES, MARKET_CLOSED, scheduleWords } from "./planWords";

const FREQUENCY_OPTIONS = FREQUENCIES.map((value) => ({ value, label: FREQUENCY_NAMES[value] }));

interface PlanScheduleFieldsProps {
    control: Control<PlanDraft>;
    today: Day;
    isNew: boolean;
}

export default function PlanScheduleFields({
    control,
    today,
    isNew,
}: PlanScheduleFieldsProps): ReactElement {
    const frequency = useField(control, "frequency");
    const startDate = useField(control, "startDate", (day) => checkStartDate(day, today));
    const hint =
        isNew && startDate.value
            ? `${scheduleWords(frequency.value, startDate.value)}. ${MARKET_CLOSED}`
            : MARKET_CLOSED;

    return (
        <>
            <PickerField label="Frequency" options={FREQUENCY_OPTIONS} {...frequency} />
            <DateField
                label={isNew ? "Start date" : "Next run"}
                min={today}
                hint={hint}
                {...startDate}
            />
        </>
    );
}
