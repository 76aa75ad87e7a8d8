import { useState } from "react";

interface FocusHandlers {
    onFocus: () => void;
    onBlur: () => void;
}

export function useFocus(onBlur?: () => void): [isFocused: boolean, handlers: FocusHandlers] {
    const [isFocused, setIsFocused] = useState(false);

    function handleBlur(): void {
        setIsFocused(false);
        onBlur?.();
    }

    return [isFocused, { onFocus: () => setIsFocused(true), onBlur: handleBlur }];
}
