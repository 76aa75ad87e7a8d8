import type { KeyboardEvent } from "react";
import { Platform, type ViewProps } from "react-native";

const ARROW_STEPS: Record<string, number> = {
    ArrowLeft: -1,
    ArrowUp: -1,
    ArrowRight: 1,
    ArrowDown: 1,
};

function chooseByArrow(event: KeyboardEvent): void {
    const radios = [...event.currentTarget.querySelectorAll<HTMLElement>("[role=radio]")];
    const from = radios.findIndex((radio) => radio === event.target);
    const step = ARROW_STEPS[event.key];
    // Alt and an arrow is the browser's Back.
    if (from < 0 || !step || event.altKey || event.metaKey) return;
    event.preventDefault();
    const next = radios.at((from + step) % radios.length);
    next?.focus();
    next?.click();
}

/** Props for the view around a set of radios. In a browser, the arrow keys choose among them. */
export function radioGroup(label: string): ViewProps {
    return {
        role: "radiogroup",
        "aria-label": label,
        ...(Platform.OS === "web" && { onKeyDown: chooseByArrow }),
    };
}
