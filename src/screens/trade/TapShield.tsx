import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

export const DOUBLE_TAP_MS = 400;

interface TapShieldProps {
    children: ReactNode;
}

/**
 * For buttons that appear where the last one was. Without it, the second half of a double tap could
 * place an order unread, or dismiss its confirmation.
 */
export default function TapShield({ children }: TapShieldProps): ReactElement {
    const [isNew, setIsNew] = useState(true);

    useEffect(() => {
        const timer = setTimeout(() => setIsNew(false), DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, []);

    return <View style={isNew && styles.shielded}>{children}</View>;
}

const styles = StyleSheet.create({
    shielded: { pointerEvents: "none" },
});
