import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Fund } from "../../../contract/funds";
import Button from "../../components/buttons/Button";
import PickerField from "../../components/fields/PickerField";
import { useAppNavigation } from "../../navigation/useAppNavigation";

interface FundPickerProps {
    label: string;
    funds: readonly Fund[];
    fund: Fund | undefined;
    onChange: (fundId: string) => void;
    error?: string;
    hint?: string;
}

/** Picks a fund, with a way to its page at the end of the label's line. */
export default function FundPicker({
    label,
    funds,
    fund,
    onChange,
    error,
    hint,
}: FundPickerProps): ReactElement {
    const navigation = useAppNavigation();
    const options = funds.map(({ id, name }) => ({ value: id, label: name }));

    return (
        <View>
            <PickerField
                label={label}
                placeholder="Choose a fund"
                options={options}
                value={fund?.id ?? ""}
                onChange={onChange}
                error={error}
                hint={hint}
            />
            {fund && (
                <View style={styles.link}>
                    <Button
                        kind="link"
                        label="Details"
                        aria-label={`Details of ${fund.name}`}
                        onPress={() => navigation.navigate("Fund", { fundId: fund.id })}
                    />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    link: { position: "absolute", top: -15, right: 0 },
});
