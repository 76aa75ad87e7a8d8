import { useEffect, useState } from "react";
import type { HistoryFilter } from "../../../contract/history";
import { type HistoryChoices, NO_FILTERS, toHistoryFilter } from "./historyFilters";

const TYPING_PAUSE_MS = 250;

export interface HistoryFiltering {
    search: string;
    setSearch: (text: string) => void;
    choices: HistoryChoices;
    choose: (change: Partial<HistoryChoices>) => void;
    clear: () => void;
    /** What to ask the server for. It follows the search field at each pause in typing. */
    filter: HistoryFilter;
    isFiltered: boolean;
}

export function useHistoryFilter(): HistoryFiltering {
    const [choices, setChoices] = useState(NO_FILTERS);
    const [search, setSearch] = useState("");
    const [settledSearch, setSettledSearch] = useState("");
    const filter = toHistoryFilter(choices, search && settledSearch);

    useEffect(() => {
        const timer = setTimeout(() => setSettledSearch(search.trim()), TYPING_PAUSE_MS);
        return () => clearTimeout(timer);
    }, [search]);

    function choose(change: Partial<HistoryChoices>): void {
        setChoices({ ...choices, ...change });
    }

    function clear(): void {
        setChoices(NO_FILTERS);
        setSearch("");
    }

    return {
        search,
        setSearch,
        choices,
        choose,
        clear,
        filter,
        isFiltered: Object.keys(filter).length > 0,
    };
}
