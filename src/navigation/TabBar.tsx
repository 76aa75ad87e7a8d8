import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { getFocusedRouteNameFromRoute } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import Mark from "../components/brand/Mark";
import AppText from "../components/text/AppText";
import { useIsWide } from "../styles/layout";
import { themedStyles } from "../styles/themedStyles";
import { ROUTES, type ScreenName, TABS } from "./routes";
import TabLink from "./TabLink";
import { openTabAction } from "./useAppNavigation";

const RAIL_WIDTH = 232;

/** Bottom tabs on a phone, and a side rail in a wide window. */
export default function TabBar({
    state,
    navigation,
    insets,
}: BottomTabBarProps): ReactElement | null {
    const styles = useStyles();
    const isWide = useIsWide();
    const route = state.routes[state.index];
    const screen = route && (getFocusedRouteNameFromRoute(route) as ScreenName | undefined);

    const links = TABS.map((tab, index) => (
        <TabLink
            key={tab}
            tab={tab}
            isCurrent={index === state.index}
            onPress={() => navigation.dispatch(openTabAction(tab))}
        />
    ));

    if (isWide) {
        return (
            <View
                role="navigation"
                aria-label="Main"
                style={[styles.rail, { paddingTop: insets.top }]}
            >
                <View style={styles.brand}>
                    <Mark size={38} />
                    <AppText variant="figure" style={styles.name}>
                        Fourbell
                    </AppText>
                </View>
                {links}
            </View>
        );
    }
    if (screen && ROUTES[screen].isFullScreen) return null;
    return (
        <View
            role="navigation"
            aria-label="Main"
            style={[styles.bar, { paddingBottom: insets.bottom }]}
        >
            {links}
        </View>
    );
}

const useStyles = themedStyles(({ colors, spacing }) => ({
    bar: {
        flexDirection: "row",
        borderTopWidth: 1,
        borderColor: colors.rule,
        backgroundColor: colors.card,
    },
    rail: {
        width: RAIL_WIDTH,
        gap: spacing.xs,
        paddingHorizontal: spacing.l,
        borderRightWidth: 1,
        borderColor: colors.rule,
        backgroundColor: colors.card,
    },
    brand: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.m,
        paddingHorizontal: spacing.s,
        paddingTop: 28,
        paddingBottom: spacing.xl,
    },
    name: { fontSize: 21 },
}));
