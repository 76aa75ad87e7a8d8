import type { ReactElement, ReactNode } from "react";
import { useCompany } from "../../api/queries";
import Button from "../../components/buttons/Button";
import Sheet from "../../components/overlays/Sheet";
import WriteError from "../../components/status/WriteError";
import CallUs from "../access/CallUs";
import CodeStep from "../access/CodeStep";
import type { ChangeStatus } from "./useSensitiveChange";

interface ChangeSheetProps<Result> {
    visible: boolean;
    title: string;
    /** For the button under the code. */
    confirmLabel: string;
    change: ChangeStatus<Result>;
    onSubmit: () => void;
    onClose: () => void;
    children: ReactNode;
}

/** A form, and then the code that commits it. Its owner stays mounted, so closing loses no typing. */
export default function ChangeSheet<Result>({
    confirmLabel,
    change: { asking, awaitedCode, startOver },
    onSubmit,
    onClose,
    children,
    ...sheet
}: ChangeSheetProps<Result>): ReactElement {
    const phone = useCompany().data?.supportPhone;

    function close(): void {
        startOver();
        onClose();
    }

    const footer = !awaitedCode && (
        <>
            <WriteError write={asking} />
            <Button label="Send code" busy={asking.isBusy} onPress={onSubmit} />
        </>
    );

    return (
        <Sheet {...sheet} footer={footer} onClose={close}>
            {awaitedCode ? (
                <>
                    <CodeStep
                        key={awaitedCode.challenge.challengeId}
                        {...awaitedCode}
                        confirmLabel={confirmLabel}
                    />
                    <CallUs question="Can’t get the code?" phone={phone} />
                </>
            ) : (
                children
            )}
        </Sheet>
    );
}
