import ShieldAlert from "lucide-react-native/icons/shield-alert";
import type { ReactElement } from "react";
import { useCompany, useProfile } from "../../api/queries";
import Notice from "../../components/feedback/Notice";
import { useAppNavigation } from "../../navigation/useAppNavigation";

/** Stays from a "This wasn't me" until staff clear it. */
export default function DisputeNotice(): ReactElement | null {
    const navigation = useAppNavigation();
    const isDisputed = useProfile().data?.disputed;
    const phone = useCompany().data?.supportPhone;

    if (!isDisputed) return null;
    return (
        <Notice
            tone="amber"
            icon={ShieldAlert}
            title="Sales are on hold while we look into your report."
            action={{
                label: "Choose a new password",
                onPress: () => navigation.navigate("ChangePassword"),
            }}
        >
            Change your password if you haven’t yet, then call us{phone && ` at ${phone}`}.
        </Notice>
    );
}
