import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import type { WriteStatus } from "../../api/useWrite";
import Button, { type Action } from "../../components/buttons/Button";
import WriteError from "../../components/status/WriteError";
import { themedStyles } from "../../styles/themedStyles";

interface FormActionsProps extends Action {
    write: WriteStatus;
    /** Lesser actions, under the main one. */
    children?: ReactNode;
}

/** The end of a form: what went wrong, if anything, and its buttons, set apart from the fields. */
export default function FormActions({ write, children, ...main }: FormActionsProps): ReactElement {
    const styles = useStyles();

    return (
        <View style={styles.actions}>
            <WriteError write={write} />
            <Button {...main} busy={write.isBusy} />
            {children}
        </View>
    );
}

const useStyles = themedStyles(({ spacing }) => ({
    actions: { gap: spacing.m, marginTop: spacing.s },
}));
