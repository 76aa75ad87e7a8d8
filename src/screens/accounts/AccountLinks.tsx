import CalendarSync from "lucide-react-native/icons/calendar-sync";
import FileText from "lucide-react-native/icons/file-text";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import ListChecks from "lucide-react-native/icons/list-checks";
import Scale from "lucide-react-native/icons/scale";
import type { ReactElement } from "react";
import type { Account } from "../../../contract/accounts";
import Section from "../../components/layout/Section";
import SettingsRow from "../../components/rows/SettingsRow";
import { useAppNavigation, useOpenTab } from "../../navigation/useAppNavigation";

interface AccountLinksProps {
    account: Account;
}

export default function AccountLinks({ account }: AccountLinksProps): ReactElement {
    const navigation = useAppNavigation();
    const openTab = useOpenTab();
    const scope = { accountId: account.id };

    return (
        <Section title="Manage">
            {account.status !== "closed" && (
                <>
                    <SettingsRow
                        icon={CalendarSync}
                        title="Plans"
                        subtitle="Invest or withdraw on a schedule"
                        onPress={() => openTab("Plans", scope)}
                    />
                    <SettingsRow
                        icon={HeartHandshake}
                        title="Beneficiaries"
                        subtitle="Who inherits this account"
                        onPress={() => navigation.navigate("Beneficiaries", scope)}
                    />
                </>
            )}
            {account.registration !== "ira" && (
                <SettingsRow
                    icon={Scale}
                    title="Realized gains"
                    subtitle="Gains and losses on sales, by year"
                    onPress={() => navigation.navigate("Gains", scope)}
                />
            )}
            <SettingsRow
                icon={ListChecks}
                title="Orders"
                subtitle="Open, settled and cancelled"
                onPress={() => navigation.navigate("Orders", scope)}
            />
            <SettingsRow
                icon={FileText}
                title="Documents"
                subtitle="Statements and tax forms"
                onPress={() => openTab("Documents", scope)}
            />
        </Section>
    );
}
