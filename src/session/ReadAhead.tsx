import { type ReactElement, useEffect, useState } from "react";
import {
    useBankLinks,
    useCompany,
    useDocuments,
    useFunds,
    useMarket,
    useOrders,
    usePlans,
    usePortfolio,
    usePreferences,
    useProfile,
    useTransactions,
} from "../api/queries";

interface ReaderProps {
    onDone: () => void;
}

function Reader({ onDone }: ReaderProps): null {
    const reads = [
        usePortfolio(),
        useProfile(),
        useFunds(),
        useMarket(),
        useBankLinks(),
        useOrders(),
        useTransactions(undefined),
        usePlans(),
        useDocuments(),
        usePreferences(),
        useCompany(),
    ];
    const isDone = reads.every((read) => read.isFetchedAfterMount && read.isSuccess);

    useEffect(() => {
        if (isDone) onDone();
    }, [isDone, onDone]);

    return null;
}

/** Reads once what the main screens need, so that they open at once, and offline too. */
export default function ReadAhead(): ReactElement | null {
    const [isDone, setIsDone] = useState(false);
    return isDone ? null : <Reader onDone={() => setIsDone(true)} />;
}
