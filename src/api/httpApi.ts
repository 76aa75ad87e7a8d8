import type { Api } from "./api";
import { createHttpClient } from "./httpClient";

function within(accountId: string | undefined): string {
    return accountId ? pathOf("accounts", accountId) : "";
}

/** Ids can come from a link, so none may add to the path. */
function pathOf(...segments: string[]): string {
    return `/${segments.map(encodeURIComponent).join("/")}`;
}

/** With no address, a browser calls the server that the page came from. */
export function createHttpApi(serverUrl: string = ""): Api {
    const { connect, get, post, put, patch, remove, download } = createHttpClient(
        `${serverUrl.replace(/\/$/, "")}/api`,
    );

    return {
        connect,
        health: () => get("/health"),
        company: () => get("/company"),

        login: (request) => post("/auth/login", request),
        verifyCode: (request) => post("/auth/verify-code", request),
        resendCode: (challengeId) => post("/auth/resend-code", { challengeId }),
        forgotPassword: (request) => post("/auth/forgot", request),
        resetPassword: (request) => post("/auth/reset", request),
        changePassword: (change) => post("/auth/password", change),
        enroll: (request) => post("/auth/enroll", request),
        issueUnlockSecret: () => post("/auth/unlock-secret"),
        revokeUnlockSecret: () => remove("/auth/unlock-secret"),
        unlock: (secret) => post("/auth/unlock", secret),
        reportActivity: () => post("/auth/activity"),
        logout: () => post("/auth/logout"),
        devices: () => get("/devices"),
        removeDevice: (id) => remove(pathOf("devices", id)),

        profile: () => get("/profile"),
        changeProfile: (change) => patch("/profile", change),
        verifyMobile: (proof) => post("/profile/verify-mobile", proof),
        bankLinks: () => get("/bank-links"),
        addBankLink: (bank) => post("/bank-links", bank),
        verifyBankLink: (id, deposits) => post(pathOf("bank-links", id, "verify"), deposits),
        removeBankLink: (id, removal) => post(pathOf("bank-links", id, "remove"), removal),
        preferences: () => get("/preferences"),
        changePreferences: (change) => put("/preferences", change),
        auditEvents: (query) => get("/audit-events", query),
        disputeEvent: (id) => post(pathOf("audit-events", id, "dispute")),

        funds: () => get("/funds"),
        navHistory: (fundId, range) => get(pathOf("funds", fundId, "navs"), { range }),
        market: () => get("/market"),

        portfolio: () => get("/accounts"),
        reviewAccount: (draft) => post("/accounts/review", draft),
        openAccount: (request) => post("/accounts", request),
        holding: (accountId, fundId) => get(pathOf("accounts", accountId, "holdings", fundId)),
        changeHolding: (accountId, fundId, change) =>
            patch(pathOf("accounts", accountId, "holdings", fundId), change),
        gains: (accountId, year) => get(pathOf("accounts", accountId, "gains"), { year }),
        iraStanding: () => get("/ira"),
        beneficiaries: (accountId) => get("/beneficiaries", { accountId }),
        saveBeneficiaries: (set) => put("/beneficiaries", set),

        performance: (accountId, range) => get(`${within(accountId)}/performance`, { range }),
        transactions: (accountId, query) => get(`${within(accountId)}/transactions`, query),
        exportHistory: (accountId, query) => download(`${within(accountId)}/export`, query),

        orders: (query) => get("/orders", query),
        order: (id) => get(pathOf("orders", id)),
        reviewOrder: (draft) => post("/orders/review", draft),
        placeOrder: (request) => post("/orders", request),
        cancelOrder: (id) => post(pathOf("orders", id, "cancel")),

        plans: () => get("/plans"),
        createPlan: (plan) => post("/plans", plan),
        changePlan: (id, change) => patch(pathOf("plans", id), change),
        deletePlan: (id) => remove(pathOf("plans", id)),

        documents: (query) => get("/documents", query),
        documentFile: (id) => download(pathOf("documents", id, "file")),
    };
}
