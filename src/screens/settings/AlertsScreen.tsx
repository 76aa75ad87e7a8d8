import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Mail from "lucide-react-native/icons/mail";
import UserPen from "lucide-react-native/icons/user-pen";
import Wrench from "lucide-react-native/icons/wrench";
import type { ReactElement } from "react";
import { allOf } from "../../api/allOf";
import { usePreferences, useProfile } from "../../api/queries";
import Notice from "../../components/feedback/Notice";
import InnerPage from "../../components/layout/InnerPage";
import Section from "../../components/layout/Section";
import QueryState from "../../components/status/QueryState";
import StaleBanner from "../../components/status/StaleBanner";
import AlertSwitch from "./AlertSwitch";
import MobileNumber from "./MobileNumber";

const ALERTS = [
    {
        preference: "smsTransactions",
        icon: ArrowLeftRight,
        title: "Transactions",
        subtitle: "Buys, sells and exchanges",
    },
    {
        preference: "smsMaintenance",
        icon: Wrench,
        title: "Account maintenance",
        subtitle: "Accounts, plans and beneficiaries",
    },
    {
        preference: "smsProfile",
        icon: UserPen,
        title: "Profile changes",
        subtitle: "Contact, banks and password",
    },
] as const;

export default function AlertsScreen(): ReactElement {
    const query = allOf({ profile: useProfile(), preferences: usePreferences() });

    return (
        <InnerPage title="Alerts" subtitle="Texts about your activity">
            <StaleBanner query={query} />
            <QueryState query={query}>
                {({ profile, preferences }) => (
                    <>
                        <Section quiet title="Your phone">
                            <MobileNumber profile={profile} />
                        </Section>
                        <Section quiet title="Text me about">
                            {ALERTS.map((alert) => (
                                <AlertSwitch
                                    key={alert.preference}
                                    {...alert}
                                    value={preferences[alert.preference]}
                                    canTurnOn={profile.mobileVerified}
                                />
                            ))}
                        </Section>
                        <Notice icon={Mail} title="We always e-mail you">
                            about a new device, a lockout, a held order, and any change of password,
                            contact details, bank or beneficiary.
                        </Notice>
                    </>
                )}
            </QueryState>
        </InnerPage>
    );
}
