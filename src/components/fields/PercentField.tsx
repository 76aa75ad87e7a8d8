import Percent from "lucide-react-native/icons/percent";
import type { ReactElement } from "react";
import TextField, { type TypedInputProps } from "./TextField";

export default function PercentField(field: TypedInputProps): ReactElement {
    return (
        <TextField icon={Percent} inputMode="numeric" autoComplete="off" maxLength={6} {...field} />
    );
}
