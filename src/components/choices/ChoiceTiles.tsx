import type { ReactElement } from "react";
import { View } from "react-native";
import FieldMessage from "../fields/FieldMessage";
import EvenRow from "../layout/EvenRow";
import Stack from "../layout/Stack";
import ChoiceTile, { type TileOption } from "./ChoiceTile";
import type { ChoiceProps } from "./option";
import { radioGroup } from "./radioGroup";

interface ChoiceTilesProps<Value extends string> extends ChoiceProps<Value> {
    options: readonly TileOption<Value>[];
    /** Small tiles side by side, each an icon over a word. */
    across?: boolean;
    error?: string;
}

export default function ChoiceTiles<Value extends string>({
    label,
    options,
    value,
    onChange,
    across,
    error,
}: ChoiceTilesProps<Value>): ReactElement {
    const tiles = options.map((option) => (
        <ChoiceTile
            key={option.value}
            option={option}
            isChosen={option.value === value}
            upright={across}
            onPress={() => onChange(option.value)}
        />
    ));

    return (
        <Stack gap="s">
            <View {...radioGroup(label)}>
                {across ? <EvenRow leastWidth={80}>{tiles}</EvenRow> : <Stack>{tiles}</Stack>}
            </View>
            <FieldMessage error={error} />
        </Stack>
    );
}
