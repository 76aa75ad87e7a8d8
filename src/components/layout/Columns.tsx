import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useIsWide } from "../../styles/layout";
import { themedStyles } from "../../styles/themedStyles";

const LEFT_PERCENT = { even: 50, narrowLeft: 38, narrowRight: 62 };

interface ColumnsProps {
    left: ReactNode;
    right: ReactNode;
    split?: keyof typeof LEFT_PERCENT;
}

/** Side by side in a wide window, and left above right on a phone. */
export default function Columns({ left, right, split = "even" }: ColumnsProps): ReactElement {
    const styles = useStyles();
    const isWide = useIsWide();

    return (
        <View style={isWide ? styles.beside : styles.column}>
            <View style={[styles.column, isWide && [styles.side, { flex: LEFT_PERCENT[split] }]]}>
                {left}
            </View>
            <View
                style={[
                    styles.column,
                    isWide && [styles.side, { flex: 100 - LEFT_PERCENT[split] }],
                ]}
            >
                {right}
            </View>
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    beside: { flexDirection: "row", alignItems: "flex-start", gap: theme.spacing.xl },
    column: { gap: theme.spacing.m },
    side: { minWidth: 280 },
}));
