// Choosing from the system's menus and calendars, which iOS shows in a sheet and Android in a dialog.

import { Picker } from "@react-native-picker/picker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { press } from "./renderApp";

export async function choose(label, optionLabel) {
    if (Platform.OS === "ios") await press(label);
    else await screen.findByLabelText(label);
    const picker = screen.UNSAFE_getAllByType(Picker).find(({ props }) => props.prompt === label);
    const option = picker.props.children.flat().find((item) => item?.props?.label === optionLabel);
    if (!option) throw new Error(`“${label}” does not offer “${optionLabel}”`);
    await act(async () => fireEvent(picker, "valueChange", option.props.value));
    if (Platform.OS === "ios") await press("Done");
}

export async function chooseDate(label, day) {
    await press(label);
    const calendar = screen.UNSAFE_getByType("DateTimePicker");
    await act(async () => fireEvent(calendar, "valueChange", {}, new Date(`${day}T00:00`)));
    if (Platform.OS === "ios") await press("Done");
}
