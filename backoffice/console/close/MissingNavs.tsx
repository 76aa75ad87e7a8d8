import { type ReactElement } from "react";
import { formatCount, formatShortDay } from "../../../rules/format";
import { type MissingNav } from "../../../server/close/closeStatus";
import { describeMissingNav } from "../../wording";
import Banner from "../components/Banner";

const MOST_LISTED = 6;

interface MissingNavsProps {
    missing: MissingNav[];
}

export default function MissingNavs({ missing }: MissingNavsProps): ReactElement | null {
    if (missing.length === 0) return null;
    const lines = missing
        .slice(0, MOST_LISTED)
        .map((nav) => describeMissingNav(nav, formatShortDay(nav.day)));
    const unlisted = missing.length - lines.length;
    if (unlisted > 0)
        lines.push(`${formatCount(unlisted, "more NAV is", "more NAVs are")} missing.`);
    return <Banner tone="amber">{lines.join("\n")}</Banner>;
}
