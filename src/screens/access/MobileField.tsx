import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactElement } from "react";
import TextField, { type TypedInputProps } from "../../components/fields/TextField";

export default function MobileField(field: TypedInputProps): ReactElement {
    return <TextField icon={Smartphone} inputMode="tel" autoComplete="tel" {...field} />;
}
