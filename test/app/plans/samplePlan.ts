export function samplePlan(details = {}) {
    return {
        id: "monthly",
        accountId: "individual",
        kind: "aip",
        fundId: "market",
        fundName: "Total Market Index",
        amount: "500.00",
        frequency: "monthly",
        startDate: "2026-02-04",
        nextDate: "2027-02-04",
        bankLinkId: "prairie",
        withholdingPercent: null,
        status: "active",
        pausedOn: null,
        pauseReason: null,
        ...details,
    };
}

export const IN_THE_IRA = { accountId: "ira", fundId: "balanced", fundName: "Balanced" };
