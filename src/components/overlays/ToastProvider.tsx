import {
    type ComponentType,
    type ReactElement,
    type ReactNode,
    useCallback,
    useState,
} from "react";
import { StyleSheet, View } from "react-native";
import { systemToast } from "./systemToast";
import type { ToastBarProps } from "./ToastBar";
import { ToastContext } from "./toastContext";

interface ShownToast {
    Bar: ComponentType<ToastBarProps>;
    message: string;
}

interface ToastProviderProps {
    children: ReactNode;
}

export default function ToastProvider({ children }: ToastProviderProps): ReactElement {
    const [toast, setToast] = useState<ShownToast | null>(null);

    const showToast = useCallback((message: string) => {
        if (systemToast) return void systemToast(message);
        // Paper loads at the first toast. If the network drops just then, only the toast is lost.
        import("./ToastBar").then(
            ({ default: Bar }) => setToast({ Bar, message }),
            () => setToast(null),
        );
    }, []);

    return (
        <ToastContext value={showToast}>
            {children}
            <View aria-live="polite" style={styles.aboveTabBar}>
                {toast && (
                    <toast.Bar
                        key={toast.message}
                        message={toast.message}
                        onDismiss={() => setToast(null)}
                    />
                )}
            </View>
        </ToastContext>
    );
}

const styles = StyleSheet.create({
    aboveTabBar: { position: "absolute", left: 0, right: 0, bottom: 80, pointerEvents: "none" },
});
