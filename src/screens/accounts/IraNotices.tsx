import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import type { ReactElement } from "react";
import { useBeneficiaries, useIraStanding } from "../../api/queries";
import Notice from "../../components/feedback/Notice";
import RequiredDistributionNotice from "../../components/ira/RequiredDistributionNotice";
import { useAppNavigation } from "../../navigation/useAppNavigation";

interface IraNoticesProps {
    accountId: string;
}

/** What an IRA asks of its owner: to name an heir, and to take the required distribution. */
export default function IraNotices({ accountId }: IraNoticesProps): ReactElement {
    const navigation = useAppNavigation();
    const standing = useIraStanding().data;
    const beneficiaries = useBeneficiaries(accountId).data;

    return (
        <>
            {beneficiaries?.length === 0 && (
                <Notice
                    tone="amber"
                    icon={HeartHandshake}
                    title="This IRA has no beneficiary."
                    action={{
                        label: "Name a beneficiary",
                        onPress: () => navigation.navigate("Beneficiaries", { accountId }),
                    }}
                >
                    Say who inherits it, or it may go to your estate.
                </Notice>
            )}
            <RequiredDistributionNotice standing={standing} />
        </>
    );
}
