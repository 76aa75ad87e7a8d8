import type { KeyboardEvent } from "react";
import { Platform } from "react-native";

/** Props that run an action for each named key in a browser, and add nothing on a phone. */
export function keyProps(actions: Record<string, () => void>): object {
    if (Platform.OS !== "web") return {};
    return {
        onKeyDown: (event: KeyboardEvent) => {
            const action = actions[event.key];
            if (!action) return;
            event.preventDefault();
            action();
        },
    };
}
