import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from "react";
import { systemToast } from "./systemToast";
import ToastBar from "./ToastBar";
import { ToastContext } from "./toastContext";

const SHOWN_MS = 4000;

interface ToastProviderProps {
    children: ReactNode;
}

export default function ToastProvider({ children }: ToastProviderProps): ReactElement {
    // An object, so that the same words shown again get their full time.
    const [toast, setToast] = useState<{ message: string }>();

    const showToast = useCallback((message: string) => {
        if (systemToast) void systemToast(message);
        else setToast({ message });
    }, []);

    useEffect(() => {
        if (!toast) return;
        const timer = setTimeout(() => setToast(undefined), SHOWN_MS);
        return () => clearTimeout(timer);
    }, [toast]);

    return (
        <ToastContext value={showToast}>
            {children}
            <ToastBar message={toast?.message} />
        </ToastContext>
    );
}
