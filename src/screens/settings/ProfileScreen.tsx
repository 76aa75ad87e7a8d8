import Landmark from "lucide-react-native/icons/landmark";
import type { ReactElement } from "react";
import { formatDay, masked } from "../../../rules/format";
import { allOf } from "../../api/allOf";
import { useBankLinks, useProfile } from "../../api/queries";
import { useRefreshAll } from "../../api/useRefreshAll";
import ReceiptPanel from "../../components/cards/ReceiptPanel";
import InnerPage from "../../components/layout/InnerPage";
import Section from "../../components/layout/Section";
import SettingsRow from "../../components/rows/SettingsRow";
import QueryState from "../../components/status/QueryState";
import StaleBanner from "../../components/status/StaleBanner";
import type { ScreenProps } from "../../navigation/routes";
import { bankAccountLine, bankStatus } from "./bankWords";
import ContactDetails from "./ContactDetails";

export default function ProfileScreen({ navigation }: ScreenProps<"Profile">): ReactElement {
    const query = allOf({ profile: useProfile(), banks: useBankLinks() });
    const refresh = useRefreshAll();
    const openBanks = (): void => navigation.navigate("Banks");

    return (
        <InnerPage title="Profile" subtitle="Each change needs a code" onRefresh={refresh}>
            <StaleBanner query={query} />
            <QueryState query={query}>
                {({ profile, banks }) => (
                    <>
                        <ReceiptPanel
                            onPage
                            lines={[
                                { label: "Name", value: profile.name },
                                { label: "User ID", value: profile.loginId },
                                { label: "Date of birth", value: formatDay(profile.birthDate) },
                                { label: "Tax ID", value: masked(profile.taxIdLast4) },
                            ]}
                        />
                        <ContactDetails profile={profile} />
                        <Section quiet title="Banks">
                            {banks.map((bank) => (
                                <SettingsRow
                                    key={bank.id}
                                    icon={Landmark}
                                    title={bank.bankName}
                                    subtitle={`${bankAccountLine(bank)} · ${bankStatus(bank).label.toLowerCase()}`}
                                    onPress={openBanks}
                                />
                            ))}
                            {banks.length === 0 && (
                                <SettingsRow
                                    icon={Landmark}
                                    title="No bank yet"
                                    subtitle="Link one to buy and sell"
                                    onPress={openBanks}
                                />
                            )}
                        </Section>
                    </>
                )}
            </QueryState>
        </InnerPage>
    );
}
