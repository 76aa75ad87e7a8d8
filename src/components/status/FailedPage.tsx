import type { ReactElement } from "react";
import BlankPage from "./BlankPage";
import LoadFailure from "./LoadFailure";

interface FailedPageProps {
    message: string;
    onRetry: () => void;
}

export default function FailedPage({ message, onRetry }: FailedPageProps): ReactElement {
    return (
        <BlankPage>
            <LoadFailure title="Something went wrong" message={message} onRetry={onRetry} />
        </BlankPage>
    );
}
