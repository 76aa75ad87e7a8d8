import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import type { Preferences } from "../../../contract/alerts";
import { useWrite } from "../../api/useWrite";
import SwitchRow from "../../components/rows/SwitchRow";
import WriteError from "../../components/status/WriteError";

interface AlertSwitchProps {
    preference: keyof Preferences;
    icon: LucideIcon;
    title: string;
    subtitle: string;
    value: boolean;
    canTurnOn: boolean;
}

export default function AlertSwitch({
    preference,
    value,
    canTurnOn,
    ...row
}: AlertSwitchProps): ReactElement {
    const save = useWrite((api, isOn: boolean) => api.changePreferences({ [preference]: isOn }));

    return (
        <>
            <SwitchRow
                {...row}
                value={save.input ?? value}
                disabled={!value && !canTurnOn}
                onChange={save.run}
            />
            <WriteError write={save} />
        </>
    );
}
