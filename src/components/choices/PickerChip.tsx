import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
import ChipFace from "./ChipFace";
import type { ChoiceProps } from "./option";
import PickerMenu from "./PickerMenu";

interface PickerChipProps<Value extends string> extends ChoiceProps<Value> {
    /** Whether the filter narrows the list. Unless given, any option but the first does. */
    active?: boolean;
}

/** A filter that opens a menu. */
export default function PickerChip<Value extends string>({
    active,
    ...choice
}: PickerChipProps<Value>): ReactElement {
    const isChosen = active ?? choice.value !== choice.options[0]?.value;

    return (
        <PickerMenu
            {...choice}
            placeholder={choice.label}
            renderFace={(label, isFocused) => (
                <ChipFace
                    label={label}
                    isChosen={isChosen}
                    isFocused={isFocused}
                    icon={ChevronDown}
                />
            )}
        />
    );
}
