import Smartphone from "lucide-react-native/icons/smartphone";
import { type ReactElement, useState } from "react";
import type { Profile } from "../../../contract/profile";
import { formatPhone } from "../../../rules/contact";
import Notice from "../../components/feedback/Notice";
import SettingsRow from "../../components/rows/SettingsRow";
import MobileSheet, { type MobileStep } from "./MobileSheet";

interface MobileNumberProps {
    profile: Profile;
}

/** The number on file, with the ways to change it and to verify it. */
export default function MobileNumber({
    profile: { mobile, mobileVerified },
}: MobileNumberProps): ReactElement {
    const [step, setStep] = useState<MobileStep>();
    const standing = mobileVerified ? "verified" : "not verified";

    return (
        <>
            <SettingsRow
                icon={Smartphone}
                title="Mobile number"
                subtitle={mobile ? `${formatPhone(mobile)} · ${standing}` : "None on file"}
                onPress={() => setStep("changeMobile")}
            />
            {mobile !== null && !mobileVerified && (
                <Notice
                    tone="amber"
                    action={{ label: "Verify it now", onPress: () => setStep("verifyMobile") }}
                >
                    Until you verify this number, codes and alerts go to your old one.
                </Notice>
            )}
            <MobileSheet step={step} onStep={setStep} />
        </>
    );
}
