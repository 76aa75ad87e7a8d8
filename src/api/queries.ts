// One hook for each thing that screens read. All of them are cached, and kept for reading offline.

import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query";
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
import { type PagedQuery, usePages } from "./usePages";
import { useRead } from "./useRead";

const WATCH_ORDERS_EVERY_MS = 15_000;

function itemsOf<Item>(list: List<Item>): Item[] {
    return list.items;
}

function watchWhile(hasOpenOrders: boolean | undefined): number | false {
    return hasOpenOrders ? WATCH_ORDERS_EVERY_MS : false;
}

export function useCompany(): UseQueryResult<Company> {
    return useRead(["company"], (api) => api.company());
}

export function useProfile(): UseQueryResult<Profile> {
    return useRead(["profile"], (api) => api.profile());
}

export function usePreferences(): UseQueryResult<Preferences> {
    return useRead(["preferences"], (api) => api.preferences());
}

export function useBankLinks(): UseQueryResult<BankLink[]> {
    return useRead(["bankLinks"], (api) => api.bankLinks().then(itemsOf));
}

export function useDevices(): UseQueryResult<Device[]> {
    return useRead(["devices"], (api) => api.devices().then(itemsOf));
}

export function useAuditEvents(): PagedQuery<List<AuditEvent>> {
    return usePages(["auditEvents"], (api, cursor) => api.auditEvents({ cursor }));
}

export function useMarket(): UseQueryResult<Market> {
    return useRead(["market"], (api) => api.market(), { refetchInterval: MINUTE_MS });
}

export function useFunds(): UseQueryResult<Fund[]> {
    return useRead(["funds"], (api) => api.funds().then(itemsOf));
}

export function useNavHistory(fundId: string, range: ChartRange): UseQueryResult<NavHistory> {
    return useRead(["navHistory", fundId, range], (api) => api.navHistory(fundId, range), {
        placeholderData: keepPreviousData,
    });
}

function usePartOfPortfolio<Part>(select: (portfolio: Portfolio) => Part): UseQueryResult<Part> {
    return useRead(["portfolio"], (api) => api.portfolio(), {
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
    return useRead(["performance", accountId, range], (api) => api.performance(accountId, range), {
        placeholderData: keepPreviousData,
    });
}

export function useHolding(accountId: string, fundId: string): UseQueryResult<Holding> {
    return useRead(["holding", accountId, fundId], (api) => api.holding(accountId, fundId));
}

export function useGains(accountId: string, year: number): UseQueryResult<Gains> {
    return useRead(["gains", accountId, year], (api) => api.gains(accountId, year));
}

export function useIraStanding(enabled: boolean = true): UseQueryResult<IraStanding> {
    return useRead(["iraStanding"], (api) => api.iraStanding(), { enabled });
}

export function useBeneficiaries(accountId: string): UseQueryResult<Beneficiary[]> {
    return useRead(["beneficiaries", accountId], (api) =>
        api.beneficiaries(accountId).then(itemsOf),
    );
}

export function useTransactions(
    accountId: string | undefined,
    query: HistoryQuery = {},
): PagedQuery<List<Transaction>> {
    return usePages(["transactions", accountId, query], (api, cursor) =>
        api.transactions(accountId, { ...query, cursor }),
    );
}

export function useOrders(query: OrderQuery = {}): PagedQuery<List<Order>> {
    return usePages(
        ["orders", query],
        (api, cursor) => api.orders({ ...query, cursor }),
        ({ items }) => watchWhile(items.some(isOpenOrder)),
    );
}

export function useOrder(orderId: string): UseQueryResult<Order> {
    return useRead(["order", orderId], (api) => api.order(orderId), {
        refetchInterval: ({ state }) => watchWhile(state.data && isOpenOrder(state.data)),
    });
}

export function usePlans(): UseQueryResult<Plan[]> {
    return useRead(["plans"], (api) => api.plans().then(itemsOf));
}

export function useDocuments(query: DocumentQuery = {}): PagedQuery<DocumentList> {
    return usePages(["documents", query], (api, cursor) => api.documents({ ...query, cursor }));
}
