import { type ReactElement, useState } from "react";
import { useFunds, useMarket } from "../../api/queries";
import ChipRow from "../../components/choices/ChipRow";
import type { Option } from "../../components/choices/option";
import PickerChip from "../../components/choices/PickerChip";
import SearchField from "../../components/fields/SearchField";
import Stack from "../../components/layout/Stack";
import { useRoom } from "../../styles/layout";
import { localDay } from "../../utils/instants";
import DateRangeSheet from "./DateRangeSheet";
import {
    type DayRange,
    daysOfPeriod,
    KIND_OPTIONS,
    type Period,
    PERIOD_OPTIONS,
    rangeWords,
} from "./historyFilters";
import type { HistoryFiltering } from "./useHistoryFilter";

const LONGEST_SEARCH = 100;
const ROOM_FOR_SEARCH_HINT = 360;

// A menu reports only a change, so choosing other dates is an entry apart from the chosen ones.
const CHOOSE_DATES = { value: "choose", label: "Choose dates…" } as const;

interface HistoryControlsProps {
    filtering: HistoryFiltering;
}

export default function HistoryControls({ filtering }: HistoryControlsProps): ReactElement {
    const { search, setSearch, choices, choose } = filtering;
    const isNarrow = useRoom() < ROOM_FOR_SEARCH_HINT;
    const today = useMarket().data?.today;
    const funds = useFunds().data ?? [];
    const [isChoosingDates, setIsChoosingDates] = useState(false);
    const periods: Option<Period | "choose">[] = [...PERIOD_OPTIONS];
    if (choices.period === "custom") periods.push({ value: "custom", label: rangeWords(choices) });

    function choosePeriod(period: Period | "choose"): void {
        if (period === "choose") setIsChoosingDates(true);
        else choose({ period, ...daysOfPeriod(period, today ?? localDay(Date.now())) });
    }

    function chooseDates(range: DayRange): void {
        setIsChoosingDates(false);
        choose({ period: "custom", ...range });
    }

    return (
        <Stack>
            <SearchField
                label={isNarrow ? "Search" : "Search by fund, amount or order"}
                maxLength={LONGEST_SEARCH}
                value={search}
                onChange={setSearch}
            />
            <ChipRow>
                <PickerChip
                    label="Dates"
                    options={[...periods, CHOOSE_DATES]}
                    value={choices.period}
                    onChange={choosePeriod}
                />
                <PickerChip
                    label="Type"
                    options={KIND_OPTIONS}
                    value={choices.type}
                    onChange={(type) => choose({ type })}
                />
                <PickerChip
                    label="Fund"
                    options={[
                        { value: "all", label: "All funds" },
                        ...funds.map(({ id, name }) => ({ value: id, label: name })),
                    ]}
                    value={choices.fundId}
                    onChange={(fundId) => choose({ fundId })}
                />
            </ChipRow>
            {isChoosingDates && (
                <DateRangeSheet
                    range={choices}
                    onChoose={chooseDates}
                    onClose={() => setIsChoosingDates(false)}
                />
            )}
        </Stack>
    );
}
