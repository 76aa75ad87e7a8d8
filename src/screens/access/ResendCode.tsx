import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SECOND_MS } from "../../../rules/days";
import { formatCount } from "../../../rules/format";
import { RESEND_WAIT_MS } from "../../../rules/signIn";
import { useWrite } from "../../api/useWrite";
import Button from "../../components/buttons/Button";
import Notice from "../../components/feedback/Notice";
import WriteError from "../../components/status/WriteError";
import AppText from "../../components/text/AppText";
import { TARGET_SIZE } from "../../theme/theme";

interface ResendCodeProps {
    challengeId: string;
    /** The button goes away for a while, so the focus needs another place. */
    onResent: () => void;
}

export default function ResendCode({ challengeId, onResent }: ResendCodeProps): ReactElement {
    const [timesResent, setTimesResent] = useState(0);
    const [msToWait, setMsToWait] = useState(RESEND_WAIT_MS);
    const resend = useWrite((api) => api.resendCode(challengeId), {
        refreshes: false,
        onSuccess: () => {
            setTimesResent(timesResent + 1);
            setMsToWait(RESEND_WAIT_MS);
            onResent();
        },
    });

    // By the wall clock, since timers stop while the user is away reading their texts.
    useEffect(() => {
        const readyAt = Date.now() + RESEND_WAIT_MS;
        const timer = setInterval(() => setMsToWait(Math.max(0, readyAt - Date.now())), SECOND_MS);
        return () => clearInterval(timer);
    }, [timesResent]);

    if (msToWait === 0) {
        return (
            <>
                <WriteError write={resend} />
                <Button
                    kind="link"
                    label="Send it again"
                    busy={resend.isBusy}
                    onPress={resend.run}
                />
            </>
        );
    }
    return (
        <>
            {timesResent > 0 && (
                <Notice urgent tone="gain">
                    A new code is on its way. The old one no longer works.
                </Notice>
            )}
            <View style={styles.wait}>
                <AppText color="muted" align="center">
                    You can resend it in {formatCount(Math.ceil(msToWait / SECOND_MS), "second")}
                </AppText>
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    // As tall as the button that takes its place.
    wait: { minHeight: TARGET_SIZE, justifyContent: "center" },
});
