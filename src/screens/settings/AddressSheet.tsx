import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import type { Profile } from "../../../contract/profile";
import { checkCity, checkState, checkStreet, checkUnit, checkZip } from "../../../rules/contact";
import { enterMovesTo, enterSubmits } from "../../components/fields/enterKey";
import TextField from "../../components/fields/TextField";
import { useField } from "../../components/fields/useField";
import EvenRow from "../../components/layout/EvenRow";
import { useToast } from "../../components/overlays/toastContext";
import ChangeSheet from "./ChangeSheet";
import SaleReviewNotice from "./SaleReviewNotice";
import { useSensitiveChange } from "./useSensitiveChange";

interface AddressSheetProps {
    visible: boolean;
    address: Profile["address"];
    onClose: () => void;
}

export default function AddressSheet({
    visible,
    address,
    onClose,
}: AddressSheetProps): ReactElement {
    const toast = useToast();
    const values = { address: { ...address, line2: address.line2 ?? "" } };
    const form = useForm({ values });
    const line1 = useField(form.control, "address.line1", checkStreet);
    const line2 = useField(form.control, "address.line2", checkUnit);
    const city = useField(form.control, "address.city", checkCity);
    const state = useField(form.control, "address.state", checkState);
    const zip = useField(form.control, "address.zip", checkZip);
    const change = useSensitiveChange(
        (api, proof, typed: typeof values) => api.changeProfile({ ...typed, ...proof }),
        {
            form,
            onDone: () => {
                toast("Address changed.");
                onClose();
            },
        },
    );
    const submit = form.handleSubmit(change.askForCode);

    return (
        <ChangeSheet
            visible={visible}
            title="Change address"
            confirmLabel="Save address"
            change={change}
            onSubmit={submit}
            onClose={onClose}
        >
            <TextField
                label="Street address"
                icon={MapPin}
                autoComplete="address-line1"
                autoCapitalize="words"
                {...line1}
                {...enterMovesTo(form, "address.line2")}
            />
            <TextField
                label="Apartment or unit (optional)"
                autoComplete="address-line2"
                {...line2}
                {...enterMovesTo(form, "address.city")}
            />
            <TextField
                label="City"
                textContentType="addressCity"
                autoCapitalize="words"
                {...city}
                {...enterMovesTo(form, "address.state")}
            />
            <EvenRow leastWidth={120}>
                <TextField
                    label="State"
                    textContentType="addressState"
                    autoCapitalize="characters"
                    autoCorrect={false}
                    {...state}
                    {...enterMovesTo(form, "address.zip")}
                />
                <TextField
                    label="ZIP code"
                    inputMode="numeric"
                    autoComplete="postal-code"
                    {...zip}
                    {...enterSubmits(submit)}
                />
            </EvenRow>
            <SaleReviewNotice />
        </ChangeSheet>
    );
}
