import Mail from "lucide-react-native/icons/mail";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { checkEmail } from "../../../rules/contact";
import { enterSubmits } from "../../components/fields/enterKey";
import TextField from "../../components/fields/TextField";
import { useField } from "../../components/fields/useField";
import { useToast } from "../../components/overlays/toastContext";
import ChangeSheet from "./ChangeSheet";
import { useSensitiveChange } from "./useSensitiveChange";

const BLANK = { email: "" };

interface EmailSheetProps {
    visible: boolean;
    onClose: () => void;
}

export default function EmailSheet({ visible, onClose }: EmailSheetProps): ReactElement {
    const toast = useToast();
    const form = useForm({ defaultValues: BLANK });
    const email = useField(form.control, "email", checkEmail);
    const change = useSensitiveChange(
        (api, proof, typed: typeof BLANK) => api.changeProfile({ ...typed, ...proof }),
        {
            form,
            onDone: () => {
                form.reset();
                toast("E-mail address changed.");
                onClose();
            },
        },
    );
    const submit = form.handleSubmit(change.askForCode);

    return (
        <ChangeSheet
            visible={visible}
            title="Change e-mail"
            confirmLabel="Save e-mail"
            change={change}
            onSubmit={submit}
            onClose={onClose}
        >
            <TextField
                label="New e-mail address"
                hint="Security notices and reset codes will go here. We confirm this with a code to your mobile."
                icon={Mail}
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                {...email}
                {...enterSubmits(submit)}
            />
        </ChangeSheet>
    );
}
