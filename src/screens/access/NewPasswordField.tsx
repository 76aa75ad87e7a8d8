import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { View } from "react-native";
import { passwordChecklist } from "../../../rules/passwords";
import PasswordField from "../../components/fields/PasswordField";
import type { TypedInputProps } from "../../components/fields/TextField";
import Stack from "../../components/layout/Stack";
import AppText from "../../components/text/AppText";
import { themedStyles } from "../../styles/themedStyles";
import { useTheme } from "../../theme/themeContext";

export interface NewPasswordFieldProps extends TypedInputProps {
    loginId: string;
}

/** A password being chosen, over a checklist that fills in as it is typed. */
export default function NewPasswordField({
    loginId,
    ...field
}: NewPasswordFieldProps): ReactElement {
    const styles = useStyles();
    const { colors } = useTheme();

    return (
        <Stack gap="s">
            <PasswordField isNew {...field} />
            <View role="list" style={styles.checklist}>
                {passwordChecklist(field.value, loginId).map(({ label, met }) => (
                    <View
                        key={label}
                        role="listitem"
                        accessible
                        aria-label={`${label}: ${met ? "done" : "not yet"}`}
                        style={styles.requirement}
                    >
                        {met ? (
                            <CircleCheck size={16} color={colors.gain} />
                        ) : (
                            <Circle size={16} color={colors.outline} />
                        )}
                        <AppText variant="label" color={met ? "gain" : "muted"}>
                            {label}
                        </AppText>
                    </View>
                ))}
            </View>
        </Stack>
    );
}

const useStyles = themedStyles(({ spacing }) => ({
    checklist: { gap: spacing.xs },
    requirement: { flexDirection: "row", alignItems: "center", gap: spacing.s },
}));
