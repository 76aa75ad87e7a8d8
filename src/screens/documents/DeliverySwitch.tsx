import type { LucideIcon } from "lucide-react-native";
import { type ReactElement, useState } from "react";
import type { ConsentText } from "../../../rules/consents";
import { useWrite } from "../../api/useWrite";
import { useToast } from "../../components/overlays/toastContext";
import SwitchRow from "../../components/rows/SwitchRow";
import WriteError from "../../components/status/WriteError";
import DisclosureSheet from "./DisclosureSheet";

interface DeliverySwitchProps {
    icon: LucideIcon;
    title: string;
    preference: "edeliveryStatements" | "edeliveryTax";
    isOn: boolean;
    terms: ConsentText;
}

/** Turns off at a touch, but on only once its disclosure is agreed to. */
export default function DeliverySwitch({
    icon,
    title,
    preference,
    isOn,
    terms,
}: DeliverySwitchProps): ReactElement {
    const showToast = useToast();
    const [isDisclosing, setIsDisclosing] = useState(false);
    const change = useWrite(
        (api, turnOn: boolean) => api.changePreferences({ [preference]: turnOn }),
        {
            onSuccess: (saved) => {
                setIsDisclosing(false);
                showToast(`${title} is ${saved[preference] ? "on" : "off"}`);
            },
        },
    );
    const value = change.input ?? isOn;

    function handleSwitch(turnOn: boolean): void {
        change.reset();
        if (turnOn) setIsDisclosing(true);
        else change.run(false);
    }

    return (
        <>
            <SwitchRow
                icon={icon}
                title={title}
                subtitle={value ? "On: we e-mail you, no paper" : "Off: paper by mail"}
                value={value}
                onChange={handleSwitch}
            />
            {isDisclosing ? (
                <DisclosureSheet
                    terms={terms}
                    write={change}
                    onAgree={() => change.run(true)}
                    onClose={() => setIsDisclosing(false)}
                />
            ) : (
                <WriteError write={change} />
            )}
        </>
    );
}
