import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Fund } from "../../../contract/funds";
import Button from "../../components/buttons/Button";
import FirstLine from "../../components/feedback/FirstLine";
import type { InputProps } from "../../components/fields/Field";
import PickerField from "../../components/fields/PickerField";
import { useAppNavigation } from "../../navigation/useAppNavigation";

interface FundPickerProps extends Omit<InputProps<string>, "value"> {
    funds: readonly Fund[];
    fund: Fund | undefined;
}

/** Picks a fund, with a way to its page at the end of the label's line. */
export default function FundPicker({ funds, fund, ...field }: FundPickerProps): ReactElement {
    const navigation = useAppNavigation();
    const options = funds.map(({ id, name }) => ({ value: id, label: name }));

    return (
        <View>
            <PickerField
                {...field}
                placeholder="Choose a fund"
                options={options}
                value={fund?.id ?? ""}
            />
            {fund && (
                <View style={styles.link}>
                    <FirstLine of="label">
                        <Button
                            kind="link"
                            label="Details"
                            aria-label={`Details of ${fund.name}`}
                            onPress={() => navigation.navigate("Fund", { fundId: fund.id })}
                        />
                    </FirstLine>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    link: { position: "absolute", top: 0, right: 0 },
});
