import User from "lucide-react-native/icons/user";
import type { ReactElement } from "react";
import TextField, { type TypedInputProps } from "../../components/fields/TextField";

export default function LoginIdField(field: Omit<TypedInputProps, "label">): ReactElement {
    return (
        <TextField
            label="User ID"
            icon={User}
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
            {...field}
        />
    );
}
