import { type ReactElement, useEffect, useState } from "react";
import { SECOND_MS } from "../../../rules/days";
import { RESEND_WAIT_MS } from "../../../rules/signIn";
import { useWrite } from "../../api/useWrite";
import Button from "../../components/buttons/Button";
import Notice from "../../components/feedback/Notice";
import WriteError from "../../components/status/WriteError";

interface ResendCodeProps {
    challengeId: string;
}

export default function ResendCode({ challengeId }: ResendCodeProps): ReactElement {
    const [timesResent, setTimesResent] = useState(0);
    const [msToWait, setMsToWait] = useState(RESEND_WAIT_MS);
    const resend = useWrite((api) => api.resendCode(challengeId), {
        refreshes: false,
        onSuccess: () => {
            setTimesResent(timesResent + 1);
            setMsToWait(RESEND_WAIT_MS);
        },
    });

    // By the wall clock, since timers stop while the user is away reading their texts.
    useEffect(() => {
        const readyAt = Date.now() + RESEND_WAIT_MS;
        const timer = setInterval(() => setMsToWait(Math.max(0, readyAt - Date.now())), SECOND_MS);
        return () => clearInterval(timer);
    }, [timesResent]);

    const isWaiting = msToWait > 0;
    return (
        <>
            {timesResent > 0 && isWaiting && (
                <Notice tone="gain">A new code is on its way. The old one no longer works.</Notice>
            )}
            <WriteError write={resend} />
            <Button
                kind="link"
                label={
                    isWaiting
                        ? `Send it again in ${Math.ceil(msToWait / SECOND_MS)} s`
                        : "Send it again"
                }
                disabled={isWaiting}
                busy={resend.isBusy}
                onPress={resend.run}
            />
        </>
    );
}
