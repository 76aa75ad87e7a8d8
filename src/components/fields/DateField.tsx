import DateTimePicker from "@react-native-community/datetimepicker";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import Calendar from "lucide-react-native/icons/calendar";
import { type ReactElement, useState } from "react";
import { Keyboard, Platform } from "react-native";
import { formatDay } from "../../../rules/format";
import { useFieldStyles } from "../../styles/fieldStyles";
import { useTheme } from "../../theme/themeContext";
import Button from "../buttons/Button";
import Tappable from "../buttons/Tappable";
import Sheet from "../overlays/Sheet";
import AppText from "../text/AppText";
import type { DateFieldProps } from "./dateFieldProps";
import Field from "./Field";
import FieldFrame from "./FieldFrame";

/** Opens Android's date dialog, or iOS's calendar in a sheet. */
export default function DateField({
    label,
    error,
    hint,
    value,
    onChange,
    min,
    max,
}: DateFieldProps): ReactElement {
    const styles = useFieldStyles();
    const { colors, isDark } = useTheme();
    // The pickers work in the phone's own time zone, so days go in and come out as local dates.
    const [openAt, setOpenAt] = useState<Date | null>(null);
    const shownDay = value ? formatDay(value) : "Choose a date";
    const range = {
        minimumDate: min ? parseISO(min) : undefined,
        maximumDate: max ? parseISO(max) : undefined,
    };

    function open(): void {
        const firstShown = value || max || min;
        Keyboard.dismiss();
        setOpenAt(firstShown ? parseISO(firstShown) : new Date());
    }

    function choose(date: Date): void {
        setOpenAt(null);
        onChange(lightFormat(date, "yyyy-MM-dd"));
    }

    return (
        <Field label={label} error={error} hint={hint}>
            <Tappable aria-label={label} aria-valuetext={shownDay} onPress={open}>
                <FieldFrame isFocused={openAt !== null} isWrong={Boolean(error)}>
                    <AppText color={value ? "ink" : "muted"} style={styles.shownValue}>
                        {shownDay}
                    </AppText>
                    <Calendar size={20} color={colors.ink} />
                </FieldFrame>
            </Tappable>
            {openAt && Platform.OS === "android" && (
                <DateTimePicker
                    {...range}
                    value={openAt}
                    onValueChange={(_event, date) => choose(date)}
                    onDismiss={() => setOpenAt(null)}
                />
            )}
            {openAt && Platform.OS === "ios" && (
                <Sheet
                    visible
                    title={label}
                    onClose={() => setOpenAt(null)}
                    footer={<Button label="Done" onPress={() => choose(openAt)} />}
                >
                    <DateTimePicker
                        {...range}
                        display="inline"
                        accentColor={colors.indigo}
                        themeVariant={isDark ? "dark" : "light"}
                        value={openAt}
                        onValueChange={(_event, date) => setOpenAt(date)}
                    />
                </Sheet>
            )}
        </Field>
    );
}
