import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import { type ReactElement, useState } from "react";
import { BENEFICIARY_TYPES, type BeneficiaryType } from "../../../rules/beneficiaries";
import { LIMITS } from "../../../rules/limits";
import EmptyCard from "../../components/cards/EmptyCard";
import Notice from "../../components/feedback/Notice";
import { newPersonValues, type Person, type PersonValues, withEvenSplit } from "./beneficiaryDraft";
import BeneficiaryGroup from "./BeneficiaryGroup";
import BeneficiarySheet from "./BeneficiarySheet";

interface OpenForm {
    /** The person's place in the list; one past the end for someone new. */
    index: number;
    values: PersonValues;
}

interface BeneficiaryEditorProps {
    people: readonly Person[];
    onChange: (people: Person[]) => void;
}

export default function BeneficiaryEditor({
    people,
    onChange,
}: BeneficiaryEditorProps): ReactElement {
    const [openForm, setOpenForm] = useState<OpenForm>();
    const others = people.filter((_, index) => index !== openForm?.index);
    const isFull = people.length >= LIMITS.beneficiariesPerAccount;

    function add(type: BeneficiaryType): void {
        setOpenForm({ index: people.length, values: newPersonValues(people, type) });
    }

    function edit(person: Person): void {
        setOpenForm({
            index: people.indexOf(person),
            values: { ...person, percent: String(person.percent) },
        });
    }

    function closeWith(changed: Person[]): void {
        setOpenForm(undefined);
        onChange(changed);
    }

    return (
        <>
            {people.length === 0 ? (
                <EmptyCard
                    icon={HeartHandshake}
                    title="No beneficiaries"
                    message="Name who inherits this account. Otherwise it usually goes to your estate."
                    action={{ label: "Add a primary beneficiary", onPress: () => add("primary") }}
                />
            ) : (
                BENEFICIARY_TYPES.map((type) => (
                    <BeneficiaryGroup
                        key={type}
                        type={type}
                        people={people}
                        onAdd={isFull ? undefined : () => add(type)}
                        onEdit={edit}
                        onSplitEvenly={() => onChange(withEvenSplit(people, type))}
                    />
                ))
            )}
            {isFull && (
                <Notice>
                    An account can have at most {LIMITS.beneficiariesPerAccount} beneficiaries.
                </Notice>
            )}
            {openForm && (
                <BeneficiarySheet
                    values={openForm.values}
                    others={others}
                    onDone={(person) =>
                        closeWith([
                            ...others.slice(0, openForm.index),
                            person,
                            ...others.slice(openForm.index),
                        ])
                    }
                    onRemove={others.length < people.length ? () => closeWith(others) : undefined}
                    onClose={() => setOpenForm(undefined)}
                />
            )}
        </>
    );
}
