import { type ReactNode, useEffect } from "react";
import type { InputWatcherProps } from "./InputWatcher";

const INPUTS = ["pointerdown", "click", "keydown", "input", "wheel"];
const OPTIONS = { capture: true, passive: true };

export default function InputWatcher({ onInput, children }: InputWatcherProps): ReactNode {
    useEffect(() => {
        for (const name of INPUTS) document.addEventListener(name, onInput, OPTIONS);
        return () => {
            for (const name of INPUTS) document.removeEventListener(name, onInput, OPTIONS);
        };
    }, [onInput]);

    return children;
}
