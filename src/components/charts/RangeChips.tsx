import type { ReactElement } from "react";
import Chips from "../choices/Chips";

const RANGES = [
    { value: "1m", label: "1M" },
    { value: "ytd", label: "YTD" },
    { value: "1y", label: "1Y" },
    { value: "5y", label: "5Y" },
    { value: "all", label: "All" },
] as const;

type Range = (typeof RANGES)[number]["value"];

interface RangeChipsProps {
    value: Range;
    onChange: (range: Range) => void;
}

export default function RangeChips({ value, onChange }: RangeChipsProps): ReactElement {
    return <Chips label="Range" options={RANGES} value={value} onChange={onChange} />;
}
