import { Landmark, MonitorSmartphone } from "lucide-react";
import { type ReactElement, type ReactNode } from "react";
import { formatPhone } from "../../../rules/contact";
import { formatDay, masked } from "../../../rules/format";
import { formatEastern } from "../../../server/clock";
import Button from "../components/Button";
import Card from "../components/Card";
import Facts from "../components/Facts";
import Row from "../components/Row";
import { type Owner } from "./owner";

const DEVICES_SHOWN = 5;

interface ProfileCardsProps {
    owner: Owner;
    /** Names them and links to their page, for use on any other. */
    isLinked?: boolean;
    /** Goes between the profile and the banks. */
    children?: ReactNode;
}

export default function ProfileCards({
    owner,
    isLinked,
    children,
}: ProfileCardsProps): ReactElement {
    const { line1, line2, city, state, zip } = owner.address;
    return (
        <>
            <Card
                title={isLinked ? owner.name : "Profile"}
                corner={
                    isLinked && (
                        <Button look="link" href={`/shareholders/${owner.id}`}>
                            Open
                        </Button>
                    )
                }
            >
                <Facts
                    facts={{
                        "User ID": owner.loginId || "Not set up",
                        Born: formatDay(owner.birthDate),
                        "Tax ID": masked(owner.taxIdLast4),
                        "E-mail": owner.email,
                        Mobile:
                            owner.mobile &&
                            `${formatPhone(owner.mobile)}${owner.mobileVerified ? "" : "\nnot verified"}`,
                        Address: [line1, line2, `${city}, ${state} ${zip}`]
                            .filter(Boolean)
                            .join("\n"),
                    }}
                />
            </Card>
            {children}
            <Card title="Banks and devices">
                {owner.banks.length + owner.devices.length === 0 && (
                    <p className="muted">None yet.</p>
                )}
                {owner.banks.map(({ id, bankName, last4, verified }) => (
                    <Row
                        key={id}
                        icon={Landmark}
                        tone={verified ? "plain" : "amber"}
                        title={bankName}
                        note={`${masked(last4)} · ${verified ? "Verified" : "Not verified"}`}
                    />
                ))}
                {owner.devices.slice(0, DEVICES_SHOWN).map(({ id, label, lastSeen }) => (
                    <Row
                        key={id}
                        icon={MonitorSmartphone}
                        title={label}
                        note={`Seen ${formatEastern(new Date(lastSeen))}`}
                    />
                ))}
            </Card>
        </>
    );
}
