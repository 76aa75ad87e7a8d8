import Constants from "expo-constants";
import Building from "lucide-react-native/icons/building";
import Info from "lucide-react-native/icons/info";
import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { useCompany } from "../../api/queries";
import Section from "../../components/layout/Section";
import SettingsRow from "../../components/rows/SettingsRow";
import QueryState from "../../components/status/QueryState";
import { dial } from "../../device/dial";

export default function SupportSection(): ReactElement {
    const company = useCompany();

    return (
        <Section quiet title="Support">
            <QueryState query={company}>
                {({ name, address, supportPhone }) => (
                    <>
                        <SettingsRow
                            icon={Phone}
                            title="Call us"
                            subtitle={supportPhone}
                            onPress={() => dial(supportPhone)}
                        />
                        <SettingsRow icon={Building} title={name} subtitle={address} />
                    </>
                )}
            </QueryState>
            <SettingsRow
                icon={Info}
                title="Fourbell"
                subtitle={`Version ${Constants.expoConfig?.version}`}
            />
        </Section>
    );
}
