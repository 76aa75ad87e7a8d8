import type { ReactElement } from "react";
import type { ChartRange } from "../../../contract/performance";
import Chips from "../choices/Chips";
import type { Option } from "../choices/option";

const RANGES: Option<ChartRange>[] = [
    { value: "1m", label: "1M" },
    { value: "ytd", label: "YTD" },
    { value: "1y", label: "1Y" },
    { value: "5y", label: "5Y" },
    { value: "all", label: "All" },
];

interface RangeChipsProps {
    value: ChartRange;
    onChange: (range: ChartRange) => void;
}

export default function RangeChips({ value, onChange }: RangeChipsProps): ReactElement {
    return <Chips label="Range" options={RANGES} value={value} onChange={onChange} />;
}
