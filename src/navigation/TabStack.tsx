import { useIsFocused } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { ROUTES, SCREEN_NAMES, type ScreenParams, type Tab } from "./routes";
import ScreenFrame from "./ScreenFrame";
import { SCREENS } from "./screens";

const Stack = createNativeStackNavigator<ScreenParams>();

const INNER_SCREENS = SCREEN_NAMES.filter((name) => name !== ROUTES[name].tab);

interface TabStackProps {
    tab: Tab;
}

/** A tab's first screen, and every screen that can open over it. */
export default function TabStack({ tab }: TabStackProps): ReactElement {
    const isFocused = useIsFocused();

    return (
        <View role="main" style={[styles.stack, !isFocused && styles.behind]}>
            <Stack.Navigator
                screenOptions={{ headerShown: false }}
                screenLayout={({ route, children }) => (
                    <ScreenFrame screen={route.name}>{children}</ScreenFrame>
                )}
            >
                {[tab, ...INNER_SCREENS].map((name) => (
                    <Stack.Screen
                        key={name}
                        name={name}
                        component={SCREENS[name] as ComponentType}
                        options={{ title: ROUTES[name].title }}
                    />
                ))}
            </Stack.Navigator>
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { flex: 1 },
    // A browser would let the Tab key wander into a tab that is merely covered.
    behind: Platform.select({ web: { display: "none" }, default: {} }),
});
