import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import IconButton from "../buttons/IconButton";
import { type Refresh, useRefresh } from "./useRefresh";

interface RefreshButtonProps {
    refresh: Refresh;
    raised?: boolean;
}

/** A browser has no pull to refresh. */
export default function RefreshButton({
    refresh,
    raised,
}: RefreshButtonProps): ReactElement | null {
    const { refreshing, onRefresh } = useRefresh(refresh);

    if (Platform.OS !== "web") return null;
    return (
        <IconButton
            icon={RefreshCw}
            label="Refresh"
            raised={raised}
            busy={refreshing}
            onPress={onRefresh}
        />
    );
}
