import SearchX from "lucide-react-native/icons/search-x";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import type { Read } from "../../api/allOf";
import { hasStatus } from "../../api/apiError";
import { useIsOnline } from "../../api/connection";
import { failureMessage } from "../../api/failureMessage";
import EmptyCard from "../cards/EmptyCard";
import Spinner from "../feedback/Spinner";
import LoadFailure from "./LoadFailure";

interface QueryStateProps<Data> {
    query: Read<Data>;
    children: (data: Data) => ReactNode;
}

/** Draws a query's data, saved or fresh, or else says why there is none yet. */
export default function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactNode {
    const isOnline = useIsOnline();
    const { data, error, isFetching, refetch } = query;
    const retry = (): void => void refetch();

    if (data !== undefined) return children(data);
    if (!isOnline) {
        return (
            <EmptyCard
                icon={WifiOff}
                title="Not available offline"
                message="This will load as soon as you’re connected."
                action={{ label: "Try again", onPress: retry }}
            />
        );
    }
    if (!error || isFetching) return <Spinner />;
    if (hasStatus(error, 404)) {
        return <EmptyCard icon={SearchX} title="Not found" message={failureMessage(error)} />;
    }
    return (
        <LoadFailure
            title="We couldn’t load this"
            message={failureMessage(error)}
            onRetry={retry}
        />
    );
}
