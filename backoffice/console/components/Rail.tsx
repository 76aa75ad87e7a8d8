// The sections: a side rail on a desktop, and a sheet behind a button on a phone.

import {
    Bell,
    CalendarClock,
    ChartLine,
    IdCard,
    Landmark,
    type LucideIcon,
    MailWarning,
    Menu,
    Scale,
    ShieldCheck,
    Sprout,
    Stamp,
    Umbrella,
    Users,
} from "lucide-react";
import { type ReactElement } from "react";
import { hasRole, type StaffRole } from "../../../server/staff/roles";
import { type Workload } from "../../../server/staff/workload";
import { useVisit } from "../http/visit";
import Brand from "./Brand";

interface Section {
    path: string;
    label: string;
    Icon: LucideIcon;
    waiting?: keyof Workload;
    role?: StaffRole;
}

const SECTIONS: Section[] = [
    { path: "/close", label: "Daily close", Icon: Bell },
    { path: "/holds", label: "Held orders", Icon: ShieldCheck, waiting: "holds" },
    { path: "/approvals", label: "Approvals", Icon: Stamp, waiting: "approvals" },
    { path: "/funds", label: "Funds and NAVs", Icon: ChartLine },
    { path: "/distributions", label: "Distributions", Icon: Sprout },
    { path: "/bank-files", label: "Bank files", Icon: Landmark, waiting: "bankItems" },
    { path: "/shareholders", label: "Shareholders", Icon: Users, waiting: "disputes" },
    { path: "/messages", label: "Unsent messages", Icon: MailWarning, waiting: "unsent" },
    { path: "/calendar", label: "Calendar", Icon: CalendarClock },
    { path: "/ira-limits", label: "IRA limits", Icon: Umbrella },
    { path: "/staff", label: "Staff", Icon: IdCard, role: "administrator" },
    { path: "/audit", label: "Audit trail", Icon: Scale },
];

export default function Rail(): ReactElement {
    const { path: currentPath, staff, workload } = useVisit();
    const sections = SECTIONS.filter(({ role = "viewer" }) => staff && hasRole(staff, role));

    return (
        <header className="rail">
            <a className="skip" href="#content">
                Skip to the page
            </a>
            <Brand />
            <button className="round menu-button" popoverTarget="sections" aria-label="Menu">
                <Menu />
            </button>
            <nav id="sections" popover="auto" aria-label="Sections">
                {sections.map(({ path, label, Icon, waiting }) => {
                    const count = waiting && workload ? workload[waiting] : 0;
                    return (
                        <a
                            key={path}
                            href={path}
                            aria-current={currentPath.startsWith(path) ? "page" : undefined}
                        >
                            <Icon />
                            {label}
                            {count > 0 && (
                                <span className="count">
                                    {count > 99 ? "99+" : count}
                                    <span className="unseen"> waiting</span>
                                </span>
                            )}
                        </a>
                    );
                })}
            </nav>
        </header>
    );
}
