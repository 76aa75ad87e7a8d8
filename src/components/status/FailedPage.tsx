import CloudAlert from "lucide-react-native/icons/cloud-alert";
import type { ReactElement } from "react";
import EmptyCard from "../cards/EmptyCard";
import BlankPage from "./BlankPage";

interface FailedPageProps {
    message: string;
    onRetry: () => void;
}

export default function FailedPage({ message, onRetry }: FailedPageProps): ReactElement {
    return (
        <BlankPage>
            <EmptyCard
                icon={CloudAlert}
                title="Something went wrong"
                message={message}
                action={{ label: "Try again", onPress: onRetry }}
            />
        </BlankPage>
    );
}
