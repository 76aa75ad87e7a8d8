import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import User from "lucide-react-native/icons/user";
import type { ReactElement } from "react";
import { type BeneficiaryType, percentTotal } from "../../../rules/beneficiaries";
import { formatDay, unbroken } from "../../../rules/format";
import Button from "../../components/buttons/Button";
import Section from "../../components/layout/Section";
import CardRow from "../../components/rows/CardRow";
import AppText from "../../components/text/AppText";
import { useTheme } from "../../theme/themeContext";
import { type Person, TYPE_WORDS } from "./beneficiaryDraft";
import PercentTotal from "./PercentTotal";

interface BeneficiaryGroupProps {
    type: BeneficiaryType;
    people: readonly Person[];
    /** Undefined when the account can take no more. */
    onAdd: (() => void) | undefined;
    onEdit: (person: Person) => void;
    onSplitEvenly: () => void;
}

export default function BeneficiaryGroup({
    type,
    people,
    onAdd,
    onEdit,
    onSplitEvenly,
}: BeneficiaryGroupProps): ReactElement {
    const { colors } = useTheme();
    const { name, meaning } = TYPE_WORDS[type];
    const group = people.filter((person) => person.type === type);

    return (
        <Section
            title={name}
            action={
                group.length > 1 && (
                    <Button
                        kind="link"
                        label="Split evenly"
                        aria-label={`Split evenly among ${type} beneficiaries`}
                        onPress={onSplitEvenly}
                    />
                )
            }
        >
            <AppText color="muted">{meaning}</AppText>
            {group.map((person, index) => (
                <CardRow
                    key={index}
                    icon={User}
                    title={person.fullName}
                    subtitle={`${person.relationship} · born ${unbroken(formatDay(person.birthDate))}`}
                    amount={`${person.percent}%`}
                    trailing={<Pencil size={16} color={colors.muted} />}
                    onPress={() => onEdit(person)}
                />
            ))}
            {group.length > 0 && <PercentTotal type={type} total={percentTotal(people, type)} />}
            {onAdd && (
                <Button
                    kind="outline"
                    compact
                    icon={Plus}
                    label={`Add a ${type} beneficiary`}
                    onPress={onAdd}
                />
            )}
        </Section>
    );
}
