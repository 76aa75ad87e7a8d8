import { KeyRound, type LucideIcon, Receipt, Settings, UserPen } from "lucide-react";
import { type ReactElement } from "react";
import { type AuditCategory } from "../../../rules/terms";
import { formatEastern } from "../../../server/clock";
import Button from "../components/Button";
import Card from "../components/Card";
import Row from "../components/Row";
import { type Owner } from "./owner";

const ICONS: Record<AuditCategory, LucideIcon> = {
    security: KeyRound,
    profile: UserPen,
    maintenance: Settings,
    transaction: Receipt,
};

interface ActivityCardProps {
    owner: Owner;
}

export default function ActivityCard({ owner }: ActivityCardProps): ReactElement {
    return (
        <Card
            title="Sign-ins and changes"
            note="In the words that the shareholder sees."
            corner={
                <Button look="link" href={`/audit?trail=shareholders&userId=${owner.id}`}>
                    See all
                </Button>
            }
        >
            {owner.activity.length === 0 && <p className="muted">Nothing recent.</p>}
            {owner.activity.map(({ id, category, detail, createdAt }) => (
                <Row
                    key={id}
                    icon={ICONS[category]}
                    tone={category === "profile" ? "amber" : "plain"}
                    title={<span className="sentence">{detail}</span>}
                    note={formatEastern(new Date(createdAt))}
                />
            ))}
        </Card>
    );
}
