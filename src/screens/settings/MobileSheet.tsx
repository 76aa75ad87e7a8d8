import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { checkMobile } from "../../../rules/mobile";
import { useCompany } from "../../api/queries";
import { enterSubmits } from "../../components/fields/enterKey";
import { useField } from "../../components/fields/useField";
import { useToast } from "../../components/overlays/toastContext";
import AppText from "../../components/text/AppText";
import CallUs from "../access/CallUs";
import MobileField from "../access/MobileField";
import ChangeSheet from "./ChangeSheet";
import { useSensitiveChange } from "./useSensitiveChange";

const BLANK = { mobile: "" };

export type MobileStep = "changeMobile" | "verifyMobile";

interface MobileSheetProps {
    /** Undefined while the sheet is closed. */
    step: MobileStep | undefined;
    onStep: (step: MobileStep | undefined) => void;
}

/** A code to the old number commits the change, and then a code to the new one verifies it. */
export default function MobileSheet({ step, onStep }: MobileSheetProps): ReactElement {
    const toast = useToast();
    const phone = useCompany().data?.supportPhone;
    const form = useForm({ defaultValues: BLANK });
    const mobile = useField(form.control, "mobile", checkMobile);
    const close = (): void => onStep(undefined);
    const verification = useSensitiveChange((api, proof) => api.verifyMobile(proof), {
        onDone: () => {
            toast("Mobile number verified.");
            close();
        },
    });
    const change = useSensitiveChange(
        (api, proof, typed: typeof BLANK) => api.changeProfile({ ...typed, ...proof }),
        {
            form,
            onDone: ({ mobileVerified }) => {
                form.reset();
                if (mobileVerified) return close();
                onStep("verifyMobile");
                verification.askForCode();
            },
        },
    );
    const submit = form.handleSubmit(change.askForCode);

    if (step === "verifyMobile") {
        return (
            <ChangeSheet
                visible
                title="Verify your new number"
                confirmLabel="Verify number"
                change={verification}
                onSubmit={verification.askForCode}
                onClose={close}
            >
                <AppText color="muted">
                    Your new number is saved. Codes and alerts will go to it once you enter the code
                    that we text to it.
                </AppText>
            </ChangeSheet>
        );
    }

    return (
        <ChangeSheet
            visible={step === "changeMobile"}
            title="Change mobile number"
            confirmLabel="Save number"
            change={change}
            onSubmit={submit}
            onClose={close}
        >
            <MobileField
                label="New mobile number"
                hint="We confirm this with a code to your current number."
                {...mobile}
                {...enterSubmits(submit)}
            />
            <CallUs question="No longer have that number?" phone={phone} />
        </ChangeSheet>
    );
}
