import { type ReactElement } from "react";
import { type StaffListing } from "../../../server/staff/members";
import Pill from "../components/Pill";

const TONES = { active: "gain", invited: "indigo", off: "plain" } as const;

interface StandingProps {
    member: StaffListing;
}

export default function Standing({ member: { standing } }: StandingProps): ReactElement {
    return <Pill tone={TONES[standing]}>{standing}</Pill>;
}
