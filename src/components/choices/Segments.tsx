import type { ReactElement } from "react";
import { View } from "react-native";
import { themedStyles } from "../../styles/themedStyles";
import { TARGET_SIZE } from "../../theme/theme";
import Tappable from "../buttons/Tappable";
import EvenRow from "../layout/EvenRow";
import AppText from "../text/AppText";
import type { ChoiceProps } from "./option";
import { radioGroup } from "./radioGroup";

export default function Segments<Value extends string>({
    label,
    options,
    value,
    onChange,
}: ChoiceProps<Value>): ReactElement {
    const styles = useStyles();

    return (
        <View {...radioGroup(label)}>
            <EvenRow leastWidth={80}>
                {options.map((option) => {
                    const isChosen = option.value === value;
                    return (
                        <Tappable
                            key={option.value}
                            role="radio"
                            aria-label={option.label}
                            aria-checked={isChosen}
                            onPress={() => onChange(option.value)}
                            style={[styles.segment, isChosen && styles.chosen]}
                        >
                            <AppText
                                variant="strong"
                                color={isChosen ? "white" : "indigo"}
                                align="center"
                            >
                                {option.label}
                            </AppText>
                        </Tappable>
                    );
                })}
            </EvenRow>
        </View>
    );
}

const useStyles = themedStyles(({ colors, spacing, radii }) => ({
    segment: {
        flexGrow: 1,
        minHeight: TARGET_SIZE,
        justifyContent: "center",
        padding: spacing.xs,
        borderRadius: radii.field,
        borderWidth: 1,
        borderColor: colors.outline,
    },
    chosen: { borderColor: colors.indigoFill, backgroundColor: colors.indigoFill },
}));
