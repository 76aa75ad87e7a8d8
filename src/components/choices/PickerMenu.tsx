// The platform's own menu behind a face of ours. Android and browsers open theirs from a clear
// picker laid over the face; iOS has only a wheel, which goes in a sheet.

import { Picker } from "@react-native-picker/picker";
import { type ReactElement, type ReactNode, useState } from "react";
import type { RefCallBack } from "react-hook-form";
import { Keyboard, Platform, View } from "react-native";
import { themedStyles } from "../../styles/themedStyles";
import { fonts } from "../../theme/fonts";
import Button from "../buttons/Button";
import Tappable from "../buttons/Tappable";
import Sheet from "../overlays/Sheet";
import { type ChoiceProps, chosenLabel } from "./option";

interface PickerMenuProps<Value extends string> extends ChoiceProps<Value> {
    placeholder: string;
    ref?: RefCallBack;
    "aria-invalid"?: boolean;
    "aria-describedby"?: string;
    renderFace: (shownLabel: string, isFocused: boolean) => ReactNode;
}

export default function PickerMenu<Value extends string>({
    label,
    options,
    value,
    onChange,
    placeholder,
    renderFace,
    ref,
    ...aria
}: PickerMenuProps<Value>): ReactElement {
    const styles = useStyles();
    const [isFocused, setIsFocused] = useState(false);
    const chosen = chosenLabel(options, value);
    const face = renderFace(chosen ?? placeholder, isFocused);
    const isWheel = Platform.OS === "ios";

    function handlePick(picked: string): void {
        const option = options.find((candidate) => candidate.value === picked);
        if (option) onChange(option.value);
    }

    function openWheel(): void {
        Keyboard.dismiss();
        setIsFocused(true);
    }

    const picker = (
        <Picker<string>
            {...aria}
            // A form focuses its first field at fault, which on Android would open the menu.
            ref={Platform.OS === "web" ? ref : undefined}
            accessibilityLabel={label}
            prompt={label}
            selectedValue={chosen === undefined ? "" : value}
            onValueChange={handlePick}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={!isWheel && styles.overFace}
            itemStyle={styles.wheelItem}
        >
            {chosen === undefined && <Picker.Item label={placeholder} value="" enabled={false} />}
            {options.map((option) => (
                <Picker.Item key={option.value} label={option.label} value={option.value} />
            ))}
        </Picker>
    );

    if (!isWheel) {
        return (
            <View style={styles.menu}>
                <View aria-hidden>{face}</View>
                {picker}
            </View>
        );
    }
    return (
        <View style={styles.menu}>
            <Tappable aria-label={label} aria-valuetext={chosen ?? placeholder} onPress={openWheel}>
                {face}
            </Tappable>
            <Sheet
                visible={isFocused}
                title={label}
                onClose={() => setIsFocused(false)}
                footer={<Button label="Done" onPress={() => setIsFocused(false)} />}
            >
                {picker}
            </Sheet>
        </View>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    menu: { maxWidth: "100%" },
    overFace: {
        position: "absolute",
        width: "100%",
        height: "100%",
        opacity: 0,
        cursor: "pointer",
        fontFamily: fonts.regular,
        fontSize: 16,
        color: Platform.select({ web: colors.ink }),
        backgroundColor: colors.card,
    },
    wheelItem: { fontFamily: fonts.regular, fontSize: 18, color: colors.ink },
}));
