import { type LucideIcon, Umbrella, User, Users } from "lucide-react";
import { type ReactElement } from "react";
import { type Account } from "../../../contract/accounts";
import { formatDollars, formatNav, formatShares } from "../../../rules/format";
import { type Registration, REGISTRATION_NAMES } from "../../../rules/terms";
import { capitalised } from "../../wording";
import Card from "../components/Card";
import Row from "../components/Row";
import Table from "../components/Table";

const ICONS: Record<Registration, LucideIcon> = { individual: User, joint: Users, ira: Umbrella };

interface AccountCardProps {
    account: Account;
}

export default function AccountCard({ account }: AccountCardProps): ReactElement {
    const { registration, accountNo, coOwnerName, status } = account;
    const notes = [
        accountNo,
        coOwnerName && `With ${coOwnerName}`,
        status !== "active" && capitalised(status),
    ];
    return (
        <Card>
            <Row
                icon={ICONS[registration]}
                title={REGISTRATION_NAMES[registration]}
                note={notes.filter(Boolean).join(" · ")}
                end={formatDollars(account.value)}
            />
            <Table
                items={account.positions}
                columns={[
                    { title: "Fund", kind: "prose", cell: (position) => position.fundName },
                    {
                        title: "Shares",
                        kind: "figure",
                        cell: (position) => formatShares(position.shares),
                    },
                    { title: "NAV", kind: "figure", cell: (position) => formatNav(position.nav) },
                    {
                        title: "Cost basis",
                        kind: "figure",
                        cell: (position) => formatDollars(position.costBasis),
                    },
                    {
                        title: "Value",
                        kind: "total",
                        cell: (position) => formatDollars(position.value),
                    },
                ]}
            />
        </Card>
    );
}
