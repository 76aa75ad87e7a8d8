import { type ReactElement, type ReactNode, useEffect } from "react";
import { useForm } from "react-hook-form";
import type { Challenge, CodeProof } from "../../../contract/access";
import { checkCode, CODE_DIGITS } from "../../../rules/signIn";
import type { Api } from "../../api/api";
import { ApiError } from "../../api/apiError";
import { useWrite } from "../../api/useWrite";
import CodeField from "../../components/fields/CodeField";
import { enterSubmits } from "../../components/fields/enterKey";
import { useField } from "../../components/fields/useField";
import AppText from "../../components/text/AppText";
import FormActions from "./FormActions";
import ResendCode from "./ResendCode";

/** A code that has been sent, and what it is for. */
export interface AwaitedCode<Result> {
    challenge: Challenge;
    redeem: (api: Api, proof: Required<CodeProof>) => Promise<Result>;
    onRedeemed: (result: Result) => unknown;
}

interface CodeStepProps<Result> extends AwaitedCode<Result> {
    confirmLabel: string;
    children?: ReactNode;
}

export default function CodeStep<Result>({
    challenge: { challengeId, sentTo },
    redeem,
    onRedeemed,
    confirmLabel,
    children,
}: CodeStepProps<Result>): ReactElement {
    const form = useForm({ defaultValues: { code: "" }, reValidateMode: "onSubmit" });
    const code = useField(form.control, "code", checkCode);
    const confirm = useWrite(
        (api, entered: { code: string }) => redeem(api, { challengeId, ...entered }),
        { form, onSuccess: onRedeemed },
    );
    const submit = form.handleSubmit(confirm.run);

    // Makes room for the next try.
    useEffect(() => {
        if (!(confirm.error instanceof ApiError && confirm.error.fields.code)) return;
        form.setValue("code", "");
        form.setFocus("code");
    }, [confirm.error, form]);

    return (
        <>
            <AppText>
                We sent a {CODE_DIGITS}-digit code{sentTo && ` to ${sentTo}`}. Never share it, even
                with us.
            </AppText>
            <CodeField label="Code" autoFocus {...code} {...enterSubmits(submit)} />
            {children}
            <FormActions write={confirm} label={confirmLabel} onPress={submit}>
                <ResendCode challengeId={challengeId} onResent={() => form.setFocus("code")} />
            </FormActions>
        </>
    );
}
