import { Linking } from "react-native";
import { ignoreFailure } from "../utils/ignoreFailure";

/** A tablet cannot place calls, so always show the number too. */
export function dial(phone: string): void {
    Linking.openURL(`tel:${phone.replace(/[^\d+]/g, "")}`).catch(ignoreFailure);
}
