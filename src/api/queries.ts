// One hook for each thing that screens read. All of them are cached, and kept for reading offline.

import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Device } from "../../contract/access";
import type { Account, Portfolio } from "../../contract/accounts";
import type { AuditEvent, Preferences } from "../../contract/alerts";
import type { BankLink } from "../../contract/banks";
import type { Beneficiary } from "../../contract/beneficiaries";
import type { Company, List } from "../../contract/common";
import type { DocumentList, DocumentQuery } from "../../contract/documents";
import type { Fund, NavHistory } from "../../contract/funds";
import type { HistoryQuery, Transaction } from "../../contract/history";
import type { Gains, Holding } from "../../contract/holdings";
import type { IraStanding } from "../../contract/ira";
import type { Market, Order, OrderQuery } from "../../contract/orders";
import type { ChartRange, Performance } from "../../contract/performance";
import type { Plan } from "../../contract/plans";
import type { Profile } from "../../contract/profile";
import { MINUTE_MS } from "../../rules/days";
import { isOpenOrder } from "../../rules/orders/status";
import { useApi } from "./apiContext";
import { type PagedQuery, usePages } from "./usePages";

const WATCH_ORDERS_EVERY_MS = 15_000;

function itemsOf<Item>(list: List<Item>): Item[] {
    return list.items;
}

function watchWhile(hasOpenOrders: boolean | undefined): number | false {
    return hasOpenOrders ? WATCH_ORDERS_EVERY_MS : false;
}

export function useCompany(): UseQueryResult<Company> {
    const api = useApi();
    return useQuery({ queryKey: ["company"], queryFn: () => api.company() });
}

export function useProfile(): UseQueryResult<Profile> {
    const api = useApi();
    return useQuery({ queryKey: ["profile"], queryFn: () => api.profile() });
}

export function usePreferences(): UseQueryResult<Preferences> {
    const api = useApi();
    return useQuery({ queryKey: ["preferences"], queryFn: () => api.preferences() });
}

export function useBankLinks(): UseQueryResult<BankLink[]> {
    const api = useApi();
    return useQuery({ queryKey: ["bankLinks"], queryFn: () => api.bankLinks().then(itemsOf) });
}

export function useDevices(): UseQueryResult<Device[]> {
    const api = useApi();
    return useQuery({ queryKey: ["devices"], queryFn: () => api.devices().then(itemsOf) });
}

export function useAuditEvents(): PagedQuery<List<AuditEvent>> {
    const api = useApi();
    return usePages(["auditEvents"], (cursor) => api.auditEvents({ cursor }));
}

export function useMarket(): UseQueryResult<Market> {
    const api = useApi();
    return useQuery({
        queryKey: ["market"],
        queryFn: () => api.market(),
        refetchInterval: MINUTE_MS,
    });
}

export function useFunds(): UseQueryResult<Fund[]> {
    const api = useApi();
    return useQuery({ queryKey: ["funds"], queryFn: () => api.funds().then(itemsOf) });
}

export function useNavHistory(fundId: string, range: ChartRange): UseQueryResult<NavHistory> {
    const api = useApi();
    return useQuery({
        queryKey: ["navHistory", fundId, range],
        queryFn: () => api.navHistory(fundId, range),
        placeholderData: keepPreviousData,
    });
}

function usePartOfPortfolio<Part>(select: (portfolio: Portfolio) => Part): UseQueryResult<Part> {
    const api = useApi();
    return useQuery({
        queryKey: ["portfolio"],
        queryFn: () => api.portfolio(),
        select,
        refetchInterval: ({ state }) =>
            watchWhile(state.data?.items.some((account) => account.openOrderCount > 0)),
    });
}

export function usePortfolio(): UseQueryResult<Portfolio> {
    return usePartOfPortfolio((portfolio) => portfolio);
}

/** Null when the user has no such account. */
export function useAccount(accountId: string): UseQueryResult<Account | null> {
    return usePartOfPortfolio(({ items }) => items.find(({ id }) => id === accountId) ?? null);
}

export function usePerformance(
    accountId: string | undefined,
    range: ChartRange,
): UseQueryResult<Performance> {
    const api = useApi();
    return useQuery({
        queryKey: ["performance", accountId, range],
        queryFn: () => api.performance(accountId, range),
        placeholderData: keepPreviousData,
    });
}

export function useHolding(accountId: string, fundId: string): UseQueryResult<Holding> {
    const api = useApi();
    return useQuery({
        queryKey: ["holding", accountId, fundId],
        queryFn: () => api.holding(accountId, fundId),
    });
}

export function useGains(accountId: string, year: number): UseQueryResult<Gains> {
    const api = useApi();
    return useQuery({
        queryKey: ["gains", accountId, year],
        queryFn: () => api.gains(accountId, year),
    });
}

export function useIraStanding(enabled: boolean = true): UseQueryResult<IraStanding> {
    const api = useApi();
    return useQuery({ queryKey: ["iraStanding"], queryFn: () => api.iraStanding(), enabled });
}

export function useBeneficiaries(accountId: string): UseQueryResult<Beneficiary[]> {
    const api = useApi();
    return useQuery({
        queryKey: ["beneficiaries", accountId],
        queryFn: () => api.beneficiaries(accountId).then(itemsOf),
    });
}

export function useTransactions(
    accountId: string | undefined,
    query: HistoryQuery = {},
): PagedQuery<List<Transaction>> {
    const api = useApi();
    return usePages(["transactions", accountId, query], (cursor) =>
        api.transactions(accountId, { ...query, cursor }),
    );
}

export function useOrders(query: OrderQuery = {}): PagedQuery<List<Order>> {
    const api = useApi();
    return usePages(
        ["orders", query],
        (cursor) => api.orders({ ...query, cursor }),
        ({ items }) => watchWhile(items.some(isOpenOrder)),
    );
}

export function useOrder(orderId: string): UseQueryResult<Order> {
    const api = useApi();
    return useQuery({
        queryKey: ["order", orderId],
        queryFn: () => api.order(orderId),
        refetchInterval: ({ state }) => watchWhile(state.data && isOpenOrder(state.data)),
    });
}

export function usePlans(): UseQueryResult<Plan[]> {
    const api = useApi();
    return useQuery({ queryKey: ["plans"], queryFn: () => api.plans().then(itemsOf) });
}

export function useDocuments(query: DocumentQuery = {}): PagedQuery<DocumentList> {
    const api = useApi();
    return usePages(["documents", query], (cursor) => api.documents({ ...query, cursor }));
}
