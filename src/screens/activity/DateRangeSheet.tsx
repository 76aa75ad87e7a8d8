import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import type { Day } from "../../../rules/days";
import { type Checked, invalid, valid } from "../../../rules/refusal";
import Button from "../../components/buttons/Button";
import DateField from "../../components/fields/DateField";
import { useField } from "../../components/fields/useField";
import Sheet from "../../components/overlays/Sheet";
import type { DayRange } from "./historyFilters";

function checkLastDay(to: Day, { from }: DayRange): Checked<Day> {
    if (!from && !to) return invalid("Choose a first day, a last day, or both.");
    return to && to < from ? invalid("The last day can’t be before the first.") : valid(to);
}

interface DateRangeSheetProps {
    range: DayRange;
    onChoose: (range: DayRange) => void;
    onClose: () => void;
}

export default function DateRangeSheet({
    range,
    onChoose,
    onClose,
}: DateRangeSheetProps): ReactElement {
    const { control, handleSubmit } = useForm<DayRange>({
        defaultValues: { from: range.from, to: range.to },
    });
    const from = useField(control, "from");
    const to = useField(control, "to", checkLastDay);

    return (
        <Sheet
            visible
            title="Choose dates"
            onClose={onClose}
            footer={<Button label="Show these dates" onPress={handleSubmit(onChoose)} />}
        >
            <DateField label="First day" {...from} />
            <DateField label="Last day" {...to} />
        </Sheet>
    );
}
