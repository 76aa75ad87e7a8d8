import { useForm } from "react-hook-form";
import { checkPassword } from "../../../rules/passwords";
import type { Checked } from "../../../rules/refusal";
import type { Api } from "../../api/api";
import { useWrite, type WriteStatus } from "../../api/useWrite";
import type { Action } from "../../components/buttons/Button";
import { enterMovesTo, enterSubmits } from "../../components/fields/enterKey";
import type { TypedInputProps } from "../../components/fields/TextField";
import { useField } from "../../components/fields/useField";
import { dropRevokedUnlock } from "../../session/savedSession";
import type { NewPasswordFieldProps } from "./NewPasswordField";

const BLANK = { proof: "", newPassword: "" };

interface NewPasswordOptions {
    loginId: string;
    checkProof: (text: string) => Checked<unknown>;
    send: (api: Api, typed: typeof BLANK) => Promise<void>;
    onSaved: () => void;
}

interface NewPasswordForm {
    proof: Omit<TypedInputProps, "label">;
    newPassword: NewPasswordFieldProps;
    focus: (field: keyof typeof BLANK) => void;
    save: Action & { write: WriteStatus };
}

/** The form for a new password and the proof that allows it: a reset code, or the current one. */
export function useNewPassword({
    loginId,
    checkProof,
    send,
    onSaved,
}: NewPasswordOptions): NewPasswordForm {
    const form = useForm({ defaultValues: BLANK });
    const proof = useField(form.control, "proof", checkProof);
    const newPassword = useField(form.control, "newPassword", (text) =>
        checkPassword(text, loginId),
    );
    const write = useWrite(send, {
        form,
        fieldFor: (serverPath) => (serverPath === "newPassword" ? serverPath : "proof"),
        onSuccess: () => dropRevokedUnlock().then(onSaved),
    });
    const submit = form.handleSubmit(write.run);

    return {
        proof: { ...proof, ...enterMovesTo(form, "newPassword") },
        newPassword: { label: "New password", loginId, ...newPassword, ...enterSubmits(submit) },
        focus: form.setFocus,
        save: { label: "Save password", onPress: submit, write },
    };
}
