import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { useIsWide } from "../styles/layout";
import { type TabParams, TABS } from "./routes";
import TabBar from "./TabBar";
import TabStack from "./TabStack";

const Tabs = createBottomTabNavigator<TabParams>();

export default function TabNavigator(): ReactElement {
    const isWide = useIsWide();

    return (
        <Tabs.Navigator
            // A browser's Back retraces every step; Android's goes to Home and then leaves.
            backBehavior={Platform.OS === "web" ? "fullHistory" : "firstRoute"}
            screenOptions={{ headerShown: false, tabBarPosition: isWide ? "left" : "bottom" }}
            tabBar={(barProps) => <TabBar {...barProps} />}
        >
            {TABS.map((tab) => (
                <Tabs.Screen key={tab} name={`${tab}Tab`}>
                    {() => <TabStack tab={tab} />}
                </Tabs.Screen>
            ))}
        </Tabs.Navigator>
    );
}
