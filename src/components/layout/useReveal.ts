import { createContext, type RefObject, useContext, useEffect, useRef } from "react";
import type { View } from "react-native";

/** Scrolls the nearest page or sheet until a view is in sight. */
export const RevealContext = createContext<((view: View) => void) | null>(null);

/** A ref for an error message, which could otherwise appear out of sight of the button pressed. */
export function useReveal(isShown: boolean): RefObject<View | null> {
    const reveal = useContext(RevealContext);
    const view = useRef<View>(null);

    useEffect(() => {
        if (isShown && view.current) reveal?.(view.current);
    }, [isShown, reveal]);

    return view;
}
