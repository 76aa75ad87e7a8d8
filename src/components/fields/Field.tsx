import { type ReactElement, type ReactNode, useId } from "react";
import type { RefCallBack } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import Row from "../layout/Row";
import AppText from "../text/AppText";
import FieldMessage from "./FieldMessage";

interface FieldWords {
    label: string;
    error?: string;
    hint?: string;
}

/** What every field takes. `useField` supplies all but the words. */
export interface InputProps<Value> extends FieldWords {
    value: Value;
    onChange: (value: Value) => void;
    onBlur?: () => void;
    ref?: RefCallBack;
}

/** Ties an input to its label and message for screen readers. */
interface FieldAria {
    "aria-label": string;
    "aria-invalid": boolean;
    "aria-describedby": string | undefined;
}

interface FieldProps extends FieldWords {
    /** A second note, at the right-hand end of the message's line. */
    aside?: string;
    children: ReactNode | ((aria: FieldAria) => ReactNode);
}

/** A label, an input, and the input's hint or error. */
export default function Field({ label, error, hint, aside, children }: FieldProps): ReactElement {
    const messageId = useId();
    const hasMessage = Boolean(error || hint);
    const aria = {
        "aria-label": label,
        "aria-invalid": Boolean(error),
        "aria-describedby": hasMessage ? messageId : undefined,
    };

    return (
        <View style={styles.field}>
            <AppText variant="label" color="muted">
                {label}
            </AppText>
            {typeof children === "function" ? children(aria) : children}
            {(hasMessage || Boolean(aside)) && (
                <Row wrap>
                    <FieldMessage id={messageId} error={error} hint={hint} />
                    {aside ? (
                        <AppText variant="label" color="muted" style={styles.aside}>
                            {aside}
                        </AppText>
                    ) : null}
                </Row>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 6 },
    aside: { marginLeft: "auto" },
});
