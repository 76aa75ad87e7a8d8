import { createContext, useContext } from "react";

type ShowToast = (message: string) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** For a few words that say a change was saved. Errors stay on the page instead. */
export function useToast(): ShowToast {
    const showToast = useContext(ToastContext);
    if (!showToast) throw new Error("useToast needs a ToastProvider above it");
    return showToast;
}
