import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Tappable from "../buttons/Tappable";
import ChipFace from "./ChipFace";
import ChipRow from "./ChipRow";
import type { ChoiceProps } from "./option";
import { radioGroup } from "./radioGroup";

export default function Chips<Value extends string>({
    label,
    options,
    value,
    onChange,
}: ChoiceProps<Value>): ReactElement {
    return (
        <ChipRow {...radioGroup(label)}>
            {options.map((option) => (
                <Tappable
                    key={option.value}
                    role="radio"
                    aria-label={option.label}
                    aria-checked={option.value === value}
                    onPress={() => onChange(option.value)}
                    style={styles.chip}
                >
                    <ChipFace label={option.label} isChosen={option.value === value} />
                </Tappable>
            ))}
        </ChipRow>
    );
}

const styles = StyleSheet.create({
    chip: { maxWidth: "100%" },
});
