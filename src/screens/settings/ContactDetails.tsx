import Mail from "lucide-react-native/icons/mail";
import MapPin from "lucide-react-native/icons/map-pin";
import { type ReactElement, useState } from "react";
import type { Profile } from "../../../contract/profile";
import Section from "../../components/layout/Section";
import SettingsRow from "../../components/rows/SettingsRow";
import AddressSheet from "./AddressSheet";
import EmailSheet from "./EmailSheet";
import MobileNumber from "./MobileNumber";

function addressLines({ line1, line2, city, state, zip }: Profile["address"]): string {
    return `${line2 ? `${line1}, ${line2}` : line1}\n${city}, ${state} ${zip}`;
}

interface ContactDetailsProps {
    profile: Profile;
}

export default function ContactDetails({ profile }: ContactDetailsProps): ReactElement {
    const [sheet, setSheet] = useState<"address" | "email">();
    const close = (): void => setSheet(undefined);

    return (
        <Section quiet title="Contact details">
            <SettingsRow
                icon={MapPin}
                title="Mailing address"
                subtitle={addressLines(profile.address)}
                onPress={() => setSheet("address")}
            />
            <SettingsRow
                icon={Mail}
                title="E-mail address"
                subtitle={profile.email}
                onPress={() => setSheet("email")}
            />
            <MobileNumber profile={profile} />
            <AddressSheet visible={sheet === "address"} address={profile.address} onClose={close} />
            <EmailSheet visible={sheet === "email"} onClose={close} />
        </Section>
    );
}
