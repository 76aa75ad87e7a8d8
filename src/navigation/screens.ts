import type { ComponentType } from "react";
import AccountScreen from "../screens/accounts/AccountScreen";
import GainsScreen from "../screens/accounts/GainsScreen";
import HoldingScreen from "../screens/accounts/HoldingScreen";
import ActivityScreen from "../screens/activity/ActivityScreen";
import HistoryScreen from "../screens/activity/HistoryScreen";
import OrdersScreen from "../screens/activity/OrdersScreen";
import BeneficiariesScreen from "../screens/beneficiaries/BeneficiariesScreen";
import DocumentsScreen from "../screens/documents/DocumentsScreen";
import FundScreen from "../screens/funds/FundScreen";
import HomeScreen from "../screens/home/HomeScreen";
import OpenAccountScreen from "../screens/opening/OpenAccountScreen";
import PlanFormScreen from "../screens/plans/PlanFormScreen";
import PlanScreen from "../screens/plans/PlanScreen";
import PlansScreen from "../screens/plans/PlansScreen";
import AlertsScreen from "../screens/settings/AlertsScreen";
import BanksScreen from "../screens/settings/BanksScreen";
import ChangePasswordScreen from "../screens/settings/ChangePasswordScreen";
import DevicesScreen from "../screens/settings/DevicesScreen";
import EventsScreen from "../screens/settings/EventsScreen";
import ProfileScreen from "../screens/settings/ProfileScreen";
import SettingsScreen from "../screens/settings/SettingsScreen";
import OrderScreen from "../screens/trade/OrderScreen";
import TradeScreen from "../screens/trade/TradeScreen";
import type { ScreenName, ScreenProps } from "./routes";

export const SCREENS: { [Name in ScreenName]: ComponentType<ScreenProps<Name>> } = {
    Home: HomeScreen,
    Events: EventsScreen,
    Account: AccountScreen,
    Holding: HoldingScreen,
    Gains: GainsScreen,
    History: HistoryScreen,
    Beneficiaries: BeneficiariesScreen,
    Trade: TradeScreen,
    OpenAccount: OpenAccountScreen,
    Fund: FundScreen,
    Activity: ActivityScreen,
    Orders: OrdersScreen,
    Order: OrderScreen,
    Plans: PlansScreen,
    Plan: PlanScreen,
    PlanForm: PlanFormScreen,
    Documents: DocumentsScreen,
    Settings: SettingsScreen,
    Profile: ProfileScreen,
    Banks: BanksScreen,
    Alerts: AlertsScreen,
    Devices: DevicesScreen,
    ChangePassword: ChangePasswordScreen,
};
