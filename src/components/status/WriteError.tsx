import type { ReactElement } from "react";
import { isUnanswered } from "../../api/apiError";
import { useIsOnline } from "../../api/connection";
import type { WriteStatus } from "../../api/useWrite";
import Notice from "../feedback/Notice";

interface WriteErrorProps {
    write: WriteStatus;
}

export default function WriteError({ write }: WriteErrorProps): ReactElement | null {
    const canRetry = useIsOnline() && isUnanswered(write.error);

    if (!write.message) return null;
    return (
        <Notice
            tone="loss"
            action={canRetry ? { label: "Try again", onPress: write.retry } : undefined}
        >
            {write.message}
        </Notice>
    );
}
