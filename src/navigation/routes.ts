// Every screen's name, parameters, page title and address.

import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { OrderType, PlanKind } from "../../rules/terms";

export type ScreenParams = {
    Home: undefined;
    Events: undefined;
    Account: { accountId: string };
    Holding: { accountId: string; fundId: string };
    Gains: { accountId: string };
    History: { accountId: string };
    Beneficiaries: { accountId: string };
    Trade: { type?: OrderType; accountId?: string; fundId?: string } | undefined;
    OpenAccount: { fundId?: string; amount?: string } | undefined;
    Fund: { fundId: string };
    Activity: undefined;
    Orders: { accountId?: string } | undefined;
    Order: { orderId: string };
    Plans: { accountId?: string } | undefined;
    Plan: { planId: string };
    PlanForm: { planId?: string; accountId?: string; fundId?: string; kind?: PlanKind } | undefined;
    Documents: { accountId?: string; kind?: string; year?: string } | undefined;
    Settings: undefined;
    Profile: undefined;
    Banks: { verify?: string } | undefined;
    Alerts: undefined;
    Devices: undefined;
    ChangePassword: undefined;
};

export type ScreenName = keyof ScreenParams;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<ScreenParams, Name>;

export const TABS = ["Home", "Activity", "Plans", "Documents", "Settings"] as const;

/** A tab goes by the name of its first screen. */
export type Tab = (typeof TABS)[number];
export type TabParams = Record<`${Tab}Tab`, NavigatorScreenParams<ScreenParams>>;

interface Route {
    title: string;
    path: string;
    /** Where a link or a reload opens it. From inside the app, it opens in the current tab. */
    tab: Tab;
    /** A task that takes a phone's whole screen, with no tab bar. */
    isFullScreen?: boolean;
}

export const ROUTES: Record<ScreenName, Route> = {
    Home: { title: "Home", path: "", tab: "Home" },
    Events: { title: "Notifications", path: "notifications", tab: "Home" },
    Account: { title: "Account", path: "accounts/:accountId", tab: "Home" },
    Holding: { title: "Holding", path: "accounts/:accountId/holdings/:fundId", tab: "Home" },
    Gains: { title: "Realized gains", path: "accounts/:accountId/gains", tab: "Home" },
    History: { title: "Transaction history", path: "accounts/:accountId/history", tab: "Home" },
    Beneficiaries: {
        title: "Beneficiaries",
        path: "accounts/:accountId/beneficiaries",
        tab: "Home",
    },
    Trade: { title: "Trade", path: "trade", tab: "Home", isFullScreen: true },
    OpenAccount: {
        title: "Open an account",
        path: "open-account",
        tab: "Home",
        isFullScreen: true,
    },
    Fund: { title: "Fund", path: "funds/:fundId", tab: "Home" },
    Activity: { title: "Activity", path: "activity", tab: "Activity" },
    Orders: { title: "Orders", path: "orders", tab: "Activity" },
    Order: { title: "Order", path: "orders/:orderId", tab: "Activity" },
    Plans: { title: "Plans", path: "plans", tab: "Plans" },
    Plan: { title: "Plan", path: "plans/:planId", tab: "Plans" },
    PlanForm: { title: "Set up a plan", path: "plans/set-up", tab: "Plans", isFullScreen: true },
    Documents: { title: "Documents", path: "documents", tab: "Documents" },
    Settings: { title: "Settings", path: "settings", tab: "Settings" },
    Profile: { title: "Profile", path: "settings/profile", tab: "Settings" },
    Banks: { title: "Banks", path: "settings/banks", tab: "Settings" },
    Alerts: { title: "Alerts", path: "settings/alerts", tab: "Settings" },
    Devices: { title: "Devices", path: "settings/devices", tab: "Settings" },
    ChangePassword: { title: "Change password", path: "settings/password", tab: "Settings" },
};

export const SCREEN_NAMES = Object.keys(ROUTES) as ScreenName[];

export type AccessParams = {
    SignIn: undefined;
    ForgotPassword: undefined;
    Enroll: { invitation?: string } | undefined;
};

export type AccessScreenProps<Name extends keyof AccessParams> = NativeStackScreenProps<
    AccessParams,
    Name
>;
