import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import type { Plan } from "../../../contract/plans";
import { formatRoundDollars } from "../../../rules/format";
import { PLAN_NAMES } from "../../../rules/plans";
import { useWrite } from "../../api/useWrite";
import IconButton from "../../components/buttons/IconButton";
import ConfirmDialog from "../../components/overlays/ConfirmDialog";
import { useToast } from "../../components/overlays/toastContext";
import { useAppNavigation } from "../../navigation/useAppNavigation";

interface DeletePlanButtonProps {
    plan: Plan;
}

export default function DeletePlanButton({ plan }: DeletePlanButtonProps): ReactElement {
    const navigation = useAppNavigation();
    const showToast = useToast();
    const [isAsking, setIsAsking] = useState(false);
    const deletion = useWrite((api) => api.deletePlan(plan.id), { onSuccess: leave });

    function leave(): void {
        setIsAsking(false);
        showToast("Plan deleted");
        navigation.goBack();
    }

    function ask(): void {
        deletion.reset();
        setIsAsking(true);
    }

    return (
        <>
            <IconButton icon={Trash} label="Delete plan" onPress={ask} />
            <ConfirmDialog
                visible={isAsking}
                title="Delete this plan?"
                message={`Your ${formatRoundDollars(plan.amount)} ${PLAN_NAMES[plan.kind]} for ${plan.fundName} will make no more runs. An order it has already placed goes ahead unless you cancel it.`}
                confirmLabel="Delete"
                cancelLabel="Keep it"
                destructive
                busy={deletion.isBusy}
                error={deletion.message}
                onConfirm={deletion.run}
                onClose={() => setIsAsking(false)}
            />
        </>
    );
}
