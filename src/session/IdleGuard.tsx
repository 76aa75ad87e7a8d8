import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from "react";
import { AppState } from "react-native";
import { SECOND_MS } from "../../rules/days";
import { formatCount } from "../../rules/format";
import { IDLE_LIMIT_MS, IDLE_WARNING_MS } from "../../rules/signIn";
import Button from "../components/buttons/Button";
import UrgentSheet from "../components/status/UrgentSheet";
import AppText from "../components/text/AppText";
import InputWatcher from "../device/InputWatcher";
import { useSessionStore } from "./sessionContext";

interface IdleGuardProps {
    children: ReactNode;
}

/** Tells the server of typing and tapping, warns when they have stopped, and then signs out. */
export default function IdleGuard({ children }: IdleGuardProps): ReactElement {
    const { idle, end, reportActivity } = useSessionStore();
    const [secondsLeft, setSecondsLeft] = useState<number>();
    const isWarning = secondsLeft !== undefined;

    const check = useCallback(() => {
        const msLeft = idle.msLeft();
        if (msLeft === 0) return end("idle");
        if (idle.takeReport()) reportActivity();
        const isClose = msLeft <= IDLE_LIMIT_MS - IDLE_WARNING_MS;
        setSecondsLeft(isClose ? Math.ceil(msLeft / SECOND_MS) : undefined);
    }, [idle, end, reportActivity]);

    // The warning waits for an answer. If any touch dismissed it, "Sign out" could not be pressed.
    const handleInput = useCallback(() => {
        if (!isWarning) idle.noteInput();
    }, [idle, isWarning]);

    useEffect(() => {
        const timer = setInterval(check, SECOND_MS);
        const subscription = AppState.addEventListener("change", check);
        return () => {
            clearInterval(timer);
            subscription.remove();
        };
    }, [check]);

    function stay(): void {
        idle.noteInput();
        check();
    }

    return (
        <InputWatcher onInput={handleInput}>
            {children}
            {isWarning && (
                <UrgentSheet
                    title="Still there?"
                    onClose={stay}
                    footer={
                        <>
                            <Button label="Stay signed in" onPress={stay} />
                            <Button
                                kind="link"
                                label="Sign out now"
                                onPress={() => end("signedOut")}
                            />
                        </>
                    }
                >
                    <AppText color="muted">
                        To keep your accounts safe, we’ll sign you out in{" "}
                        {formatCount(secondsLeft, "second")}.
                    </AppText>
                </UrgentSheet>
            )}
        </InputWatcher>
    );
}
