import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import type { Read } from "../../api/allOf";
import { useIsOnline } from "../../api/connection";
import { formatInstant } from "../../utils/instants";
import Notice from "../feedback/Notice";

interface StaleBannerProps {
    query: Read<unknown>;
}

/** Says how old the figures on a page are, whenever they could not be refreshed. */
export default function StaleBanner({ query }: StaleBannerProps): ReactElement | null {
    const isOnline = useIsOnline();
    const { data, error, isFetching, dataUpdatedAt, refetch } = query;

    if (data === undefined || dataUpdatedAt === 0) return null;
    const asOf = `Values as of ${formatInstant(dataUpdatedAt)}.`;
    if (!isOnline) {
        return (
            <Notice tone="amber" icon={WifiOff} title="Offline.">
                {asOf}
            </Notice>
        );
    }
    if (!error || isFetching) return null;
    return (
        <Notice
            tone="amber"
            title="We couldn’t refresh."
            action={{ label: "Try again", onPress: () => void refetch() }}
        >
            {asOf}
        </Notice>
    );
}
