import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDot from "lucide-react-native/icons/circle-dot";
import CircleX from "lucide-react-native/icons/circle-x";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Order } from "../../../contract/orders";
import Card from "../../components/cards/Card";
import FirstLine from "../../components/feedback/FirstLine";
import AppText from "../../components/text/AppText";
import { themedStyles } from "../../styles/themedStyles";
import { useTheme } from "../../theme/themeContext";
import { orderSteps } from "./orderSteps";

const MARK_SIZE = 22;

const MARKS = {
    done: { icon: CircleCheck, color: "gain", spoken: "Done" },
    next: { icon: CircleDot, color: "indigo", spoken: "Next" },
    later: { icon: Circle, color: "outline", spoken: "Later" },
    stopped: { icon: CircleX, color: "muted", spoken: "Ended" },
} as const;

interface OrderProgressProps {
    order: Order;
}

export default function OrderProgress({ order }: OrderProgressProps): ReactElement {
    const styles = useStyles();
    const { colors } = useTheme();
    const steps = orderSteps(order);

    return (
        <Card>
            <AppText variant="row" heading={2}>
                Progress
            </AppText>
            <View role="list">
                {steps.map(({ title, detail, state }, index) => {
                    const { icon: Icon, color, spoken } = MARKS[state];
                    const isLast = index === steps.length - 1;
                    return (
                        <View key={title} role="listitem" accessible style={styles.step}>
                            <View role="img" aria-label={spoken} style={styles.track}>
                                <FirstLine of="item">
                                    <Icon size={MARK_SIZE} color={colors[color]} />
                                </FirstLine>
                                {!isLast && <View style={styles.thread} />}
                            </View>
                            <View style={[styles.words, !isLast && styles.spaced]}>
                                <AppText variant="item" color={state === "later" ? "muted" : "ink"}>
                                    {title}
                                </AppText>
                                <AppText variant="label" color="muted">
                                    {detail}
                                </AppText>
                            </View>
                        </View>
                    );
                })}
            </View>
        </Card>
    );
}

const useStyles = themedStyles(({ colors, spacing }) => ({
    step: { flexDirection: "row", gap: spacing.m },
    track: { width: MARK_SIZE, alignItems: "center" },
    thread: { flex: 1, width: 2, marginVertical: spacing.xs, backgroundColor: colors.rule },
    words: { flex: 1 },
    spaced: { paddingBottom: spacing.l },
}));
