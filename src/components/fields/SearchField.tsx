import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { TextInput } from "react-native";
import { useFieldStyles } from "../../styles/fieldStyles";
import { useTheme } from "../../theme/themeContext";
import { ENTER_RESTS } from "./enterKey";
import FieldButton from "./FieldButton";
import FieldFrame from "./FieldFrame";
import { useFocus } from "./useFocus";

interface SearchFieldProps {
    label: string;
    value: string;
    onChange: (value: string) => void;
    maxLength?: number;
}

export default function SearchField({
    label,
    value,
    onChange,
    maxLength,
}: SearchFieldProps): ReactElement {
    const styles = useFieldStyles();
    const { colors } = useTheme();
    const [isFocused, focusHandlers] = useFocus();

    return (
        <FieldFrame icon={Search} isFocused={isFocused} quiet>
            <TextInput
                {...focusHandlers}
                {...ENTER_RESTS}
                role="searchbox"
                aria-label={label}
                placeholder={label}
                placeholderTextColor={colors.muted}
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="search"
                maxLength={maxLength}
                value={value}
                onChangeText={onChange}
                style={styles.input}
            />
            {value !== "" && <FieldButton icon={X} label="Clear" onPress={() => onChange("")} />}
        </FieldFrame>
    );
}
