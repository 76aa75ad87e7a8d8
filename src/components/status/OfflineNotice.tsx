import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { OFFLINE_MESSAGE } from "../../api/apiError";
import { useIsOnline } from "../../api/connection";
import Notice from "../feedback/Notice";

/** Heads a long form, so that nobody fills it in only to learn that it cannot be sent. */
export default function OfflineNotice(): ReactElement | null {
    if (useIsOnline()) return null;
    return (
        <Notice tone="amber" icon={WifiOff}>
            {OFFLINE_MESSAGE}
        </Notice>
    );
}
