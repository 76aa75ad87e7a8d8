import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Lock from "lucide-react-native/icons/lock";
import { type ReactElement, useState } from "react";
import FieldButton from "./FieldButton";
import TextField, { type TypedInputProps } from "./TextField";

interface PasswordFieldProps extends TypedInputProps {
    /** Has a password manager offer a new password rather than fill the saved one. */
    isNew?: boolean;
}

export default function PasswordField({ isNew, ...field }: PasswordFieldProps): ReactElement {
    const [isShown, setIsShown] = useState(false);

    return (
        <TextField
            icon={Lock}
            secureTextEntry={!isShown}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete={isNew ? "new-password" : "current-password"}
            trailing={
                <FieldButton
                    icon={isShown ? EyeOff : Eye}
                    label={isShown ? "Hide what you typed" : "Show what you typed"}
                    onPress={() => setIsShown(!isShown)}
                />
            }
            {...field}
        />
    );
}
