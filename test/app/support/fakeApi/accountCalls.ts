import { randomUUID } from "node:crypto";
import { unique } from "../../../../rules/collections";
import { yearOf } from "../../../../rules/days";
import { sum, toDollars } from "../../../../rules/money";
import { isOpenOrder } from "../../../../rules/orders/status";
import { byId, matching, pageOf } from "./replies";

function total(rows, name) {
    return toDollars(sum(rows.map((row) => row[name])));
}

function fileOf(text) {
    return new TextEncoder().encode(text).buffer;
}

export function withTotals(state, account) {
    return {
        ...account,
        value: total(account.positions, "value"),
        costBasis: total(account.positions, "costBasis"),
        openOrderCount: matching(state.orders, { accountId: account.id }).filter(isOpenOrder)
            .length,
    };
}

export function accountCalls(state) {
    function holding(accountId, fundId) {
        const [{ shares, costBasis, value }] = matching(byId(state.accounts, accountId).positions, {
            fundId,
        });
        return {
            ...state.elections,
            lots: [{ acquired: "2024-01-08", term: "long", shares, basis: costBasis, value }],
        };
    }

    function changePlan(id, change) {
        const plan = Object.assign(byId(state.plans, id), change);
        return Object.assign(plan, {
            fundName: byId(state.funds, plan.fundId).name,
            nextDate: change.startDate ?? plan.nextDate,
            pausedOn: plan.status === "paused" ? state.market.today : null,
        });
    }

    return {
        market: () => state.market,
        funds: () => ({ items: state.funds }),
        navHistory(fundId) {
            const { nav, navDate } = byId(state.funds, fundId);
            return {
                points: [
                    { date: "2026-01-06", nav: "10.0000" },
                    { date: navDate, nav },
                ],
            };
        },

        portfolio() {
            const items = state.accounts.map((account) => withTotals(state, account));
            return {
                items,
                totalValue: total(items, "value"),
                dayChange: "612.40",
                dayReturn: 0.0033,
                asOf: "2027-01-06",
            };
        },
        holding,
        changeHolding(accountId, fundId, change) {
            Object.assign(state.elections, change);
            return holding(accountId, fundId);
        },
        gains(_accountId, year) {
            const items = state.sales.filter(({ date }) => yearOf(date) === year);
            const gainIn = (term) => total(matching(items, { term }), "gain");
            return {
                items,
                years: unique(state.sales.map(({ date }) => yearOf(date))),
                shortGain: gainIn("short"),
                longGain: gainIn("long"),
            };
        },
        performance: () => state.performance,
        iraStanding: () => state.iraStanding,
        transactions(
            accountId,
            { from = "0000", to = "9999", type = "", search = "", fundId, ...page },
        ) {
            const rows = matching(state.transactions, { accountId, fundId }).filter(
                ({ date, kind, fundName }) =>
                    date >= from &&
                    date <= to &&
                    kind.startsWith(type) &&
                    fundName.toLowerCase().includes(search.toLowerCase()),
            );
            return pageOf(rows, page);
        },
        exportHistory: (_accountId, { format }) => fileOf(`History as ${format}`),

        beneficiaries: (accountId) => ({ items: state.beneficiaries[accountId] ?? [] }),
        saveBeneficiaries({ accountId, items }) {
            state.beneficiaries[accountId] = items.map((item) => ({ ...item, id: randomUUID() }));
            return { items: state.beneficiaries[accountId] };
        },

        plans: () => ({ items: state.plans.filter(({ status }) => status !== "ended") }),
        createPlan(plan) {
            const id = randomUUID();
            state.plans.push({ id, status: "active", withholdingPercent: null, pauseReason: null });
            return changePlan(id, plan);
        },
        changePlan,
        deletePlan: (id) => changePlan(id, { status: "ended" }),

        documents({ accountId, kind, year = "", ...page }) {
            const rows = matching(state.documents, { accountId, kind }).filter(({ period }) =>
                period.startsWith(year),
            );
            return {
                ...pageOf(rows, page),
                years: unique(state.documents.map(({ period }) => yearOf(period))),
            };
        },
        documentFile: (id) => fileOf(`%PDF ${byId(state.documents, id).title}`),
    };
}
