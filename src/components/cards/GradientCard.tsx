import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "../../styles/themedStyles";
import { useTheme } from "../../theme/themeContext";

interface GradientCardProps {
    /** Blue is everything a person holds; navy is one account, plan or fund. */
    kind: "blue" | "navy";
    /** Runs from edge to edge along the bottom. */
    footer?: ReactNode;
    children: ReactNode;
}

export default function GradientCard({ kind, footer, children }: GradientCardProps): ReactElement {
    const styles = useStyles();
    const { gradients } = useTheme();

    return (
        <View style={styles.shadow}>
            <LinearGradient
                colors={gradients[kind]}
                start={{ x: 0, y: 0 }}
                end={{ x: 1, y: 1 }}
                style={styles.card}
            >
                <View style={[styles.disc, styles[kind]]} />
                <View style={[styles.content, Boolean(footer) && styles.aboveFooter]}>
                    {children}
                </View>
                {footer}
            </LinearGradient>
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    shadow: {
        marginBottom: theme.spacing.s,
        borderRadius: theme.radii.gradient,
        boxShadow: theme.shadows.gradient,
    },
    card: { borderRadius: theme.radii.gradient, overflow: "hidden" },
    disc: {
        position: "absolute",
        width: 220,
        height: 220,
        borderRadius: theme.radii.round,
        backgroundColor: "rgba(255, 255, 255, 0.08)",
    },
    blue: { top: -80, left: -60 },
    navy: { top: -60, right: -80 },
    content: { gap: 2, padding: theme.spacing.xl },
    aboveFooter: { paddingBottom: theme.spacing.xs },
}));
