import { CommonActions, type NavigationAction, useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { ScreenParams, Tab } from "./routes";

type OpenTab = <Name extends Tab>(tab: Name, params?: ScreenParams[Name]) => void;

export function useAppNavigation(): NativeStackNavigationProp<ScreenParams> {
    return useNavigation();
}

/** Switches to a tab, and goes back to its first screen. */
export function openTabAction(tab: Tab, params?: object): NavigationAction {
    return CommonActions.navigate(`${tab}Tab`, { screen: tab, params, pop: true });
}

export function useOpenTab(): OpenTab {
    const navigation = useAppNavigation();
    return (tab, params) => navigation.dispatch(openTabAction(tab, params));
}
