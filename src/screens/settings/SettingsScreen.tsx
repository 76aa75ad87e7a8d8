import Bell from "lucide-react-native/icons/bell";
import KeyRound from "lucide-react-native/icons/key-round";
import Landmark from "lucide-react-native/icons/landmark";
import LogOut from "lucide-react-native/icons/log-out";
import MessageSquare from "lucide-react-native/icons/message-square";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import Timer from "lucide-react-native/icons/timer";
import User from "lucide-react-native/icons/user";
import type { ReactElement } from "react";
import { HOUR_MS, MINUTE_MS } from "../../../rules/days";
import { IDLE_LIMIT_MS, SESSION_LIFE_MS } from "../../../rules/signIn";
import { useProfile } from "../../api/queries";
import IconButton from "../../components/buttons/IconButton";
import Columns from "../../components/layout/Columns";
import Section from "../../components/layout/Section";
import TabPage from "../../components/layout/TabPage";
import SettingsRow from "../../components/rows/SettingsRow";
import StaleBanner from "../../components/status/StaleBanner";
import type { ScreenProps } from "../../navigation/routes";
import { useSessionStore } from "../../session/sessionContext";
import AppearanceSection from "./AppearanceSection";
import BiometricSwitch from "./BiometricSwitch";
import DisputeNotice from "./DisputeNotice";
import SupportSection from "./SupportSection";

const TIMEOUT = `After ${IDLE_LIMIT_MS / MINUTE_MS} idle minutes, or ${SESSION_LIFE_MS / HOUR_MS} hours in all`;

export default function SettingsScreen({
    navigation: { navigate },
}: ScreenProps<"Settings">): ReactElement {
    const profile = useProfile();
    const session = useSessionStore();

    return (
        <TabPage
            eyebrow="Profile and security"
            title="Settings"
            action={
                <IconButton
                    raised
                    icon={Bell}
                    label="Notifications"
                    onPress={() => navigate("Events")}
                />
            }
        >
            <StaleBanner query={profile} />
            <DisputeNotice />
            <Columns
                left={
                    <>
                        <Section quiet title="Account">
                            <SettingsRow
                                icon={User}
                                title="Profile"
                                subtitle="Address, e-mail and mobile"
                                onPress={() => navigate("Profile")}
                            />
                            <SettingsRow
                                icon={Landmark}
                                title="Banks"
                                subtitle="Add, verify or remove"
                                onPress={() => navigate("Banks")}
                            />
                            <SettingsRow
                                icon={MessageSquare}
                                title="Alerts"
                                subtitle="Texts about your activity"
                                onPress={() => navigate("Alerts")}
                            />
                        </Section>
                        <Section quiet title="Security">
                            <SettingsRow
                                icon={KeyRound}
                                title="Change password"
                                onPress={() => navigate("ChangePassword")}
                            />
                            <SettingsRow
                                icon={MonitorSmartphone}
                                title="Devices"
                                subtitle="Where you have signed in"
                                onPress={() => navigate("Devices")}
                            />
                            <BiometricSwitch />
                            <SettingsRow
                                icon={Timer}
                                title="Automatic sign-out"
                                subtitle={TIMEOUT}
                            />
                            <SettingsRow
                                icon={LogOut}
                                tone="loss"
                                title="Sign out"
                                onPress={() => session.end("signedOut")}
                            />
                        </Section>
                    </>
                }
                right={
                    <>
                        <AppearanceSection />
                        <SupportSection />
                    </>
                }
            />
        </TabPage>
    );
}
